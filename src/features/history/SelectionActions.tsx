import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Member } from '@/domain/members/member';
import { CARD_GAP } from '@/theme/layout';

import { DeleteReadingsDialog } from './DeleteReadingsDialog';
import { MoveReadingsDialog } from './MoveReadingsDialog';
import type { Selection } from './useSelection';

interface SelectionActionsProps {
  member: Member;
  selection: Selection;
}

export function SelectionActions({ member, selection }: SelectionActionsProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'delete' | 'move' | null>(null);
  const { readingIds } = selection;
  const isEmpty = readingIds.length === 0;
  const buttonStyle = useHasLargeText() ? styles.contentWidth : styles.equalWidth;
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <Row wraps gap={CARD_GAP}>
        <Button
          label="Delete"
          variant="destructive"
          disabled={isEmpty}
          onPress={() => setOpenDialog('delete')}
          style={buttonStyle}
        />
        <Button
          label="Move to…"
          disabled={isEmpty}
          onPress={() => setOpenDialog('move')}
          style={buttonStyle}
        />
      </Row>
      {openDialog === 'delete' && (
        <DeleteReadingsDialog
          readingIds={readingIds}
          onDeleted={selection.stop}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'move' && (
        <MoveReadingsDialog
          readingIds={readingIds}
          owner={member}
          onMoved={selection.stop}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flexGrow: 1, flexBasis: '40%' },
  contentWidth: { flexGrow: 1 },
});
