import { type ReactElement, useState } from 'react';

import { DeletedItemCard } from '@/components/ui/DeletedItemCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { Member } from '@/domain/members/member';
import { getNewMemberDefaults, type MemberFormFields } from '@/domain/members/memberForm';
import { getChangedFields } from '@/domain/sync/changedFields';
import { RecalculationDialog } from '@/features/recalculation';
import { useMember, useMembers, useSelectMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { StackScreenProps } from '@/routes';

import { DeleteMemberButton } from './DeleteMemberButton';
import { EstimatesLink } from './EstimatesLink';
import { MemberForm } from './MemberForm';

/** The fields of the form that BMI and the estimates are calculated from. */
const BODY_FIELD_NAMES = ['sex', 'birthDate', 'heightCm'];

export function MemberEditScreen({
  navigation,
  route,
}: StackScreenProps<'MemberEdit'>): ReactElement {
  const { memberId, prefill, selectsNewMember } = route.params ?? {};
  const { members } = useServices();
  const selectMember = useSelectMember();
  const showToast = useToast();
  const member = useMember(memberId);
  // The form edits the household as it was when the screen opened, whatever sync changes meanwhile.
  const [household] = useState(useMembers());
  const original = household.find(({ id }) => id === memberId);
  const [step, setStep] = useState<'editing' | 'recalculating' | 'finished'>('editing');

  async function addMember(fields: MemberFormFields): Promise<void> {
    const { id } = await members.addMember(fields);
    if (selectsNewMember) selectMember(id);
    showToast(`${fields.name} added`);
    setStep('finished');
  }

  async function editMember(initialMember: Member, fields: MemberFormFields): Promise<void> {
    const change = getChangedFields<MemberFormFields>(initialMember, fields);
    await members.editMember(initialMember.id, change);
    showToast('Changes saved');
    setStep(BODY_FIELD_NAMES.some((name) => name in change) ? 'recalculating' : 'finished');
  }

  async function saveMember(fields: MemberFormFields): Promise<void> {
    if (step !== 'editing') return;
    await (original ? editMember(original, fields) : addMember(fields));
  }

  const header = (
    <ScreenHeader title={memberId ? 'Edit member' : 'New member'} onBack={navigation.goBack} />
  );
  if (memberId && !member && step !== 'finished') {
    return (
      <Screen header={header}>
        <DeletedItemCard item="member" onBack={navigation.goBack} />
      </Screen>
    );
  }

  return (
    <MemberForm
      header={header}
      initialFields={original ?? { ...getNewMemberDefaults(household), ...prefill }}
      otherNames={household.filter((other) => other !== original).map(({ name }) => name)}
      submitLabel="Save member"
      onSave={saveMember}
    >
      {(hasChanges) => (
        <>
          {member && <EstimatesLink member={member} />}
          {original && (
            <DeleteMemberButton member={original} onDeleted={() => setStep('finished')} />
          )}
          {original && step === 'recalculating' && (
            <RecalculationDialog
              memberId={original.id}
              previousHeightCm={original.heightCm}
              onClose={() => setStep('finished')}
            />
          )}
          <UnsavedChangesGuard
            hasChanges={hasChanges && step === 'editing'}
            isFinished={step === 'finished'}
          />
        </>
      )}
    </MemberForm>
  );
}
