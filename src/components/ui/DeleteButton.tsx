import { type ReactElement, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';

import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  /** What is deleted, with a capital: "Reading". */
  itemName: string;
  /** The consequence, as the confirmation states it. */
  message: string;
  deleteItem(): Promise<void>;
  onDeleted(): void;
}

/** A header button that deletes the screen's item after a confirmation. */
export function DeleteButton({
  itemName,
  message,
  deleteItem,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = itemName.toLowerCase();

  const deletion = useAction(async () => {
    await deleteItem();
    setIsConfirming(false);
    showToast(`${itemName} deleted`);
    onDeleted();
  }, `Couldn’t delete the ${noun}. Try again.`);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${noun}?`}
          message={message}
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
