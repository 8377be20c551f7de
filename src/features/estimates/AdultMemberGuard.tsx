import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeletedItemCard } from '@/components/ui/DeletedItemCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isMinor, type Member } from '@/domain/members/member';
import { useMember } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';

interface AdultMemberGuardProps {
  title: string;
  memberId: string;
  children(member: Member): ReactElement;
}

/** Renders an explaining screen in place of `children` for a child or a deleted member. */
export function AdultMemberGuard({
  title,
  memberId,
  children,
}: AdultMemberGuardProps): ReactElement {
  const { goBack } = useNavigation();
  const member = useMember(memberId);
  const today = useToday();
  if (member && !isMinor(member, today)) return children(member);

  return (
    <Screen header={<ScreenHeader title={title} onBack={goBack} />}>
      {member ? (
        <Card isLeading>
          <EmptyState
            illustration="happy-outline"
            title="Estimates start at 18"
            message={`The formulas are made for adults. ${member.name} gets weight and BMI for age instead.`}
          >
            <Button label="Go back" variant="tinted" onPress={goBack} />
          </EmptyState>
        </Card>
      ) : (
        <DeletedItemCard item="member" onBack={goBack} />
      )}
    </Screen>
  );
}
