import { getMember } from '@/db/memberQueries';
import type { Member, MemberFields } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { addManualReading, addMember } from '@testing/testContext';

import type { HouseholdModel } from './HouseholdModel';
import { listLocalMembers, listLocalReadings, type SyncPhone } from '../syncPhone';

/** `choice` is a random natural number that selects the action's target. */
type UserAction = (phone: SyncPhone, model: HouseholdModel, choice: number) => Promise<void>;

async function pickMember(
  phone: SyncPhone,
  choice: number,
  excludedId?: string,
): Promise<Member | undefined> {
  const members = (await listLocalMembers(phone)).filter(
    ({ id, deleted }) => !deleted && id !== excludedId,
  );
  return members[choice % members.length];
}

async function pickReading(phone: SyncPhone, choice: number): Promise<Reading | undefined> {
  const readings = (await listLocalReadings(phone)).filter(
    ({ deleted, needsConfirmation }) => !deleted && !needsConfirmation,
  );
  return readings[choice % readings.length];
}

async function editMemberField(
  phone: SyncPhone,
  model: HouseholdModel,
  memberId: string,
  field: Partial<MemberFields>,
): Promise<void> {
  await phone.members.editMember(memberId, field);
  const { fieldUpdatedAt } = await phone.database.read((db) => getMember(db, memberId));
  const now = phone.clock.getTime();
  // It is not an edit if a concurrent download has just stored the same value.
  if (Object.values(fieldUpdatedAt).includes(now)) model.recordEdit(memberId, field, now);
}

export const USER_ACTIONS = {
  async addReading(phone, model, choice) {
    const member = await pickMember(phone, choice);
    if (!member) return;
    const weightKg = model.createUniqueValue();
    const reading = await addManualReading(phone, member, { weightKg });
    model.recordReading(reading);
    model.recordEdit(reading.id, { weightKg, note: null }, phone.clock.getTime());
  },
  async editWeight(phone, model, choice) {
    const reading = await pickReading(phone, choice);
    if (!reading) return;
    const weightKg = model.createUniqueValue();
    await phone.readings.editManualReading(reading.id, { weightKg });
    model.recordEdit(reading.id, { weightKg }, phone.clock.getTime());
  },
  async editNote(phone, model, choice) {
    const reading = await pickReading(phone, choice);
    if (!reading) return;
    const note = `Note ${model.createUniqueValue()}`;
    await phone.readings.saveNote(reading.id, note);
    model.recordEdit(reading.id, { note }, phone.clock.getTime());
  },
  async moveReading(phone, model, choice) {
    const reading = await pickReading(phone, choice);
    const member = await pickMember(phone, choice, reading?.memberId);
    if (!reading || !member) return;
    const movedReading = await phone.readings.moveReading(reading.id, member.id);
    const { id, weightKg, updatedAt, note, noteUpdatedAt } = movedReading;
    model.recordDeletion(reading.id);
    model.recordReading(movedReading);
    // A move keeps the edit times, so that the same move on another phone replaces no later edit.
    model.recordEdit(id, { weightKg }, updatedAt);
    model.recordEdit(id, { note }, noteUpdatedAt ?? 0);
    // A move also replaces the member's own copy of the weigh-in, which has the same unique weight.
    for (const row of await listLocalReadings(phone)) {
      if (row.deleted && row.weightKg === weightKg) model.recordDeletion(row.id);
    }
  },
  async deleteReading(phone, model, choice) {
    const reading = await pickReading(phone, choice);
    if (!reading) return;
    await phone.readings.deleteReading(reading.id);
    model.recordDeletion(reading.id);
  },
  async addMember(phone, model, choice) {
    const fields = { name: 'Sam', sharedWithFriends: choice % 2 === 0 };
    const member = await addMember(phone, fields);
    model.recordMember(member.id);
    model.recordEdit(member.id, fields, phone.clock.getTime());
  },
  async renameMember(phone, model, choice) {
    const member = await pickMember(phone, choice);
    if (!member) return;
    await editMemberField(phone, model, member.id, { name: `Name ${model.createUniqueValue()}` });
  },
  async toggleSharing(phone, model, choice) {
    const member = await pickMember(phone, choice);
    if (!member) return;
    await editMemberField(phone, model, member.id, {
      sharedWithFriends: !member.sharedWithFriends,
    });
  },
  async deleteMember(phone, model, choice) {
    const member = await pickMember(phone, choice);
    if (!member) return;
    await phone.members.deleteMember(member.id);
    model.recordDeletion(member.id);
  },
  async toggleNetwork({ network }) {
    network.setState(({ isOnline }) => ({ isOnline: !isOnline }));
  },
} satisfies Record<string, UserAction>;
