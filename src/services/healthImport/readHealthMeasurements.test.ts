import { HEALTH_CONNECT } from '@/platform/health/healthConnect';
import { createTestPlatform } from '@testing/testPlatform';

import { readHealthMeasurements } from './readHealthMeasurements';

const NOON = Date.UTC(2026, 5, 1, 12);
const createSample = (value, offsetMs = 0) => ({
  takenAt: NOON + offsetMs,
  utcOffsetMinutes: 0,
  value,
});

function readStore({ weight = [createSample(76.4)], bodyFat = [], ...state }) {
  const { healthStore } = createTestPlatform();
  healthStore.store.setState({ foreignSamples: { weight, bodyFat }, ...state });
  return readHealthMeasurements(healthStore);
}

it('joins a weight with the body fat of its minute', async () => {
  const { measurements } = await readStore({ bodyFat: [createSample(21.5, 3000)] });
  expect(measurements).toEqual([
    { takenAt: NOON, utcOffsetMinutes: 0, weightKg: 76.4, fatPct: 21.5 },
  ]);
});

it('ignores the body fat of another time', async () => {
  const { measurements } = await readStore({ bodyFat: [createSample(21.5, 3_600_000)] });
  expect(measurements).toMatchObject([{ fatPct: null }]);
});

it('reads every page', async () => {
  const weight = Array.from({ length: 2500 }, (_, index) => createSample(70, index * 60_000));
  expect((await readStore({ weight })).measurements).toHaveLength(2500);
});

it('reports that Health Connect denied the read', async () => {
  expect(await readStore({ product: HEALTH_CONNECT, permission: 'none' })).toEqual({
    status: 'denied',
  });
});

it('returns no measurements when Apple Health denied the read', async () => {
  expect(await readStore({ permission: 'none' })).toEqual({ status: 'read', measurements: [] });
});

it('reports a store that is not installed', async () => {
  expect(await readStore({ availability: 'notInstalled' })).toEqual({ status: 'notInstalled' });
});
