import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import type { Reading } from '@/domain/readings/reading';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { NoteField } from './NoteField';

interface NoteDialogProps {
  reading: Pick<Reading, 'id' | 'note'>;
  /** Called after a save too. */
  onClose(): void;
}

/** Adds, edits or removes the note of a reading. */
export function NoteDialog({ reading, onClose }: NoteDialogProps): ReactElement {
  const { readings } = useServices();
  const showToast = useToast();
  const [initialText] = useState(reading.note ?? '');
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = text.trim() !== initialText;

  const saveNote = useAction(async (note: string) => {
    const savedReading = await readings.saveNote(reading.id, note);
    showToast(savedReading.note === null ? 'Note removed' : 'Note saved');
    onClose();
  }, 'Couldn’t save the note. Try again.');

  return (
    <Dialog
      title={initialText ? 'Edit note' : 'Add a note'}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      actions={
        <>
          <Button
            label="Save note"
            disabled={!hasChanges}
            isBusy={saveNote.isPending}
            onPress={() => saveNote.run(text)}
          />
          {initialText !== '' && (
            <Button label="Remove note" variant="plain" onPress={() => saveNote.run('')} />
          )}
        </>
      }
    >
      <NoteField
        autoFocus
        multiline
        placeholder="After a run, back from holiday…"
        hint="Friends never see your notes."
        value={text}
        onChangeText={setText}
      />
      {isConfirmingDiscard && (
        <DiscardChangesDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
