import type { MemberProfile } from '@/domain/members/member';

export interface SampleMember {
  profile: MemberProfile;
  /** The underlying weight as [days before today, kg], oldest first; interpolated in between. */
  weightCurve: [number, number][];
  /** The chance of a weigh-in on a given morning or evening. */
  morningProbability: number;
  eveningProbability: number;
  /** The number of days since the target was set; by default 100. */
  goalAgeDays?: number;
  /** As [days before today, text]. Each goes on the first reading from that day on. */
  notes?: [number, string][];
  /** A child's height until it was last entered. */
  previousHeight?: { heightCm: number; ageDays: number };
}

const PRIVATE_WITHOUT_GOAL = { targetWeightKg: null, sharedWithFriends: false };

export const SAMPLE_HOUSEHOLD: [SampleMember, ...SampleMember[]] = [
  {
    profile: {
      name: 'Sam',
      sex: 'male',
      birthDate: '1987-05-14',
      heightCm: 178,
      colour: 'blue',
      targetWeightKg: 73,
      sharedWithFriends: true,
    },
    weightCurve: [
      [2930, 84.5],
      [2650, 87.4],
      [2450, 88.6],
      [2200, 85.8],
      [1950, 87.2],
      [1650, 93.4],
      [1350, 93.8],
      [1150, 91.5],
      [900, 97.2],
      [780, 99.4],
      [720, 97.5],
      [620, 88.6],
      [520, 82.9],
      [430, 80.2],
      [330, 82.4],
      [220, 81.2],
      [100, 81.1],
      [30, 78.3],
      [0, 76.5],
    ],
    morningProbability: 0.9,
    eveningProbability: 0.55,
    notes: [
      [2250, 'New job'],
      [800, 'Knee'],
      [210, 'Stuck at the same weight for weeks'],
      [100, 'Started running'],
      [14, 'Family dinner'],
    ],
  },
  {
    profile: {
      name: 'Maya',
      sex: 'female',
      birthDate: '1989-09-02',
      heightCm: 166,
      colour: 'pink',
      ...PRIVATE_WITHOUT_GOAL,
    },
    weightCurve: [
      [430, 63.4],
      [250, 61.5],
      [60, 62.6],
      [0, 62],
    ],
    morningProbability: 0.7,
    eveningProbability: 0.2,
  },
  {
    profile: {
      name: 'Leo',
      sex: 'male',
      birthDate: '2019-06-21',
      heightCm: 124,
      colour: 'amber',
      ...PRIVATE_WITHOUT_GOAL,
    },
    weightCurve: [
      [430, 21.4],
      [0, 24.3],
    ],
    morningProbability: 0.05,
    eveningProbability: 0.15,
    previousHeight: { heightCm: 119, ageDays: 190 },
  },
  {
    profile: {
      name: 'Rosa',
      sex: 'female',
      birthDate: '1958-03-30',
      heightCm: 160,
      colour: 'violet',
      ...PRIVATE_WITHOUT_GOAL,
    },
    weightCurve: [
      [430, 68.1],
      [180, 66.2],
      [0, 66.9],
    ],
    morningProbability: 0.45,
    eveningProbability: 0.05,
  },
];

export const FRIEND_HOUSEHOLD: SampleMember[] = [
  {
    profile: {
      name: 'Jonas',
      sex: 'male',
      birthDate: '1983-11-05',
      heightCm: 186,
      colour: 'green',
      targetWeightKg: 79,
      sharedWithFriends: true,
    },
    weightCurve: [
      [390, 113],
      [330, 105.4],
      [270, 99.8],
      [200, 95.6],
      [110, 91.1],
      [45, 91],
      [0, 88.2],
    ],
    morningProbability: 0.8,
    eveningProbability: 0,
    goalAgeDays: 391,
  },
  {
    profile: {
      name: 'Elin',
      sex: 'female',
      birthDate: '1985-02-17',
      heightCm: 171,
      colour: 'red',
      ...PRIVATE_WITHOUT_GOAL,
    },
    weightCurve: [
      [120, 65],
      [0, 65.4],
    ],
    morningProbability: 0.3,
    eveningProbability: 0,
  },
];

export const REQUESTER_HOUSEHOLD: SampleMember[] = [
  {
    profile: {
      name: 'Noor',
      sex: 'female',
      birthDate: '1994-07-23',
      heightCm: 163,
      colour: 'slate',
      targetWeightKg: 56,
      sharedWithFriends: true,
    },
    weightCurve: [
      [110, 52.4],
      [0, 54.6],
    ],
    morningProbability: 0.6,
    eveningProbability: 0,
  },
];
