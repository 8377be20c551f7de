import { CHILD_PROFILE, createCandidate, createMeasurement } from '@testing/memberCandidates';

import { explainQuestion, getOwnerOptions } from './ownerQuestion';

const sam = createCandidate('Sam', 76.4);
const maya = createCandidate('Maya', 73.4);
const leo = createCandidate('Leo', 33, CHILD_PROFILE);
const newAdult = createCandidate('Rosa', null);
const getNames = (candidates) => candidates.map(({ name }) => name);

function createReading(weightKg, needsConfirmation = true) {
  return { ...createMeasurement(weightKg), memberId: 'Sam', needsConfirmation };
}

describe('getOwnerOptions', () => {
  it('suggests the likeliest member', () => {
    expect(getOwnerOptions([sam, maya, newAdult], createReading(73.2)).suggestion).toBe(maya);
  });

  it('suggests a member without readings before one who is more than 5 kg away', () => {
    expect(getOwnerOptions([sam, leo, newAdult], createReading(61)).suggestion).toBe(newAdult);
  });

  it('suggests the member in question when no one has readings', () => {
    const newSam = createCandidate('Sam', null);
    expect(getOwnerOptions([newAdult, newSam], createReading(61)).suggestion).toBe(newSam);
  });

  it('suggests no one when the weight fits no one', () => {
    const newChild = createCandidate('Mia', null, CHILD_PROFILE);
    expect(getOwnerOptions([sam, leo, newChild], createReading(61)).suggestion).toBeUndefined();
  });

  it('first offers the possible owners and the member in question', () => {
    const { shortlist } = getOwnerOptions([sam, maya, leo], createReading(33.5));
    expect(getNames(shortlist)).toEqual(['Leo', 'Sam']);
  });

  it('first offers at most four members', () => {
    const others = Array.from({ length: 49 }, (_, index) => createCandidate(`Member ${index}`, 60));
    expect(getOwnerOptions([sam, ...others], createReading(60)).shortlist).toHaveLength(4);
  });

  it('does not offer to move a confirmed reading to its owner', () => {
    const { all } = getOwnerOptions([sam, leo, maya], createReading(76, false));
    expect(getNames(all)).toEqual(['Maya', 'Leo']);
  });
});

describe('explainQuestion', () => {
  it.each([
    [73.2, 'This looks more like Maya. Tap who it was.'],
    [75.2, 'This fits more than one of you. Tap who it was.'],
    [61.8, 'That is 14.6 kg less than Sam’s last reading.'],
  ])('explains %s kg', (weightKg, expectedText) => {
    expect(explainQuestion([sam, maya], createReading(weightKg), 'kg')).toBe(expectedText);
  });

  it('states no difference without a unit', () => {
    expect(explainQuestion([sam], createReading(61.8), null)).toBe(
      'This weight is unusual for Sam.',
    );
  });
});
