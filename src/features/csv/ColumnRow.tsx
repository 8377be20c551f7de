import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DropdownRow } from '@/components/ui/DropdownRow';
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
    <View style={styles.row}>
      <DropdownRow
        label={name}
        value={formatMeaning(meaning)}
        onPress={() => setIsDialogOpen(true)}
      >
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="foregroundTertiary" numberOfLines={1}>
          {examples}
        </Text>
      </DropdownRow>
      {isDialogOpen && (
        <ColumnDialog
          columnName={name}
          initialMeaning={meaning}
          onSave={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 9 } });
