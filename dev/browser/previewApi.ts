import pTimeout from 'p-timeout';

import { listMembers } from '@/db/memberQueries';
import type { Member, MemberProfile } from '@/domain/members/member';
import {
  calculateScaleValues,
  type Reading,
  type ScaleMeasurement,
} from '@/domain/readings/reading';
import { getLocalInstant } from '@/platform/clock';
import type { AccountContext } from '@/services/accountContext';
import type { AccountServices } from '@/services/accountServices';
import { type Credentials, signUp } from '@/services/auth/authentication';
import type { Session } from '@/services/auth/session';
import { createReading } from '@/services/readings/readingChanges';

import type { BrowserPlatform } from './browserPlatform';
import { storeLongHistory } from '../seed/longHistory';
import { SAMPLE_HOUSEHOLD } from '../seed/sampleHouseholds';
import { storeHousehold } from '../seed/storeHousehold';

const PAINT_TIMEOUT_MS = 30_000;

/** Shortcuts for the browser console and the Playwright tests, available as `preview`. */
export interface PreviewApi {
  platform: BrowserPlatform;
  /** Resolves when an account is open. */
  getServices(): Promise<AccountServices>;
  /** Resolves after the queued writes and the screen queries that they trigger. */
  waitForDatabase(): Promise<void>;
  /** Resolves after the first frame in which an element matches the CSS `selector`. */
  waitForPaint(selector: string): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  /** Adds Sam, or a member who differs from Sam by `profile`. */
  addMember(profile?: Partial<MemberProfile>): Promise<Member>;
  /** Adds a confirmed scale reading for the member called `name`; by default taken now. */
  addReading(
    name: string,
    measurement: Partial<ScaleMeasurement> & { weightKg: number },
  ): Promise<Reading>;
  /** Adds Sam, Maya, Leo and Rosa with up to `dayCount` days of readings. */
  addSampleHousehold(dayCount?: number): Promise<void>;
  /** Adds five members with two readings on each of `dayCount` days. */
  addLongHistory(dayCount: number): Promise<void>;
}

declare global {
  var preview: PreviewApi;
}

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

async function waitForPaint(selector: string): Promise<void> {
  do await waitForFrame();
  while (!document.querySelector(selector)?.checkVisibility({ opacityProperty: true }));
  // A frame callback runs before its frame is painted, and a timer after it.
  await new Promise((resolve) => setTimeout(resolve));
}

export function createPreviewApi(platform: BrowserPlatform, session: Session): PreviewApi {
  async function getServices(): Promise<AccountServices> {
    const state = session.getState();
    if (state.status === 'open') return state.services;
    await new Promise((resolve) => session.subscribe(resolve));
    return getServices();
  }

  async function getContext(): Promise<AccountContext> {
    const { account, database, settings } = await getServices();
    return { ...platform, account, database, settings };
  }

  return {
    platform,
    getServices,
    waitForPaint: (selector) =>
      pTimeout(
        waitForPaint(selector),
        PAINT_TIMEOUT_MS,
        `No visible element matches selector=${selector}`,
      ),
    async waitForDatabase() {
      const state = session.getState();
      if (state.status !== 'open') return;
      await state.services.database.read(waitForFrame);
      await state.services.database.read(waitForFrame);
    },
    signUp: (credentials) => signUp(platform.firebase.auth, credentials),
    async addMember(profile) {
      const defaults = { ...SAMPLE_HOUSEHOLD[0].profile, targetWeightKg: null };
      return (await getServices()).members.addMember({ ...defaults, ...profile });
    },
    async addReading(name, measurement) {
      const context = await getContext();
      const defaults = {
        ...getLocalInstant(platform.clock, measurement.takenAt),
        impedanceOhm: 520,
      };
      return context.database.write('user', async (db) => {
        const member = (await listMembers(db)).find((candidate) => candidate.name === name);
        if (!member) throw new Error(`No member with name=${name}`);
        const values = calculateScaleValues(member, { ...defaults, ...measurement });
        return createReading(db, context, { ...values, needsConfirmation: false });
      });
    },
    addSampleHousehold: async (dayCount) =>
      storeHousehold(await getContext(), SAMPLE_HOUSEHOLD, dayCount),

    addLongHistory: async (dayCount) => storeLongHistory(await getContext(), dayCount),
  };
}
