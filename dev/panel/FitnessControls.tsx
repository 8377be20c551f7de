import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';

import { ControlSection } from './ControlSection';
import { ControlSwitch } from './ControlSwitch';
import { type ListedRecord, RecordList } from './RecordList';
import type { FakeFitnessAuthorization } from '../fakes/FakeFitnessAuthorization';
import type { DataPoint, FitnessFault } from '../fitness/controlClient';

const POLL_INTERVAL_MS = 1500;
const FAULT_LABELS: [FitnessFault, string][] = [
  ['outage', 'Outage'],
  ['rateLimit', 'Rate limit reached'],
  ['lostResponse', 'Lose the next response'],
  ['invalidRequest', 'Refuse requests'],
  ['noProfile', 'No Health profile'],
];

const queryClient = new QueryClient();

export function FitnessControls({ user }: { user: FakeFitnessAuthorization }): ReactElement {
  const { data, isError, refetch } = useQuery(
    {
      queryKey: ['googleUser'],
      queryFn: () => user.getUserState(),
      refetchInterval: POLL_INTERVAL_MS,
    },
    queryClient,
  );
  const changeUser = useAction(async (sendChange: () => Promise<void>) => {
    await sendChange();
    await refetch();
  }, 'The loopback server did not answer.');

  return (
    <ControlSection title="Google Health">
      {FAULT_LABELS.map(([fault, label]) => (
        <ControlSwitch
          key={fault}
          label={label}
          isOn={data?.fault === fault}
          onChange={(isOn) => changeUser.run(() => user.setFault(isOn ? fault : null))}
        />
      ))}
      <Button
        label="Revoke Barefoot’s access"
        variant="tinted"
        isSmall
        disabled={!data?.isLinked}
        onPress={() => changeUser.run(() => user.revokeAccess())}
      />
      {isError && <Text color="danger">The loopback server is not running.</Text>}
      {data && <RecordList records={data.points.flatMap(toListedRecords)} />}
    </ControlSection>
  );
}

function toListedRecords({ name, weight, bodyFat }: DataPoint): ListedRecord[] {
  const sample = weight ?? bodyFat;
  const text = weight ? `Weight ${weight.weightGrams} g` : `Body fat ${bodyFat?.percentage}%`;
  return sample ? [{ id: name, time: sample.sampleTime.physicalTime, text }] : [];
}
