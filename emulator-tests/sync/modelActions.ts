import { TimeoutError } from 'p-timeout';

import { createSyncServer, type SyncServer } from '@/services/sync/syncServer';
import { createSyncService } from '@/services/sync/syncService';
import { TEST_TIME } from '@testing/FakeClock';
import { addManualReading, addMember } from '@testing/testContext';

import type { HouseholdModel } from './HouseholdModel';
import { listLocalMembers, listLocalReadings, type SyncPhone } from './syncPhone';

/** `choice` is a random natural number that selects the action's target. */
type UserAction = (phone: SyncPhone, model: HouseholdModel, choice: number) => Promise<void>;
type SyncAction = (phone: SyncPhone, choice: number) => Promise<void>;

/** About the number of requests in a pass that has something to upload. */
const PASS_REQUEST_COUNT = 12;

function pickRow<Row extends { deleted: boolean }>(rows: Row[], choice: number): Row | undefined {
  const liveRows = rows.filter(({ deleted }) => !deleted);
  return liveRows[choice % liveRows.length];
}

export const USER_ACTIONS = {
  async addReading(phone, model, choice) {
    const member = pickRow(await listLocalMembers(phone), choice);
    if (!member) return;
    model.recordReading(
      await addManualReading(phone, member, {
        takenAt: TEST_TIME,
        weightKg: model.createUniqueValue(),
      }),
    );
  },
  async editReading(phone, model, choice) {
    const reading = pickRow(await listLocalReadings(phone), choice);
    if (!reading) return;
    await phone.readings.editManualReading(reading.id, {
      ...reading,
      weightKg: model.createUniqueValue(),
    });
    model.recordOverwrite(reading.id, reading.weightKg);
  },
  async moveReading(phone, model, choice) {
    const reading = pickRow(await listLocalReadings(phone), choice);
    const otherMembers = (await listLocalMembers(phone)).filter(
      ({ id }) => id !== reading?.memberId,
    );
    const member = pickRow(otherMembers, choice);
    if (!reading || !member) return;
    model.recordReading(await phone.readings.moveReading(reading.id, member.id));
    model.recordDeletion(reading.id);
  },
  async deleteReading(phone, model, choice) {
    const reading = pickRow(await listLocalReadings(phone), choice);
    if (!reading) return;
    await phone.readings.deleteReading(reading.id);
    model.recordDeletion(reading.id);
  },
  async addMember(phone, model) {
    model.recordMember((await addMember(phone, { sharedWithFriends: true })).id);
  },
  async renameMember(phone, model, choice) {
    const member = pickRow(await listLocalMembers(phone), choice);
    if (!member) return;
    await phone.members.editMember(member.id, { name: `Name ${model.createUniqueValue()}` });
    model.recordOverwrite(member.id, member.name);
  },
  async toggleSharing(phone, _model, choice) {
    const member = pickRow(await listLocalMembers(phone), choice);
    if (!member) return;
    await phone.members.editMember(member.id, { sharedWithFriends: !member.sharedWithFriends });
  },
  async deleteMember(phone, model, choice) {
    const member = pickRow(await listLocalMembers(phone), choice);
    if (!member) return;
    await phone.members.deleteMember(member.id);
    model.recordDeletion(member.id);
  },
  async toggleNetwork({ network }) {
    network.setState(({ isOnline }) => ({ isOnline: !isOnline }));
  },
} satisfies Record<string, UserAction>;

/** Each runs one pass in a new sync service, which knows only what a restarted app would know. */
export const SYNC_ACTIONS = {
  synchronize: (phone) => runPass(phone, () => undefined),

  loseAcknowledgement(phone, choice) {
    let remainingWriteCount = choice % 2;
    return runPass(phone, (requestName) => {
      if (requestName.startsWith('write') && remainingWriteCount-- === 0) throw new TimeoutError();
    });
  },

  restartDuringPass(phone, choice) {
    let remainingRequestCount = choice % PASS_REQUEST_COUNT;
    return runPass(phone, (_requestName, stopSync) => {
      if (remainingRequestCount-- === 0) stopSync();
    });
  },
} satisfies Record<string, SyncAction>;

/** Calls `onResponse` after the server has handled each request and before the phone learns of it. */
async function runPass(
  phone: SyncPhone,
  onResponse: (requestName: string, stopSync: () => void) => void,
): Promise<void> {
  const requests = Object.entries(createSyncServer(phone)).map(([requestName, sendRequest]) => [
    requestName,
    async (...parameters: unknown[]) => {
      const response = await sendRequest(...parameters);
      onResponse(requestName, sync.stop);
      return response;
    },
  ]);
  const sync = createSyncService(phone, Object.fromEntries(requests) as SyncServer);
  await sync.synchronize();
  await sync.stop();
}
