import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Member } from '@/domain/members/member';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';

export function HiddenNumbersNotice({ member }: { member: Member }): ReactElement {
  const { showNumbers } = useNumberVisibility();
  return (
    <Notice
      icon="eye-off-outline"
      color="accent"
      title="Numbers are hidden"
      message={`They could be ${member.name}’s`}
      action={{ label: 'Show my numbers', onPress: () => showNumbers(member.id) }}
    />
  );
}
