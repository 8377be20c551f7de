import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { readings } from '@/db/schema/readings';
import { GoalReachedBanner } from '@/features/goal';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useSelectedMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';
import { loadMeasurement } from '@/services/readings/loadMeasurement';

import { ConfirmationPrompt } from './ConfirmationPrompt';
import { LatestReading } from './LatestReading';
import { MemberSwitcher } from './MemberSwitcher';
import { NoReadingsCard } from './NoReadingsCard';
import { ScaleStatusBar } from './ScaleStatusBar';
import { WeighInOverlay } from './WeighInOverlay';

export function MeasurementScreen(): ReactElement {
  const member = useSelectedMember();
  const query = useDatabaseQuery(
    ['measurement', member.id],
    [readings],
    (db) => loadMeasurement(db, member.id),
    { keepsPreviousData: true },
  );
  useScaleConnection();

  return (
    <Screen
      header={
        <>
          <MemberSwitcher />
          <ScaleStatusBar />
        </>
      }
      overlay={<WeighInOverlay />}
    >
      <ConfirmationPrompt />
      <GoalReachedBanner member={member} />
      <QueryView query={query} skeletonHeights={[138, 258, 134]}>
        {(measurement) =>
          measurement ? <LatestReading measurement={measurement} /> : <NoReadingsCard />
        }
      </QueryView>
    </Screen>
  );
}

/** Listens to the paired scale only while this screen is in the foreground. */
function useScaleConnection(): void {
  const { scale } = useServices();
  const device = useStore(scale, (state) => state.device);
  const isInForeground = useIsInForeground();
  useEffect(
    () => (device && isInForeground ? scale.listenForReadings(device.id) : undefined),
    [device, isInForeground, scale],
  );
}
