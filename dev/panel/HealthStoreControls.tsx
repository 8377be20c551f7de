import { addDays, setHours, startOfYear, subYears } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SAMPLE_LABELS } from '@/domain/exports/exportSamples';
import { getLocalInstant, systemClock } from '@/platform/clock';
import { APPLE_HEALTH } from '@/platform/health/appleHealth';
import { HEALTH_CONNECT } from '@/platform/health/healthConnect';
import type { StoredSample } from '@/platform/health/healthStore';

import { ControlSection } from './ControlSection';
import { ControlSwitch } from './ControlSwitch';
import { RecordList } from './RecordList';
import type { FakeHealthStore } from '../fakes/FakeHealthStore';

const PERMISSION_OPTIONS = [
  { value: 'all', label: 'Allow all' },
  { value: 'weightOnly', label: 'Weight only' },
  { value: 'none', label: 'Deny' },
] as const;

/** Returns one sample every third day, from two years ago. */
function createSamples(sampleCount: number, meanValue: number): StoredSample[] {
  const firstTakenAt = setHours(startOfYear(subYears(Date.now(), 2)), 7);
  return Array.from({ length: sampleCount }, (_, index) => ({
    ...getLocalInstant(systemClock, addDays(firstTakenAt, 3 * index).getTime()),
    value: meanValue + 2 * Math.cos(index / 40),
  }));
}

export function HealthStoreControls({ store }: Pick<FakeHealthStore, 'store'>): ReactElement {
  const state = useStore(store);
  return (
    <ControlSection title={state.product.name}>
      <SegmentedControl
        label="Health store permission"
        options={PERMISSION_OPTIONS}
        value={state.permission}
        onChange={(permission) => store.setState({ permission })}
      />
      <ControlSwitch
        label="Android’s store"
        isOn={state.product.name === HEALTH_CONNECT.name}
        onChange={(isOn) => store.setState({ product: isOn ? HEALTH_CONNECT : APPLE_HEALTH })}
      />
      <ControlSwitch
        label="Store is installed"
        isOn={state.availability === 'available'}
        onChange={(isOn) => store.setState({ availability: isOn ? 'available' : 'notInstalled' })}
      />
      <ControlSwitch
        label="Requests fail"
        isOn={state.isFailing}
        onChange={(isFailing) => store.setState({ isFailing })}
      />
      <ControlSwitch
        label="Holds another app’s readings"
        isOn={state.foreignSamples.weight.length > 0}
        onChange={(isOn) =>
          store.setState({
            foreignSamples: {
              weight: createSamples(isOn ? 200 : 0, 80),
              bodyFat: createSamples(isOn ? 150 : 0, 23),
            },
          })
        }
      />
      <RecordList
        records={state.records.map(({ id, takenAt, type, value }) => ({
          id,
          time: takenAt,
          text: `${SAMPLE_LABELS[type]} ${value}`,
        }))}
      />
    </ControlSection>
  );
}
