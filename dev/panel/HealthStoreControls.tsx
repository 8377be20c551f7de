import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SAMPLE_LABELS } from '@/domain/exports/exportSamples';
import { APPLE_HEALTH } from '@/platform/health/appleHealth';
import { HEALTH_CONNECT } from '@/platform/health/healthConnect';

import { ControlSection } from './ControlSection';
import { ControlSwitch } from './ControlSwitch';
import { RecordList } from './RecordList';
import type { FakeHealthStore } from '../fakes/FakeHealthStore';

const PERMISSION_OPTIONS = [
  { value: 'all', label: 'Allow all' },
  { value: 'weightOnly', label: 'Weight only' },
  { value: 'none', label: 'Deny' },
] as const;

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
        label="Writes fail"
        isOn={state.isFailing}
        onChange={(isFailing) => store.setState({ isFailing })}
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
