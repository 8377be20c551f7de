import { useForm, useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { WeightField } from '@/components/metrics/WeightField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { getFieldProps } from '@/components/ui/formFields';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { getKeptStart, type SettledDirection } from '@/domain/goal/goal';
import { preselectDirection } from '@/domain/goal/goalDirection';
import { parseTargetInput } from '@/domain/goal/targetInput';
import type { Member } from '@/domain/members/member';
import {
  formatWeightInput,
  type ParsedInput,
  type WeightInput,
} from '@/domain/metrics/metricInput';
import { RestoreNotice } from '@/features/backup';
import { useAction } from '@/hooks/useAction';
import { useFormStatus } from '@/hooks/useFormStatus';
import { useServices, useSetting } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { GoalInput } from '@/services/goal/goalService';

import { ClearGoalButton } from './ClearGoalButton';
import { GoalStartCard } from './GoalStartCard';
import type { GoalFormData } from './queries';
import { TargetGuidance } from './TargetGuidance';

/** Keeps the BMI of the typed target visible above the keyboard. */
const GUIDANCE_HEIGHT = 90;
const DIRECTION_OPTIONS: SegmentOption<SettledDirection>[] = [
  { value: 'lose', label: 'Lose' },
  { value: 'gain', label: 'Gain' },
];

interface GoalFormValues extends Pick<GoalInput, 'start'> {
  target: WeightInput;
  /** Null until the user chooses one. */
  direction: SettledDirection | null;
}

interface GoalFormProps {
  header: ReactElement;
  member: Member;
  data: GoalFormData;
}

export function GoalForm({ header, member, data }: GoalFormProps): ReactElement {
  const { goal, latestReading, now } = data;
  const { goals } = useServices();
  const massUnit = useSetting('massUnit');
  const showToast = useToast();
  // A target that a sync brings later must not replace the text in the field.
  const [initialTargetKg] = useState(member.targetWeightKg);
  const [isFinished, setIsFinished] = useState(false);

  function parseTarget(input: WeightInput): ParsedInput {
    return parseTargetInput(input, initialTargetKg, massUnit);
  }

  function getDirection({ target, direction }: GoalFormValues): SettledDirection | null {
    return direction ?? preselectDirection(goal, latestReading, parseTarget(target).value, now);
  }

  const saveGoal = useAction(async (values: GoalFormValues) => {
    const targetWeightKg = parseTarget(values.target).value;
    const direction = getDirection(values);
    if (targetWeightKg === null || direction === null) return;
    await goals.saveGoal(member.id, { targetWeightKg, direction, start: values.start });
    showToast('Goal saved');
    setIsFinished(true);
  }, 'Couldn’t save the goal. Try again.');

  const defaultValues: GoalFormValues = {
    target: formatWeightInput(initialTargetKg, massUnit),
    direction: null,
    start: null,
  };
  const form = useForm({ defaultValues, onSubmit: ({ value }) => saveGoal.run(value) });
  const { hasChanges, submitForm } = useFormStatus(form);
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const direction = getDirection(values);

  return (
    <Screen
      header={header}
      footer={<Button label="Save goal" isBusy={saveGoal.isPending} onPress={submitForm} />}
      keyboardClearance={GUIDANCE_HEIGHT}
    >
      <RestoreNotice />
      <Card isLeading gap={12}>
        <form.Field
          name="target"
          validators={{ onChange: ({ value }) => parseTarget(value).error }}
        >
          {(field) => <WeightField label="Target weight" {...getFieldProps(field)} />}
        </form.Field>
        <TargetGuidance member={member} targetWeightKg={parseTarget(values.target).value} />
        <Field
          label="Direction"
          error={wasSubmitted && !direction ? 'Choose Lose or Gain' : undefined}
        >
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={(value) => form.setFieldValue('direction', value)}
          />
        </Field>
      </Card>
      <GoalStartCard
        member={member}
        value={values.start ?? getKeptStart(goal, direction) ?? 'now'}
        startReading={goal && values.start === null ? goal.startReading : null}
        onChange={(start) => form.setFieldValue('start', start)}
      />
      {goal && <ClearGoalButton member={member} onCleared={() => setIsFinished(true)} />}
      <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
