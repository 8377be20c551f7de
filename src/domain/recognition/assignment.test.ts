import { CHILD_PROFILE, createCandidate, createMeasurement } from '@testing/memberCandidates';

import { assignMeasurement } from './assignment';

const sam = createCandidate('Sam', 76.4);
const maya = createCandidate('Maya', 73.4);
const rosa = createCandidate('Rosa', 60);
const newAdult = createCandidate('Jonas', null);
const newChild = createCandidate('Leo', null, CHILD_PROFILE);
const newToddler = createCandidate('Mia', null, { birthDate: '2024-09-01', heightCm: 90 });

/** Returns the name of the member who gets the reading, or "ask". The first candidate is selected. */
function assignWeight(weightKg, candidates, options = {}) {
  const household = { candidates, selected: candidates[0], isRestored: true, ...options };
  const { owner, needsConfirmation } = assignMeasurement(household, createMeasurement(weightKg));
  return needsConfirmation ? 'ask' : owner.name;
}

describe.each([false, true])(
  'a household of one with recognizesMembers=%s',
  (recognizesMembers) => {
    it.each([
      [81.4, 'Sam'],
      [81.41, 'ask'],
      [71.39, 'ask'],
    ])('treats %s kg after 76.4 kg as %s', (weightKg, expected) => {
      expect(assignWeight(weightKg, [sam], { recognizesMembers })).toBe(expected);
    });

    it('accepts any first reading', () => {
      expect(assignWeight(250, [newAdult], { recognizesMembers })).toBe('Jonas');
    });

    it('asks until the readings are restored', () => {
      expect(assignWeight(31, [newAdult], { recognizesMembers, isRestored: false })).toBe('ask');
    });
  },
);

describe('by default', () => {
  it('trusts the selection within 5 kg when no other member is near', () => {
    expect(assignWeight(81, [sam, rosa])).toBe('Sam');
  });

  it('trusts the selection that recognition confirms', () => {
    expect(assignWeight(76.5, [sam, maya])).toBe('Sam');
  });

  it('asks when another member is recognized', () => {
    expect(assignWeight(73.2, [sam, maya])).toBe('ask');
  });

  it('asks when another member is near and no one is recognized', () => {
    expect(assignWeight(74.9, [sam, maya])).toBe('ask');
  });
});

describe('with an unselected member who has no readings', () => {
  it('asks about a weight within 5 kg that is not recognized', () => {
    expect(assignWeight(72.5, [sam, newAdult])).toBe('ask');
  });

  it('asks when the selected member has no readings either', () => {
    expect(assignWeight(72.5, [createCandidate('Sam', null), newAdult])).toBe('ask');
  });

  it('trusts the selection that recognition confirms', () => {
    expect(assignWeight(76.5, [sam, newAdult])).toBe('Sam');
  });

  it('trusts a manual selection', () => {
    expect(assignWeight(72.5, [sam, newAdult], { isSelectedManually: true })).toBe('Sam');
  });

  it("trusts the selection when that member's BMI would be implausible", () => {
    expect(assignWeight(72.5, [sam, newChild])).toBe('Sam');
  });
});

describe.each([false, true])('a held toddler with recognizesMembers=%s', (recognizesMembers) => {
  const options = { recognizesMembers, isSelectedManually: true };

  it('is questioned at a BMI of 106', () => {
    expect(assignWeight(85.9, [newToddler, sam], options)).toBe('ask');
  });

  it('is questioned when the combined weight is recognized as another member', () => {
    expect(assignWeight(76.3, [newToddler, rosa, sam], options)).toBe('ask');
  });
});

describe('a manual selection', () => {
  const options = { isSelectedManually: true };

  it('is trusted when no one is recognized', () => {
    expect(assignWeight(74.9, [sam, maya], options)).toBe('Sam');
  });

  it('is questioned when another member is recognized', () => {
    expect(assignWeight(73.2, [sam, maya], options)).toBe('ask');
  });

  it('is questioned more than 5 kg from the last weight', () => {
    expect(assignWeight(85, [sam, maya], options)).toBe('ask');
  });
});

describe("a member's first reading", () => {
  it('is accepted with a plausible BMI', () => {
    expect(assignWeight(24, [newChild, sam])).toBe('Leo');
  });

  it.each([
    [44, newAdult],
    [191, newAdult],
    [15, newChild],
    [55, newChild],
  ])('is questioned at %s kg, an implausible BMI', (weightKg, member) => {
    expect(assignWeight(weightKg, [member, sam], { isSelectedManually: true })).toBe('ask');
  });

  it('is questioned when another member is recognized', () => {
    expect(assignWeight(76.3, [newAdult, sam], { isSelectedManually: true })).toBe('ask');
  });
});

describe('with automatic recognition', () => {
  const options = { recognizesMembers: true };

  it('assigns to the recognized member', () => {
    expect(assignWeight(60.2, [sam, rosa], options)).toBe('Rosa');
  });

  it('asks when no one is recognized', () => {
    expect(assignWeight(81, [sam, rosa], options)).toBe('ask');
  });

  it('asks when the manually selected member has no reading to compare with', () => {
    expect(assignWeight(76.3, [newAdult, sam], { ...options, isSelectedManually: true })).toBe(
      'ask',
    );
  });
});
