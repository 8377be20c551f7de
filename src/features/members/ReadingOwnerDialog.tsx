import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Flex';
import { SeparatedList } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import { Text } from '@/components/ui/Text';
import { members as membersTable } from '@/db/schema/members';
import { readings as readingsTable } from '@/db/schema/readings';
import type { Member } from '@/domain/members/member';
import { calculateDelta } from '@/domain/metrics/delta';
import type { Reading } from '@/domain/readings/reading';
import { requiresConfirmation } from '@/domain/scale/savingRules';
import { formatDayAndTime } from '@/domain/time/dateFormat';
import {
  formatMetric,
  formatQuantity,
  getMagnitudeQuantity,
  getQuantity,
} from '@/domain/units/quantity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import {
  loadMemberCandidates,
  type MemberCandidate,
} from '@/services/readings/loadMemberCandidates';

import { AddMemberRow } from './AddMemberRow';
import { Avatar } from './Avatar';
import { OwnerActions } from './OwnerActions';

interface ReadingOwnerDialogProps {
  reading: Reading;
  owner: Member;
  /** Receives the id of the member who now has the reading, or null if it was discarded. */
  onResolve(memberId: string | null): void;
  onClose(): void;
}

/** Asks "Is this {name}?" for an unconfirmed reading, and moves any reading to another member. */
export function ReadingOwnerDialog({
  reading,
  owner,
  onResolve,
  onClose,
}: ReadingOwnerDialogProps): ReactElement | null {
  const isFocused = useIsFocused();
  const massUnit = useSetting('massUnit');
  const query = useDatabaseQuery(
    ['memberCandidates', reading.weightKg],
    [membersTable, readingsTable],
    (db) => loadMemberCandidates(db, reading.weightKg),
  );
  const [chosenMember, setChosenMember] = useState<Member | null>(null);
  // The dialog gives way to the form for a new member, and then offers that member too.
  if (!isFocused) return null;
  const candidates = query.data ?? [];
  const others = candidates.filter(({ member }) => member.id !== owner.id);
  const target = chosenMember ?? others[0]?.member;
  const isOwnerNearest = candidates[0]?.member.id === owner.id && !chosenMember;

  function describeCandidate(candidate: MemberCandidate): string {
    if (candidate.lastWeightKg === null) return 'No readings yet';
    const lastWeight = `Last ${formatMetric('weightKg', candidate.lastWeightKg, massUnit)}`;
    return candidate === candidates[0] ? `${lastWeight} · closest match` : lastWeight;
  }

  return (
    <Dialog
      title={reading.needsConfirmation ? `Is this ${owner.name}?` : 'Whose reading is it?'}
      onClose={onClose}
      actions={
        query.data && (
          <OwnerActions
            reading={reading}
            owner={owner}
            target={target}
            isOwnerNearest={isOwnerNearest}
            onResolve={onResolve}
          />
        )
      }
    >
      <ReadingSummary
        reading={reading}
        ownerCandidate={candidates.find(({ member }) => member.id === owner.id)}
      />
      <QueryView query={query} skeletonHeights={[120]}>
        {() => (
          <SeparatedList>
            {others.map((candidate) => (
              <RadioRow
                key={candidate.member.id}
                title={candidate.member.name}
                subtitle={describeCandidate(candidate)}
                leading={<Avatar member={candidate.member} />}
                isSelected={candidate.member.id === target?.id}
                onPress={() => setChosenMember(candidate.member)}
              />
            ))}
            <AddMemberRow />
          </SeparatedList>
        )}
      </QueryView>
    </Dialog>
  );
}

interface ReadingSummaryProps {
  reading: Reading;
  ownerCandidate: MemberCandidate | undefined;
}

function ReadingSummary({ reading, ownerCandidate }: ReadingSummaryProps): ReactElement {
  const massUnit = useSetting('massUnit');
  const today = useToday();
  const change = { from: ownerCandidate?.lastWeightKg ?? null, to: reading.weightKg };
  const isUnexpected = reading.needsConfirmation && requiresConfirmation(change.to, change.from);
  const delta = isUnexpected ? calculateDelta('weightKg', change, massUnit) : null;
  return (
    <Column>
      <Row justify="space-between" wraps>
        <QuantityText
          quantity={getQuantity('weightKg', reading.weightKg, massUnit)}
          variant="numberLarge"
        />
        <Text variant="caption" color="foregroundTertiary">
          {formatDayAndTime(reading, today)}
        </Text>
      </Row>
      {delta !== null && (
        <Text variant="callout" color="foregroundSecondary">
          That is {formatQuantity(getMagnitudeQuantity('weightKg', delta, massUnit))}{' '}
          {delta < 0 ? 'less' : 'more'} than {ownerCandidate?.member.name}’s last reading.
        </Text>
      )}
    </Column>
  );
}
