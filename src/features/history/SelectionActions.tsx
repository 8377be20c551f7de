import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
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
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <Grid columnCount={2} gap={CARD_GAP}>
        <Button
          label="Delete"
          variant="destructive"
          disabled={isEmpty}
          onPress={() => setOpenDialog('delete')}
        />
        <Button label="Move to…" disabled={isEmpty} onPress={() => setOpenDialog('move')} />
      </Grid>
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
