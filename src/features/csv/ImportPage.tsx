import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

const LEAVE_QUESTIONS = {
  preview: {
    title: 'Leave the import?',
    message: 'Nothing has been added yet.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  },
  import: {
    title: 'Stop importing?',
    message: 'If you leave now, none of these readings are added.',
    confirmLabel: 'Stop and leave',
    cancelLabel: 'Keep importing',
  },
  undo: {
    title: 'Stop undoing?',
    message: 'If you leave now, all the imported readings stay.',
    confirmLabel: 'Stop and leave',
    cancelLabel: 'Keep undoing',
  },
};

interface ImportPageProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  /** What leaving would cancel. With it, Back and the edge swipe ask first. */
  unfinishedWork?: keyof typeof LEAVE_QUESTIONS;
}

/** The frame of each step of the import. */
export function ImportPage({ unfinishedWork, ...props }: ImportPageProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(unfinishedWork !== undefined, ({ data }) => setBlockedAction(data.action));
  return (
    <>
      <Screen header={<ScreenHeader title="Import" onBack={navigation.goBack} />} {...props} />
      {blockedAction && unfinishedWork && (
        <ConfirmDialog
          {...LEAVE_QUESTIONS[unfinishedWork]}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
