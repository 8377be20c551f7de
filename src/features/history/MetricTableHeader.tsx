import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DropdownButton } from '@/components/ui/DropdownButton';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import {
  COMPARED_METRIC_KEYS,
  getMethodChange,
  METHOD_CHANGE_LABELS,
} from '@/domain/readings/comparison';
import { formatShortDay, formatTime } from '@/domain/time/dateFormat';
import { getLocalDay, type LocalInstant } from '@/domain/time/localTime';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useToday } from '@/hooks/useToday';
import type { ReadingDetail } from '@/services/readings/loadReadingDetail';

import { metricColumns } from './metricColumns';

interface MetricTableHeaderProps {
  detail: ReadingDetail;
  onOpenPicker(): void;
}

export function MetricTableHeader({ detail, onOpenPicker }: MetricTableHeaderProps): ReactElement {
  const { reading, baseline, member } = detail;
  const today = useToday();
  const isCompact = useIsCompact();
  const methodChanges = COMPARED_METRIC_KEYS.map(
    (key) => baseline && getMethodChange(member, key, baseline, reading),
  ).filter((change) => change !== null);
  const methodLabels = new Set(methodChanges.map((change) => METHOD_CHANGE_LABELS[change]));

  return (
    <Column gap={8} style={styles.header}>
      <Row justify="space-between" wraps gap={8}>
        <Column>
          <Text variant="overline" color="foregroundSecondary">
            Compared with
          </Text>
          {baseline && isCompact && (
            <Text variant="footnote" color="foregroundTertiary">
              The reading at {formatTime(baseline)}
            </Text>
          )}
        </Column>
        <DropdownButton
          label="Compared with"
          value={baseline ? formatShortDay(getLocalDay(baseline), today) : 'Choose'}
          onPress={onOpenPicker}
        />
      </Row>
      {methodLabels.size > 0 && (
        <Notice
          icon="information-circle"
          color="info"
          title={[...methodLabels].join(' · ')}
          message="Part of the change may come from that."
        />
      )}
      {baseline && !isCompact && (
        <Row align="flex-start" justify="flex-end">
          <Column style={metricColumns.baseline}>
            <ColumnTitle instant={baseline} />
          </Column>
          <Column style={[metricColumns.value, metricColumns.valueText]}>
            <ColumnTitle instant={reading} />
          </Column>
          <Column style={metricColumns.delta}>
            <Text variant="footnoteStrong" color="foregroundSecondary">
              Change
            </Text>
          </Column>
        </Row>
      )}
    </Column>
  );
}

function ColumnTitle({ instant }: { instant: LocalInstant }): ReactElement {
  const today = useToday();
  return (
    <>
      <Text variant="footnoteStrong" color="foregroundSecondary">
        {formatShortDay(getLocalDay(instant), today)}
      </Text>
      <Text variant="footnote" color="foregroundTertiary">
        {formatTime(instant)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 7 },
});
