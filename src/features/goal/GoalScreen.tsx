import { useForm, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { WeightField } from '@/components/metrics/WeightField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { getFieldError } from '@/components/ui/formFields';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { parseTargetInput } from '@/domain/goal/targetInput';
import type { Member } from '@/domain/members/member';
import {
  formatWeightInput,
  type ParsedInput,
  type WeightInput,
} from '@/domain/metrics/metricInput';
import { useAction } from '@/hooks/useAction';
import { useFormStatus } from '@/hooks/useFormStatus';
import { useSelectedMember } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { ClearGoalButton } from './ClearGoalButton';
import { GoalHeader } from './GoalHeader';
import { GoalOverview } from './GoalOverview';
import { useGoal } from './queries';
import { TargetGuidance } from './TargetGuidance';

/** Keeps the BMI of the typed target visible above the keyboard. */
const GUIDANCE_HEIGHT = 90;

export function GoalScreen(): ReactElement {
  const member = useSelectedMember();
  // A new target remounts the editor, which resets the form and scrolls back to the progress.
  return <GoalEditor key={`${member.id}/${member.targetWeightKg}`} member={member} />;
}

function GoalEditor({ member }: { member: Member }): ReactElement {
  const { members } = useServices();
  const massUnit = useSetting('massUnit');
  const showToast = useToast();
  const goalQuery = useGoal(member);
  const hasGoal = member.targetWeightKg !== null;
  const parseTarget = (input: WeightInput): ParsedInput =>
    parseTargetInput(input, member, massUnit);

  const saveTarget = useAction(async (targetWeightKg: number | null) => {
    await members.editMember(member.id, { targetWeightKg });
    showToast('Goal saved');
  }, 'Couldn’t save the goal. Try again.');
  const form = useForm({
    defaultValues: { target: formatWeightInput(member.targetWeightKg, massUnit) },
    onSubmit: ({ value }) => saveTarget.run(parseTarget(value.target).value),
  });
  const { hasChanges: hasTextChanges, submitForm } = useFormStatus(form);
  const typedWeightKg = useStore(form.store, ({ values }) => parseTarget(values.target).value);
  // "73.0" in place of "73" is the same target.
  const hasChanges = hasGoal ? typedWeightKg !== member.targetWeightKg : hasTextChanges;

  return (
    <Screen
      header={<GoalHeader member={member} />}
      footer={
        (hasChanges || !hasGoal) && (
          <Button label="Save goal" isBusy={saveTarget.isPending} onPress={submitForm} />
        )
      }
      keyboardClearance={GUIDANCE_HEIGHT}
    >
      {hasGoal && (
        <QueryView query={goalQuery} skeletonHeights={[252, 82, 122]}>
          {(goal) => goal && <GoalOverview goal={goal} />}
        </QueryView>
      )}
      <Card isLeading={!hasGoal} gap={12}>
        {!hasGoal && (
          <EmptyState
            illustration="flag"
            title="Set a goal"
            message="Choose a weight to work towards, up or down. Progress starts with your next weigh-in."
          />
        )}
        <form.Field
          name="target"
          validators={{ onChange: ({ value }) => parseTarget(value).error }}
        >
          {(field) => (
            <WeightField
              label="Target weight"
              value={field.state.value}
              onChange={field.handleChange}
              onBlur={field.handleBlur}
              error={getFieldError(field)}
              hint={hasGoal ? 'A new target starts your progress afresh.' : undefined}
            />
          )}
        </form.Field>
        <TargetGuidance member={member} targetWeightKg={typedWeightKg} />
      </Card>
      {hasGoal && <ClearGoalButton member={member} />}
      <UnsavedChangesGuard hasChanges={hasChanges} isFinished={false} />
    </Screen>
  );
}
