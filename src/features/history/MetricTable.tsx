import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { MetricGuide } from '@/components/metrics/MetricGuide';
import { Dialog } from '@/components/ui/Dialog';
import { ListCard } from '@/components/ui/ListCard';
import { getBodyProfile } from '@/domain/composition/referenceRanges';
import { METRIC_KEYS, type MetricKey, METRICS } from '@/domain/metrics/metrics';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';

import { MetricRow } from './MetricRow';
import { MetricTableHeader } from './MetricTableHeader';
import { ReadingPickerDialog } from './ReadingPickerDialog';

interface MetricTableProps {
  detail: ReadingDetail;
  onSelectBaseline(readingId: string): void;
}

/** Every metric of the reading beside the baseline's, with their delta. */
export function MetricTable({ detail, onSelectBaseline }: MetricTableProps): ReactElement {
  const { reading, member } = detail;
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [explainedKey, setExplainedKey] = useState<MetricKey | null>(null);

  function openEstimates(): void {
    setExplainedKey(null);
    navigation.navigate('Estimates', { memberId: member.id });
  }

  return (
    <>
      <ListCard>
        <MetricTableHeader detail={detail} onOpenPicker={() => setIsPickerOpen(true)} />
        {METRIC_KEYS.filter((key) => reading[key] !== null).map((key) => (
          <MetricRow
            key={key}
            metricKey={key}
            detail={detail}
            onPress={() => setExplainedKey(key)}
          />
        ))}
      </ListCard>
      {isPickerOpen && (
        <ReadingPickerDialog
          detail={detail}
          onSelect={onSelectBaseline}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {explainedKey !== null && (
        <Dialog title={METRICS[explainedKey].label} onClose={() => setExplainedKey(null)}>
          <MetricGuide
            metricKey={explainedKey}
            value={reading[explainedKey]}
            profile={getBodyProfile(member, reading)}
            memberName={member.name}
            onOpenEstimates={openEstimates}
          />
        </Dialog>
      )}
    </>
  );
}
