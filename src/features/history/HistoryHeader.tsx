import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/units/quantity';
import { SelectedMemberDropdown } from '@/features/members';
import { useIsCompact } from '@/hooks/useIsCompact';

import type { Selection } from './useSelection';

/** `onSelect` is undefined while there is no list to select from. */
export function HistoryHeader({ onSelect }: { onSelect?(): void }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={
        <>
          <Title>History</Title>
          <Column fills align="flex-end">
            <Column style={styles.dropdown}>
              <SelectedMemberDropdown />
            </Column>
          </Column>
        </>
      }
    >
      {onSelect && (
        <IconButton icon="checkmark-circle-outline" label="Select readings" onPress={onSelect} />
      )}
      <IconButton
        icon="add"
        label="Add a reading"
        onPress={() => navigation.navigate('ManualEntry')}
      />
    </ScreenHeader>
  );
}

export function SelectionHeader({ selection }: { selection: Selection }): ReactElement {
  const selectedCount = selection.readingIds.length;
  return (
    <ScreenHeader
      title={
        <>
          <IconButton
            icon="close"
            label="Cancel selection"
            variant="plain"
            onPress={selection.stop}
            style={styles.closeButton}
          />
          <Title>
            {selectedCount === 0 ? 'Select readings' : `${formatNumber(selectedCount)} selected`}
          </Title>
        </>
      }
    />
  );
}

/** Unlike the standard title it never wraps: a long name is truncated instead. */
function Title({ children }: { children: string }): ReactElement {
  const variant = useIsCompact() ? 'title' : 'screenTitle';
  return (
    <Text role="heading" aria-live="polite" variant={variant} color="accent" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, marginRight: 6 },
  dropdown: { maxWidth: '100%' },
  closeButton: { marginLeft: -10 },
});
