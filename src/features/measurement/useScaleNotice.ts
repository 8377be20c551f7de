import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { NoticeProps } from '@/components/ui/Notice';
import { formatRange } from '@/domain/metrics/metricInput';
import { METRICS } from '@/domain/metrics/metrics';
import type { Reading } from '@/domain/readings/reading';
import { useBluetoothWarning } from '@/features/scale';
import { useIsCompact, useScaledWidth } from '@/hooks/useIsCompact';
import { useSelectedMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';

import { useRecorder, useWeighInPhase } from './useRecorder';

const OFF_NOTICE = { title: 'Off', icon: 'bluetooth', color: 'foregroundSecondary' } as const;
/** One line holds the member's name twice only within these limits. */
const REPEATED_NAME_LIMITS = { minScaledWidth: 390, maxNameLength: 4 };

/** Returns the most important thing to say about the scale and the latest weigh-in. */
export function useScaleNotice(
  resultReading: Reading | null,
  onMoveReading: () => void,
): NoticeProps {
  const navigation = useNavigation();
  const { scale } = useServices();
  const member = useSelectedMember();
  const isCompact = useIsCompact();
  const scaledWidth = useScaledWidth();
  const massUnit = useSetting('massUnit');
  const device = useStore(scale, (state) => state.device);
  const status = useStore(scale, (state) => state.status);
  const hasConnectionFailures = useStore(scale, (state) => state.hasConnectionFailures);
  const result = useRecorder((state) => state.lastResult);
  const hasUnsavedFrames = useRecorder((state) => state.unsavedFrames.length > 0);
  const phase = useWeighInPhase();
  const bluetoothWarning = useBluetoothWarning(status);

  if (hasUnsavedFrames) {
    const action = { label: 'Try again', onPress: scale.recorder.retryUnsavedFrames };
    return { title: 'Couldn’t save the reading', color: 'danger', action };
  }
  if (!device) {
    const action = { label: 'Pair', onPress: () => navigation.navigate('ScalePairing') };
    return { ...OFF_NOTICE, message: 'No scale paired', action };
  }
  if (bluetoothWarning) return bluetoothWarning;

  const checkAction = { label: 'Scale check', onPress: () => navigation.navigate('ScaleCheck') };
  if (result?.type === 'interrupted') {
    return { title: 'Nothing saved', message: 'Step on again', action: checkAction };
  }
  if (status === 'off') return { ...OFF_NOTICE, message: 'Scanning starts in a moment' };

  const title = status === 'connected' ? 'Connected' : 'Scanning';
  const notice = { title, icon: 'bluetooth', color: 'accent' } as const;
  if (phase === 'weighing' || phase === 'measuring') return { ...notice, message: 'Hold still' };
  if (hasConnectionFailures) return { ...notice, message: 'Not connecting?', action: checkAction };
  if (resultReading && result?.type === 'duplicate') {
    return { ...notice, icon: 'checkmark-circle', message: 'Already saved' };
  }
  if (resultReading && !resultReading.needsConfirmation) {
    const { minScaledWidth, maxNameLength } = REPEATED_NAME_LIMITS;
    const hasRoom = scaledWidth >= minScaledWidth && member.name.length <= maxNameLength;
    const message = hasRoom ? `Saved for ${member.name}` : 'Saved';
    const action = { label: `Not ${member.name}?`, onPress: onMoveReading };
    const text = isCompact ? { title: 'Saved' } : { message };
    return { ...notice, icon: 'checkmark-circle', ...text, action };
  }
  if (result?.type === 'outOfRange') {
    const range = formatRange('weightKg', METRICS.weightKg.validRange, massUnit);
    return { title, message: `Not saved: outside ${range}` };
  }
  return { ...notice, message: 'Step on the scale' };
}
