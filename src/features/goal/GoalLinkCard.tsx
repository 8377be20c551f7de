import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

interface GoalLinkCardProps {
  title: string;
  subtitle: string;
}

/** A card with a flag that opens Goal. */
export function GoalLinkCard(props: GoalLinkCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="flag" />}
        onPress={() => navigation.navigate('Goal')}
        {...props}
      />
    </ListCard>
  );
}
