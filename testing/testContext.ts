import type { Member, MemberProfile } from '@/domain/members/member';
import { EMPTY_COMPOSITION } from '@/domain/metrics/metrics';
import {
  calculateScaleValues,
  type ManualMeasurement,
  type Reading,
  type ScaleMeasurement,
} from '@/domain/readings/reading';
import {
  type AccountContext,
  openAccountContext,
  type SignedInAccount,
} from '@/services/accountContext';
import { createMemberService } from '@/services/members/memberService';
import { createReading } from '@/services/readings/readingChanges';
import { createReadingService } from '@/services/readings/readingService';

import { createTestPlatform, type TestPlatform } from './testPlatform';

export type TestContext = AccountContext & TestPlatform;

const TEST_ACCOUNT: SignedInAccount = { id: 'test-account', email: 'sam@example.com' };

export const TEST_PROFILE: MemberProfile = {
  name: 'Sam',
  sex: 'male',
  birthDate: '1987-05-14',
  heightCm: 178,
  colour: 'blue',
  targetWeightKg: null,
  sharedWithFriends: false,
};

/** Opens an account's database and settings. Pass the same `platform` again to restart the app. */
export async function createTestContext(
  platform: TestPlatform = createTestPlatform(),
  account: SignedInAccount = TEST_ACCOUNT,
): Promise<TestContext> {
  const { database, settings } = await openAccountContext(platform, account);
  return { ...platform, account, database, settings };
}

export function addMember(
  context: AccountContext,
  profile: Partial<MemberProfile> = {},
): Promise<Member> {
  return createMemberService(context).addMember({ ...TEST_PROFILE, ...profile });
}

/** Adds a manual reading; by default 76.4 kg, taken now. */
export function addManualReading(
  context: AccountContext,
  member: Member,
  measurement: Partial<ManualMeasurement> = {},
): Promise<Reading> {
  const defaults = { ...createDefaults(context, measurement.takenAt), ...EMPTY_COMPOSITION };
  return createReadingService(context).addManualReading(member.id, { ...defaults, ...measurement });
}

/** Adds a scale reading without the duplicate rule; by default 76.4 kg and 520 Ω, taken now. */
export function addScaleReading(
  context: AccountContext,
  member: Member,
  { needsConfirmation = false, ...measurement }: Partial<ScaleMeasurement & Reading> = {},
): Promise<Reading> {
  const defaults = createDefaults(context, measurement.takenAt);
  const values = calculateScaleValues(member, { ...defaults, ...measurement });
  return context.database.write('user', (db) =>
    createReading(db, context, { ...values, needsConfirmation }),
  );
}

function createDefaults({ clock }: AccountContext, takenAt = clock.getTime()): ScaleMeasurement {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(takenAt);
  return { takenAt, utcOffsetMinutes, weightKg: 76.4, impedanceOhm: 520 };
}
