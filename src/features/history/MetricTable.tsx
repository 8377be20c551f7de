import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MetricGuide } from '@/components/metrics/MetricGuide';
import { Dialog } from '@/components/ui/Dialog';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { Row } from '@/components/ui/Flex';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { findLatestReading, findReading, isOlderThan } from '@/db/readingQueries';
import { readings } from '@/db/schema/readings';
import { getBodyProfile } from '@/domain/composition/referenceRanges';
import type { Member } from '@/domain/members/member';
import { hasComposition, METRIC_KEYS, type MetricKey, METRICS } from '@/domain/metrics/metrics';
import type { Reading } from '@/domain/readings/reading';
import { formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';

import { MetricRow } from './MetricRow';
import { ReadingPickerDialog } from './ReadingPickerDialog';

/** Every metric of `reading`, compared with the previous reading or one that the user picks. */
export function MetricTable({
  reading,
  member,
}: {
  reading: Reading;
  member: Member;
}): ReactElement {
  const today = useToday();
  const [baselineId, setBaselineId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [explainedKey, setExplainedKey] = useState<MetricKey | null>(null);
  const { data: baseline = null } = useDatabaseQuery(
    ['baselineReading', reading, baselineId],
    [readings],
    (db) =>
      baselineId
        ? findReading(db, baselineId)
        : findLatestReading(db, member.id, isOlderThan(reading)),
    { keepsPreviousData: true },
  );
  const metricKeys = METRIC_KEYS.filter((key) => hasComposition(reading) || reading[key] !== null);

  return (
    <>
      <ListCard>
        <Row justify="space-between" style={styles.header}>
          <Text variant="overline" color="foregroundSecondary">
            Compared with
          </Text>
          <DropdownButton
            label="Compared with"
            value={baseline ? formatShortDay(getLocalDay(baseline), today) : 'Choose'}
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
        {metricKeys.map((key) => (
          <MetricRow
            key={key}
            metricKey={key}
            reading={reading}
            baseline={baseline}
            member={member}
            onPress={() => setExplainedKey(key)}
          />
        ))}
      </ListCard>
      {isPickerOpen && (
        <ReadingPickerDialog
          reading={reading}
          selectedId={baseline?.id}
          onSelect={setBaselineId}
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
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 5 } });
