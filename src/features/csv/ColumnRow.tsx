import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DropdownButton } from '@/components/ui/DropdownButton';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ColumnMeaning } from '@/domain/csv/columns';

import { ColumnDialog } from './ColumnDialog';
import { formatMeaning } from './columnOptions';

interface ColumnRowProps {
  name: string;
  examples: string;
  meaning: ColumnMeaning | null;
  onChange(meaning: ColumnMeaning | null): void;
}

export function ColumnRow({ name, examples, meaning, onChange }: ColumnRowProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Row gap={12} style={styles.row}>
      <Column fills gap={1} accessible>
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="foregroundTertiary" numberOfLines={1}>
          {examples}
        </Text>
      </Column>
      <DropdownButton
        label={name}
        value={formatMeaning(meaning)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ColumnDialog
          columnName={name}
          initialMeaning={meaning}
          onSave={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 9 } });
