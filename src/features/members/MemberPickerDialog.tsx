import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';

import { MemberRadioList, type MemberRadioListProps } from './MemberRadioList';

interface MemberPickerDialogProps extends MemberRadioListProps {
  title: string;
  onClose(): void;
}

export function MemberPickerDialog({
  title,
  onSelect,
  onClose,
  ...listProps
}: MemberPickerDialogProps): ReactElement {
  function selectMember(memberId: string): void {
    onClose();
    onSelect(memberId);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <MemberRadioList onSelect={selectMember} {...listProps} />
    </Dialog>
  );
}
