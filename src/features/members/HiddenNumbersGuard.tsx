import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Member } from '@/domain/members/member';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';

/** Renders a card with "Show my numbers" in place of `children` while the member hides them. */
export function HiddenNumbersGuard({
  member,
  children,
}: PropsWithChildren<{ member: Member }>): ReactNode {
  const { areNumbersHidden, showNumbers } = useNumberVisibility();
  if (!areNumbersHidden(member)) return children;
  return (
    <Card isLeading>
      <EmptyState
        illustration="eye-off-outline"
        title="Numbers are hidden"
        message={`${member.name} chose to weigh in without seeing the numbers.`}
      >
        <Button
          label="Show my numbers"
          icon="eye-outline"
          variant="tinted"
          onPress={() => showNumbers(member.id)}
        />
      </EmptyState>
    </Card>
  );
}
