import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { NoticeProps } from '@/components/ui/Notice';
import { formatRange } from '@/domain/metrics/metricInput';
import { METRICS } from '@/domain/metrics/metrics';
import type { Reading } from '@/domain/readings/reading';
import { formatMetric } from '@/domain/units/quantity';
import { useBluetoothWarning } from '@/features/scale';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useMember, useSelectedMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';

const OFF_NOTICE = { title: 'Off', icon: 'bluetooth', color: 'foregroundSecondary' } as const;

/** Returns the most important thing to say about the scale. */
export function useScaleNotice(onMoveReading: (reading: Reading) => void): NoticeProps {
  const navigation = useNavigation();
  const { scale } = useServices();
  const selectedMember = useSelectedMember();
  const isCompact = useIsCompact();
  const massUnit = useSetting('massUnit');
  const { device, status, hasConnectionFailures } = useStore(scale);
  const result = useStore(scale.recorder, (state) => state.lastResult);
  const unsavedFrame = useStore(scale.recorder, (state) => state.unsavedFrames[0]?.frame);
  const phase = useStore(scale.recorder, (state) => state.weighIn?.phase);
  const savedReading = result?.type === 'saved' ? result.reading : undefined;
  const savedMember = useMember(savedReading?.memberId);
  const bluetoothWarning = useBluetoothWarning(status);

  if (unsavedFrame) {
    return {
      title: `Couldn’t save ${formatMetric('weightKg', unsavedFrame.weightKg, massUnit)}`,
      color: 'danger',
      action: { label: 'Try again', onPress: scale.recorder.retryUnsavedFrames },
    };
  }
  if (!device) {
    const action = { label: 'Pair', onPress: () => navigation.navigate('ScalePairing') };
    return { ...OFF_NOTICE, message: 'No scale paired', action };
  }
  if (bluetoothWarning) return bluetoothWarning;
  if (status === 'off') return { ...OFF_NOTICE, message: 'Scanning starts in a moment' };

  const title = status === 'connected' ? 'Connected' : 'Scanning';
  const notice = { title, icon: 'bluetooth', color: 'accent' } as const;
  if (phase === 'weighing' || phase === 'measuring') return { ...notice, message: 'Hold still' };
  if (savedReading && savedMember && !savedReading.needsConfirmation) {
    const action = {
      label: `Not ${savedMember.name}?`,
      onPress: () => onMoveReading(savedReading),
    };
    return {
      ...notice,
      icon: 'checkmark-circle',
      message: isCompact ? 'Saved' : `Saved for ${savedMember.name}`,
      action,
    };
  }
  if (result?.type === 'duplicate' && result.memberId === selectedMember.id)
    return { ...notice, icon: 'checkmark-circle', message: 'Already saved' };
  if (result?.type === 'outOfRange') {
    const range = formatRange('weightKg', METRICS.weightKg.validRange, massUnit);
    return { title, message: `Not saved: outside ${range}` };
  }
  if (hasConnectionFailures)
    return { ...notice, message: 'Not connecting? Close VeSync on nearby phones' };
  return { ...notice, message: 'Step on the scale' };
}
