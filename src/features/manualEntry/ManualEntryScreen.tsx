import { type ReactElement, useState } from 'react';

import { DeletedItemCard } from '@/components/ui/DeletedItemCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MemberDropdown } from '@/features/members';
import { useMember, useSelectedMember } from '@/hooks/useMembers';
import type { StackScreenProps } from '@/routes';

import { ManualEntryForm } from './ManualEntryForm';
import { useReading } from './queries';

export function ManualEntryScreen({
  navigation,
  route,
}: StackScreenProps<'ManualEntry'>): ReactElement {
  return route.params ? (
    <ExistingReading readingId={route.params.readingId} onBack={navigation.goBack} />
  ) : (
    <NewReading onBack={navigation.goBack} />
  );
}

function NewReading({ onBack }: { onBack(): void }): ReactElement {
  // The selection falls back to another member when this one is deleted; the form must not follow.
  const [memberId, setMemberId] = useState(useSelectedMember().id);
  const member = useMember(memberId);

  const header = (
    <ScreenHeader title="Add a reading" onBack={onBack}>
      {member && <MemberDropdown member={member} onSelect={setMemberId} />}
    </ScreenHeader>
  );
  if (member) return <ManualEntryForm header={header} member={member} reading={null} />;
  return (
    <Screen header={header}>
      <DeletedItemCard item="member" onBack={onBack} />
    </Screen>
  );
}

function ExistingReading({
  readingId,
  onBack,
}: {
  readingId: string;
  onBack(): void;
}): ReactElement {
  const query = useReading(readingId);
  const member = useMember(query.data?.memberId);

  const header = <ScreenHeader title="Edit reading" onBack={onBack} />;
  if (query.data && member)
    return <ManualEntryForm header={header} member={member} reading={query.data} />;
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {() => <DeletedItemCard item="reading" onBack={onBack} />}
      </QueryView>
    </Screen>
  );
}
