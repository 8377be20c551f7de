import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatMetric } from '@/domain/units/quantity';
import { useMembers } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useSetting } from '@/hooks/useServices';
import type { WeighInResult } from '@/services/scale/recordStableFrame';

import { useRecorder } from './useRecorder';

const ANNOUNCEMENTS = {
  duplicate: 'Already saved',
  interrupted: 'Nothing saved. Step on again',
  outOfRange: 'Not saved: the weight is out of range',
};

/** Has a screen reader speak the result of each weigh-in once. */
export function useResultAnnouncement(): void {
  const members = useMembers();
  const massUnit = useSetting('massUnit');
  const { areNumbersHidden } = useNumberVisibility();
  const lastResult = useRecorder((state) => state.lastResult);

  const describeResult = useEffectEvent((result: WeighInResult): string => {
    if (result.type !== 'saved') return ANNOUNCEMENTS[result.type];
    const { memberId, needsConfirmation, weightKg } = result.reading;
    const member = members.find(({ id }) => id === memberId);
    if (!member || needsConfirmation) return 'New reading';
    if (areNumbersHidden(member)) return `New reading for ${member.name}`;
    return `New reading for ${member.name}: ${formatMetric('weightKg', weightKg, massUnit)}`;
  });

  useEffect(() => {
    if (lastResult) AccessibilityInfo.announceForAccessibility(describeResult(lastResult));
  }, [lastResult]);
}
