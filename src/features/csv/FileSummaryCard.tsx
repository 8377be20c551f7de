import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { countRows } from '@/domain/csv/row';
import { getExtent } from '@/domain/math/statistics';
import { COMPOSITION_KEYS, METRICS } from '@/domain/metrics/metrics';
import { formatDay } from '@/domain/time/dateFormat';
import { formatCount, formatNumber } from '@/domain/units/quantity';
import type { CsvPreview, PersonPreview } from '@/services/csv/previewCsv';

import { PreviewChart } from './PreviewChart';
import { TagList } from './TagList';

interface FileSummaryCardProps {
  fileName: string;
  preview: CsvPreview;
  onChooseFile(): void;
}

export function FileSummaryCard({
  fileName,
  preview,
  onChooseFile,
}: FileSummaryCardProps): ReactElement {
  const { people, skippedRows } = preview;
  const rowCount = countRows(people);
  const quantity = [
    { amount: formatNumber(rowCount), unit: rowCount === 1 ? 'reading' : 'readings' },
  ];
  const onlyPerson = people.length === 1 ? people[0] : undefined;
  return (
    <Card isLeading gap={12}>
      <Row gap={12} style={styles.fileRow}>
        <Row fills gap={6}>
          <Icon name="document-text-outline" size={17} />
          <Text
            variant="label"
            color="foregroundSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileName}
          </Text>
        </Row>
        <TextButton label="Change file" onPress={onChooseFile} />
      </Row>
      <Column>
        <QuantityText quantity={quantity} variant="numberLarge" />
        <Text variant="callout" color="foregroundSecondary">
          {formatDateRange(people)}
        </Text>
        {skippedRows.length > 0 && (
          <Text variant="labelStrong" color="warning">
            {formatCount(skippedRows.length, 'row')} skipped, listed below
          </Text>
        )}
      </Column>
      {onlyPerson && <PreviewChart summary={onlyPerson} height={96} />}
      <TagList labels={listMetricLabels(people)} />
    </Card>
  );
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

const styles = StyleSheet.create({ fileRow: { marginVertical: -12 } });
