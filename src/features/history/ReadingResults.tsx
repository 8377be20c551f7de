import type { ReactElement } from 'react';

import { MissingCompositionCard } from '@/components/metrics/MissingCompositionCard';
import { WeightBreakdownCard } from '@/components/metrics/WeightBreakdownCard';
import { Notice } from '@/components/ui/Notice';
import { isMinor } from '@/domain/members/member';
import { hasComposition } from '@/domain/metrics/metrics';
import { getLocalDay } from '@/domain/time/localTime';
import { MeasuredValuesCard } from '@/features/estimates';
import { BmiForAgeCard } from '@/features/growth';
import { useWeightVisibility } from '@/features/members';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';

import { MetricTable } from './MetricTable';
import { WeightCard } from './WeightCard';

interface ReadingResultsProps {
  detail: ReadingDetail;
  onSelectBaseline(readingId: string): void;
}

/** The cards of Reading detail that show numbers. */
export function ReadingResults({ detail, onSelectBaseline }: ReadingResultsProps): ReactElement {
  const { reading, member } = detail;
  const { isWeightHidden } = useWeightVisibility();
  if (reading.needsConfirmation && isWeightHidden(reading)) {
    return (
      <Notice
        icon="eye-off-outline"
        color="info"
        title="Numbers are hidden"
        message="This reading could belong to someone who hides their numbers."
      />
    );
  }
  const expectsComposition = reading.source === 'scale' && !isMinor(member, getLocalDay(reading));
  return (
    <>
      <WeightCard detail={detail} />
      {hasComposition(reading) && <WeightBreakdownCard values={reading} />}
      {expectsComposition && !hasComposition(reading) && (
        <MissingCompositionCard reading={reading} member={member} />
      )}
      <BmiForAgeCard member={member} reading={reading} />
      <MetricTable detail={detail} onSelectBaseline={onSelectBaseline} />
      <MeasuredValuesCard reading={reading} />
    </>
  );
}
