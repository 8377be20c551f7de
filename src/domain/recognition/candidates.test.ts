import { createCandidate, createMeasurement } from '@testing/memberCandidates';

import { listPossibleOwners } from './candidates';
import { getLocalDay } from '../time/localTime';

const household = [
  createCandidate('Sam', 76.4),
  createCandidate('Maya', 62),
  createCandidate('Jonas', null),
];

function listOwnerNames(weightKg) {
  const day = getLocalDay(createMeasurement(weightKg));
  return listPossibleOwners(household, weightKg, day).map(({ name }) => name);
}

describe('listPossibleOwners', () => {
  it('returns the members within 5 kg and those without readings', () => {
    expect(listOwnerNames(77)).toEqual(['Sam', 'Jonas']);
  });

  it('returns every member when no last weight is within 5 kg', () => {
    expect(listOwnerNames(68)).toEqual(['Sam', 'Maya', 'Jonas']);
  });
});
