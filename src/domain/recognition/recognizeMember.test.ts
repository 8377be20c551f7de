import { millisecondsInDay } from 'date-fns/constants';

import { TEST_TIME } from '@testing/FakeClock';
import { createCandidate, createMeasurement } from '@testing/memberCandidates';

import { recognizeMember } from './recognizeMember';

/** One reading a day, the last of them `daysAgo`. */
function createHistory(id, weights, { impedanceOhm = 520, daysAgo = 1 } = {}) {
  const recentReadings = weights.map((weightKg, index) => ({
    takenAt: TEST_TIME - (daysAgo + weights.length - 1 - index) * millisecondsInDay,
    weightKg,
    impedanceOhm,
  }));
  return { id, recentReadings };
}

it('returns the member whose weight is clearly nearest', () => {
  const candidates = [createCandidate('Sam', 76.4), createCandidate('Maya', 73.4)];
  expect(recognizeMember(candidates, createMeasurement(73.2))).toBe('Maya');
});

it('does so without an impedance', () => {
  const candidates = [createCandidate('Sam', 76.4), createCandidate('Maya', 73.4)];
  expect(recognizeMember(candidates, createMeasurement(73.2, null))).toBe('Maya');
});

it('returns null for a weight between two members', () => {
  const candidates = [createCandidate('Sam', 75), createCandidate('Maya', 74)];
  expect(recognizeMember(candidates, createMeasurement(74.5))).toBeNull();
});

it('separates two members of equal weight by impedance', () => {
  const candidates = [
    createHistory('Sam', [75], { impedanceOhm: 450 }),
    createHistory('Maya', [75], { impedanceOhm: 600 }),
  ];
  expect(recognizeMember(candidates, createMeasurement(75, 595))).toBe('Maya');
});

it('returns null for a guest', () => {
  expect(recognizeMember([createCandidate('Sam', 76.4)], createMeasurement(84))).toBeNull();
});

it('never returns a member without readings', () => {
  expect(recognizeMember([createCandidate('Sam', null)], createMeasurement(78))).toBeNull();
});

it('returns null without candidates', () => {
  expect(recognizeMember([], createMeasurement(78))).toBeNull();
});

it('recognizes a member whose readings have no impedance', () => {
  const sam = createHistory('Sam', [76.4], { impedanceOhm: null });
  expect(recognizeMember([sam], createMeasurement(76.2))).toBe('Sam');
});

it('follows a changing weight', () => {
  const candidates = [createHistory('Sam', [80, 79, 78, 77, 76]), createHistory('Maya', [80])];
  expect(recognizeMember(candidates, createMeasurement(76))).toBe('Sam');
});

it.each([
  [1, null],
  [60, 'Sam'],
])('after %i days, treats a change of 4 kg as %s', (daysAgo, expectedId) => {
  const sam = createHistory('Sam', [80], { daysAgo });
  expect(recognizeMember([sam], createMeasurement(76))).toBe(expectedId);
});
