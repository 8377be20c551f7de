import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { StatusCounts } from '@/domain/import/duplicates';
import { countRows } from '@/domain/import/importRow';
import type { PersonPreview } from '@/domain/import/personPreview';
import { getExtent } from '@/domain/math/statistics';
import { COMPOSITION_KEYS, METRICS } from '@/domain/metrics/metrics';
import type { ImportSource } from '@/domain/readings/reading';
import { formatDay } from '@/domain/time/dateFormat';
import { formatCount, formatNumber } from '@/domain/units/quantity';

import { PreviewChart } from './PreviewChart';
import { TagList } from './TagList';

export interface PreviewSource {
  importSource: ImportSource;
  /** The name of the file or of the health store. */
  name: string;
  people: PersonPreview[];
  skippedRowCount: number;
  omittedValueCount: number;
}

interface SummaryCardProps {
  source: PreviewSource;
  /** Null until a member is chosen. */
  counts: StatusCounts | null;
  hidesNumbers: boolean;
  onChangeSource(): void;
}

export function SummaryCard({
  source,
  counts,
  hidesNumbers,
  onChangeSource,
}: SummaryCardProps): ReactElement {
  const { people, name } = source;
  const isFile = source.importSource === 'file';
  const readingCount = counts?.new ?? countRows(people);
  const unit = `${counts ? 'new ' : ''}${readingCount === 1 ? 'reading' : 'readings'}`;
  const amount = formatNumber(readingCount);
  const omissions = formatOmissions(source);
  const onlyPerson = people.length === 1 ? people[0] : undefined;
  return (
    <Card isLeading gap={12}>
      <Row gap={12} style={styles.fileRow}>
        <Row fills gap={6}>
          <Icon name={isFile ? 'document-text-outline' : 'heart-outline'} size={17} />
          <Text
            variant="label"
            color="foregroundSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {name}
          </Text>
        </Row>
        <TextButton label={isFile ? 'Change file' : 'Change'} onPress={onChangeSource} />
      </Row>
      <Column>
        <Row align="baseline" wraps aria-label={`${amount} ${unit}`} style={styles.countRow}>
          <Text variant="numberLarge">{amount}</Text>
          <Text variant="bodyMedium" color="foregroundTertiary">
            {unit}
          </Text>
        </Row>
        <Text variant="callout" color="foregroundSecondary">
          {formatDateRange(people)}
        </Text>
        {counts && counts.saved > 0 && (
          <Text variant="callout" color="foregroundSecondary">
            {formatNumber(counts.saved)} already saved
          </Text>
        )}
        {omissions !== '' && (
          <Text variant="labelStrong" color="warning">
            {omissions}, listed below
          </Text>
        )}
      </Column>
      {onlyPerson && !hidesNumbers && <PreviewChart summary={onlyPerson} height={96} />}
      <TagList labels={listMetricLabels(people)} />
    </Card>
  );
}

function formatOmissions({ skippedRowCount, omittedValueCount }: PreviewSource): string {
  return [
    skippedRowCount > 0 && `${formatNumber(skippedRowCount)} skipped`,
    omittedValueCount > 0 && `${formatCount(omittedValueCount, 'value')} left out`,
  ]
    .filter(Boolean)
    .join(' and ');
}

function formatDateRange(people: PersonPreview[]): string {
  const { min, max } = getExtent(people.flatMap(({ days }) => [days.min, days.max]));
  return [...new Set([min, max])].map((day) => formatDay(day, 'monthDayYear')).join(' – ');
}

function listMetricLabels(people: PersonPreview[]): string[] {
  const presentKeys = new Set(people.flatMap(({ compositionKeys }) => compositionKeys));
  const keys = COMPOSITION_KEYS.filter((key) => presentKeys.has(key));
  return [METRICS.weightKg.label, ...keys.map((key) => METRICS[key].label)];
}

const styles = StyleSheet.create({ fileRow: { marginVertical: -12 }, countRow: { columnGap: 6 } });
