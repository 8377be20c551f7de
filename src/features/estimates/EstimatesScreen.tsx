import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { type Formula, FORMULA_LABELS } from '@/domain/composition/formula';
import { isMinor, type Member } from '@/domain/members/member';
import { RestoreNotice } from '@/features/backup';
import { HiddenNumbersGuard, MemberDropdown } from '@/features/members';
import { useMembers } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/routes';

import { AdultMemberGuard } from './AdultMemberGuard';
import { CorrectionList } from './CorrectionList';
import { EstimateCard } from './EstimateCard';
import { EstimateEditGuard } from './EstimateEditGuard';
import { FormulaList } from './FormulaList';
import { useLatestWithImpedance } from './queries';
import { useSaveEstimateFields } from './useSaveEstimateFields';

const TITLE = 'Estimates';

export function EstimatesScreen({
  navigation,
  route,
}: StackScreenProps<'Estimates'>): ReactElement {
  return (
    <AdultMemberGuard title={TITLE} memberId={route.params.memberId}>
      {(member) => (
        <FormulaForm
          key={member.id}
          member={member}
          onSelectMember={(memberId) => navigation.setParams({ memberId })}
        />
      )}
    </AdultMemberGuard>
  );
}

interface FormulaFormProps {
  member: Member;
  onSelectMember(memberId: string): void;
}

function FormulaForm({ member, onSelectMember }: FormulaFormProps): ReactElement {
  const { goBack } = useNavigation();
  const today = useToday();
  const adults = useMembers().filter((candidate) => !isMinor(candidate, today));
  const isHidden = useNumberVisibility().areNumbersHidden(member);
  const latestQuery = useLatestWithImpedance(member.id);
  const save = useSaveEstimateFields(member.id);
  const [chosenFormula, setChosenFormula] = useState<Formula | null>(null);

  const formula = chosenFormula ?? member.formula;
  const hasChanges = formula !== member.formula;
  const draft = { ...member, formula };

  function saveFormula(): void {
    if (hasChanges) save.run({ formula }, `${FORMULA_LABELS[formula]} formula saved`);
    else if (!save.isSaved) goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={TITLE} onBack={goBack}>
          <MemberDropdown member={member} members={adults} onSelect={onSelectMember} />
        </ScreenHeader>
      }
      footer={!isHidden && <Button label="Save" isBusy={save.isPending} onPress={saveFormula} />}
    >
      <RestoreNotice />
      <HiddenNumbersGuard member={member}>
        <QueryView query={latestQuery} skeletonHeights={[194, 210]}>
          {(reading) => (
            <>
              <EstimateCard member={draft} reading={reading} />
              <SectionHeader title="Formula" />
              <FormulaList member={draft} reading={reading} onSelect={setChosenFormula} />
              <SectionHeader title="Make it yours" />
              <CorrectionList member={draft} offersRecalculation={!hasChanges} />
              <Footnote>
                No formula was validated on this scale, and none can tell if a change in weight was
                fat or muscle.
              </Footnote>
            </>
          )}
        </QueryView>
      </HiddenNumbersGuard>
      <EstimateEditGuard memberId={member.id} hasChanges={hasChanges} isSaved={save.isSaved} />
    </Screen>
  );
}
