import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { QueryView, Skeleton } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { PausedAlarmsNotice } from '@/features/alarms';
import { RestoreNotice } from '@/features/backup';
import { GoalReachedBanner } from '@/features/goal';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useMember, useSelectedMember } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useServices } from '@/hooks/useServices';

import { ConfirmationPrompt } from './ConfirmationPrompt';
import { HiddenMeasurement } from './HiddenMeasurement';
import { LatestReading } from './LatestReading';
import { MemberSwitcher } from './MemberSwitcher';
import { NoReadingsCard } from './NoReadingsCard';
import { useMeasurement } from './queries';
import { ScaleStatusBar } from './ScaleStatusBar';
import { SupersededReadingPrompt } from './SupersededReadingPrompt';
import { WeighInOverlay } from './WeighInOverlay';

const SKELETON_HEIGHTS = [138, 258, 134];

export function MeasurementScreen(): ReactElement {
  const member = useSelectedMember();
  const { areNumbersHidden } = useNumberVisibility();
  useScaleConnection();

  return (
    <Screen
      header={
        <>
          <MemberSwitcher />
          <ScaleStatusBar />
          <GoalReachedBanner member={member} />
        </>
      }
      overlay={<WeighInOverlay />}
    >
      <PausedAlarmsNotice />
      <SupersededReadingPrompt />
      <ConfirmationPrompt />
      {areNumbersHidden(member) ? (
        <HiddenMeasurement member={member} />
      ) : (
        <VisibleMeasurement memberId={member.id} />
      )}
    </Screen>
  );
}

function VisibleMeasurement({ memberId }: { memberId: string }): ReactElement {
  const query = useMeasurement(memberId);
  const { areNumbersHidden } = useNumberVisibility();
  // Until the query has loaded, its data is the previous member's.
  const shownMember = useMember(query.data?.latest.memberId);
  if (shownMember && areNumbersHidden(shownMember)) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(measurement) =>
        measurement ? (
          <>
            <RestoreNotice />
            <LatestReading measurement={measurement} />
          </>
        ) : (
          <NoReadingsCard />
        )
      }
    </QueryView>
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
