import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardChangesDialog(props: { onConfirm(): void; onCancel(): void }): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      {...props}
    />
  );
}
