import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it after saving or deleting: the guard lifts and the screen closes. */
  isFinished: boolean;
}

/** Asks before Back, the edge swipe or any other navigation removes a changed form. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinished,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
