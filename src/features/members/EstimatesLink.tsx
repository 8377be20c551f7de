import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { FORMULA_LABELS } from '@/domain/composition/formula';
import { isMinor, type Member } from '@/domain/members/member';
import { useToday } from '@/hooks/useToday';

/** Renders nothing for a minor, who gets no estimates. */
export function EstimatesLink({ member }: { member: Member }): ReactElement | null {
  const navigation = useNavigation();
  if (isMinor(member, useToday())) return null;
  const formula = `${FORMULA_LABELS[member.formula]} formula`;
  return (
    <ListCard>
      <ListRow
        title="Estimates"
        subtitle={member.calibration ? `${formula}, matched to a scan` : formula}
        onPress={() => navigation.navigate('Estimates', { memberId: member.id })}
      />
    </ListCard>
  );
}
