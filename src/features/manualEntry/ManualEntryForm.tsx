import { useForm } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { getFieldProps, getTextFieldProps } from '@/components/ui/formFields';
import { Grid } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { NumberField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { Member } from '@/domain/members/member';
import { COMPOSITION_KEYS, METRICS } from '@/domain/metrics/metrics';
import {
  getManualEntryValues,
  type ManualEntryResult,
  type ManualEntryValues,
  parseManualEntry,
} from '@/domain/readings/manualEntry';
import type { Reading } from '@/domain/readings/reading';
import { getDisplayUnit } from '@/domain/units/units';
import { HiddenNumbersGuard } from '@/features/members';
import { NoteField } from '@/features/notes';
import { useFormStatus, useInvalidFormToast } from '@/hooks/useFormStatus';
import { useScaledWidth } from '@/hooks/useIsCompact';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { usePlatform } from '@/hooks/usePlatform';
import { useSetting } from '@/hooks/useServices';
import { getLocalInstant } from '@/platform/clock';

import { InstantFields } from './InstantFields';
import { useFocusOrder } from './useFocusOrder';
import { useSaveReading } from './useSaveReading';
import { WeightEntry } from './WeightEntry';

const MIN_TWO_COLUMN_WIDTH = 300;

interface ManualEntryFormProps {
  header: ReactElement;
  member: Member;
  /** The reading being edited; null for a new one. */
  reading: Reading | null;
}

export function ManualEntryForm({ header, member, reading }: ManualEntryFormProps): ReactElement {
  const { birthDate } = member;
  const { clock } = usePlatform();
  const massUnit = useSetting('massUnit');
  const { areNumbersHidden } = useNumberVisibility();
  // The form edits the reading as it was when the screen opened, whatever sync changes meanwhile.
  const [original] = useState(reading);
  const columnCount = useScaledWidth() < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const { focusInput, getInputProps } = useFocusOrder(COMPOSITION_KEYS.length);
  const { saveReading, isSaving, isSaved } = useSaveReading(member, original);

  const parseValues = (values: ManualEntryValues): ManualEntryResult =>
    parseManualEntry(values, { massUnit, birthDate, original, now: getLocalInstant(clock) });
  const [defaultValues] = useState(() =>
    getManualEntryValues({ massUnit, birthDate, original, now: getLocalInstant(clock) }),
  );
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: ({ value }) => ({ fields: parseValues(value).errors }) },
    onSubmitInvalid: useInvalidFormToast(),
    onSubmit({ value }) {
      const { measurement } = parseValues(value);
      if (measurement) saveReading(measurement, value.note);
    },
  });
  const { hasChanges, submitForm } = useFormStatus(form);

  /** The time's error also depends on the clock and the member, which change without an edit. */
  function revalidateAndSubmit(): void {
    void form.validate('change');
    submitForm();
  }

  const unsavedChangesGuard = <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isSaved} />;
  if (original && areNumbersHidden(member)) {
    return (
      <Screen header={header}>
        <HiddenNumbersGuard member={member} />
        {unsavedChangesGuard}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button label="Save reading" isBusy={isSaving || isSaved} onPress={revalidateAndSubmit} />
      }
    >
      <Card isLeading gap={14}>
        <form.Subscribe selector={(state) => state.values.instant}>
          {(instant) => (
            <form.Field name="weight">
              {(field) => (
                <WeightEntry
                  member={member}
                  original={original}
                  instant={instant}
                  onNext={() => focusInput(0)}
                  {...getFieldProps(field)}
                />
              )}
            </form.Field>
          )}
        </form.Subscribe>
        <form.Field name="instant">
          {(field) => (
            <InstantFields
              birthDate={birthDate}
              columnCount={columnCount}
              {...getFieldProps(field)}
            />
          )}
        </form.Field>
        <form.Field name="note">
          {(field) => (
            <NoteField
              icon="create-outline"
              placeholder="Add a note"
              {...getTextFieldProps(field)}
            />
          )}
        </form.Field>
      </Card>
      <SectionHeader title="Body composition" detail="Optional" />
      <Card>
        <Grid columnCount={columnCount} gap={12}>
          {COMPOSITION_KEYS.map((key, index) => (
            <form.Field key={key} name={key}>
              {(field) => (
                <NumberField
                  label={METRICS[key].label}
                  unit={getDisplayUnit(key, massUnit) || 'level'}
                  {...getTextFieldProps(field)}
                  {...getInputProps(index)}
                />
              )}
            </form.Field>
          ))}
        </Grid>
      </Card>
      {unsavedChangesGuard}
    </Screen>
  );
}
