import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { assignColumn, type ColumnMeanings, findMissingColumn } from '@/domain/csv/columns';
import { type ColumnSample, getColumnName } from '@/domain/csv/columnSamples';
import { isDate } from '@/domain/csv/dateTimeCell';
import type { ColumnQuestion } from '@/domain/csv/parseReadingsCsv';
import { isTimeOfDay } from '@/domain/csv/timeOfDay';
import { formatCount } from '@/domain/units/quantity';
import { useMembers } from '@/hooks/useMembers';

import { ColumnRow } from './ColumnRow';
import { HiddenNumbersNotice } from './HiddenNumbersNotice';
import { ImportPage } from './ImportPage';
import { useHiddenMember } from './useHiddenMember';

const EXAMPLE_COUNT = 3;

interface ColumnStepProps {
  fileName: string;
  question: ColumnQuestion;
  onConfirm(columns: ColumnMeanings): void;
}

export function ColumnStep({ fileName, question, onConfirm }: ColumnStepProps): ReactElement {
  const { samples, rowCount, suggestedColumns } = question;
  const hiddenMember = useHiddenMember(useMembers());
  const [meanings, setMeanings] = useState(suggestedColumns);
  const missingColumn = findMissingColumn(meanings);
  const weightSample = samples[meanings.findIndex((meaning) => meaning?.field === 'weightKg')];
  const label = missingColumn
    ? `Choose the ${missingColumn} column`
    : `Preview ${formatCount(weightSample?.valueCount ?? 0, 'reading')}`;

  return (
    <ImportPage
      unfinishedWork="preview"
      footer={
        <Button
          label={label}
          disabled={missingColumn !== null}
          onPress={() => onConfirm(meanings)}
        />
      }
    >
      <Card isLeading gap={8}>
        <Row gap={6}>
          <Icon name="document-text-outline" size={17} />
          <Text
            variant="caption"
            color="foregroundTertiary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileName} · {formatCount(rowCount, 'row')}
          </Text>
        </Row>
        <Column gap={2}>
          <Text role="heading" variant="title" style={styles.title}>
            Is this what each column holds?
          </Text>
          <Text variant="callout" color="foregroundSecondary">
            Barefoot needs a date and a weight.
          </Text>
        </Column>
      </Card>
      {hiddenMember && <HiddenNumbersNotice member={hiddenMember} />}
      <ListCard>
        {samples.map((sample, index) => (
          <ColumnRow
            key={index}
            name={getColumnName(sample.header, index)}
            examples={formatExamples(sample, hiddenMember !== undefined)}
            meaning={meanings[index] ?? null}
            onChange={(meaning) => setMeanings(assignColumn(meanings, index, meaning))}
          />
        ))}
      </ListCard>
    </ImportPage>
  );
}

function formatExamples({ cells }: ColumnSample, hidesNumbers: boolean): string {
  const examples = cells.slice(0, EXAMPLE_COUNT).map((cell) => {
    const isMasked = hidesNumbers && !isDate(cell) && !isTimeOfDay(cell);
    return isMasked ? cell.replace(/\d[\d.,]*/g, '•••') : cell;
  });
  const hasCommas = examples.some((cell) => cell.includes(','));
  return examples.join(hasCommas ? ' · ' : ', ') || 'Empty';
}

const styles = StyleSheet.create({ title: { fontSize: 20, lineHeight: 26 } });
