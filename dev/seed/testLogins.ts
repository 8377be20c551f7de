import type { Credentials } from '@/services/auth/authentication';

import {
  FRIEND_HOUSEHOLD,
  REQUESTER_HOUSEHOLD,
  SAMPLE_HOUSEHOLD,
  type SampleMember,
} from './sampleHouseholds';

/** An account that exists only in the emulators. */
export interface TestLogin extends Credentials {
  description: string;
  household: SampleMember[];
}

const PASSWORD = 'barefoot-dev';

export const TEST_LOGINS = {
  sam: {
    email: 'sam@barefoot.test',
    password: PASSWORD,
    description: 'Four members; Sam has eight years of readings',
    household: SAMPLE_HOUSEHOLD,
  },
  jonas: {
    email: 'jonas@barefoot.test',
    password: PASSWORD,
    description: 'A friend of Sam',
    household: FRIEND_HOUSEHOLD,
  },
  noor: {
    email: 'noor@barefoot.test',
    password: PASSWORD,
    description: 'Has sent Sam a friend request',
    household: REQUESTER_HOUSEHOLD,
  },
} satisfies Record<string, TestLogin>;
