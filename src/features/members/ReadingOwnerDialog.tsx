import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { Separator } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import type { Member } from '@/domain/members/member';
import type { Reading } from '@/domain/readings/reading';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { OwnerChoices } from './OwnerChoices';
import { useMemberCandidates } from './queries';
import { ReadingSummary } from './ReadingSummary';
import { RecognitionSwitch } from './RecognitionSwitch';
import { useDiscardReading } from './useDiscardReading';
import { useNewMemberForm } from './useNewMemberForm';

interface ReadingOwnerDialogProps {
  reading: Reading;
  /** The member whom the question names. */
  owner: Member;
  /** Receives the confirmed or moved reading, or null if it was discarded. */
  onResolve(reading: Reading | null): void;
  onClose(): void;
}

/** Asks "Is this {name}?" for an unconfirmed reading, and moves any reading to another member. */
export function ReadingOwnerDialog({
  reading,
  owner,
  onResolve,
  onClose,
}: ReadingOwnerDialogProps): ReactElement | null {
  const { readings } = useServices();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const query = useMemberCandidates(reading.id);
  const discardReading = useDiscardReading();

  const resolveReading = useAction(async (member: Member | null) => {
    if (member === null) {
      await discardReading(reading.id);
      onResolve(null);
      return;
    }
    const savedReading = await (member.id === reading.memberId
      ? readings.confirmReading(reading.id)
      : readings.moveReading(reading.id, member.id));
    showToast(`Saved for ${member.name}`);
    onResolve(savedReading);
  }, 'Couldn’t save your answer. Try again.');

  const openMemberForm = useNewMemberForm(resolveReading.run);

  // A native modal would cover the form for a new member.
  if (!isFocused || query.isPending) return null;
  return (
    <Dialog
      title={reading.needsConfirmation ? `Is this ${owner.name}?` : 'Whose reading is it?'}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(candidates) => (
          <>
            <ReadingSummary reading={reading} candidates={candidates} />
            <OwnerChoices
              reading={reading}
              candidates={candidates}
              onAssign={resolveReading.run}
              onAddMember={openMemberForm}
              onDiscard={() => resolveReading.run(null)}
            />
            {reading.needsConfirmation && candidates.length > 1 && (
              <Column style={styles.footer}>
                <Separator />
                <RecognitionSwitch />
              </Column>
            )}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -6, marginBottom: -10 },
});
