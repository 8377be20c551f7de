import { useNavigation } from '@react-navigation/native';
import { useForm, useStore } from '@tanstack/react-form';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Footnote } from '@/components/ui/Footnote';
import { getTextFieldProps } from '@/components/ui/formFields';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { NumberField } from '@/components/ui/TextField';
import { parseCalibrationForm } from '@/domain/composition/calibrationForm';
import { FORMULA_LABELS } from '@/domain/composition/formula';
import type { Member } from '@/domain/members/member';
import { formatDay } from '@/domain/time/dateFormat';
import { formatIsoDate, parseIsoDate } from '@/domain/time/localTime';
import { formatNumberInput } from '@/domain/units/numberInput';
import { RestoreNotice } from '@/features/backup';
import { HiddenNumbersGuard } from '@/features/members';
import { useFormStatus } from '@/hooks/useFormStatus';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useToday } from '@/hooks/useToday';

import { EstimateEditGuard } from './EstimateEditGuard';
import { OffsetCard } from './OffsetCard';
import { useCalibrationReading } from './queries';
import { useSaveEstimateFields } from './useSaveEstimateFields';

export const CALIBRATION_TITLE = 'Match a DXA scan';

export function CalibrationForm({ member }: { member: Member }): ReactElement {
  const { goBack } = useNavigation();
  const today = useToday();
  const isHidden = useNumberVisibility().areNumbersHidden(member);
  const save = useSaveEstimateFields(member.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const [defaultValues] = useState({
    date: member.calibration?.date ?? formatIsoDate(today),
    fatPct: formatNumberInput(member.calibration?.fatPct ?? null),
  });
  const form = useForm({ defaultValues });
  const { hasChanges, submitForm } = useFormStatus(form);
  const values = useStore(form.store, (state) => state.values);

  // The rules depend on a query, so they run at each render and not as a validator of the form.
  const readingQuery = useCalibrationReading(member.id, values.date);
  const savedMeasurement = values.date === member.calibration?.date ? member.calibration : null;
  const measurement = readingQuery.data ?? savedMeasurement;
  const { calibration, errors } = parseCalibrationForm(values, {
    profile: member,
    measurement,
    today,
  });

  function saveCalibration(): void {
    submitForm();
    if (calibration) save.run({ calibration }, 'Scan saved');
  }

  function removeCalibration(): void {
    setIsRemoving(false);
    save.run({ calibration: null }, 'Scan removed');
  }

  return (
    <Screen
      header={<ScreenHeader title={CALIBRATION_TITLE} onBack={goBack} />}
      footer={
        !isHidden && <Button label="Save scan" isBusy={save.isPending} onPress={saveCalibration} />
      }
    >
      <RestoreNotice />
      <HiddenNumbersGuard member={member}>
        <Card isLeading gap={14}>
          <Text variant="callout" color="foregroundSecondary">
            Enter the result of a DXA scan or a similar lab test. Barefoot compares it with{' '}
            {member.name}’s nearest weigh-in and moves the estimates by the difference.
          </Text>
          <form.Field name="fatPct">
            {(field) => (
              <NumberField
                label="Body fat in the scan"
                unit="%"
                {...getTextFieldProps(field)}
                error={field.state.meta.isBlurred ? errors.fatPct : undefined}
              />
            )}
          </form.Field>
          <DateTimeField
            label="Date of the scan"
            mode="date"
            text={formatDay(parseIsoDate(values.date), 'monthDayYear')}
            value={parseISO(values.date)}
            maximumDate={endOfDay(parseISO(formatIsoDate(today)))}
            error={readingQuery.isSuccess ? errors.date : undefined}
            onChange={(date) => form.setFieldValue('date', lightFormat(date, 'yyyy-MM-dd'))}
          />
        </Card>
        <QueryView query={readingQuery} skeletonHeights={[128]}>
          {(reading) =>
            reading &&
            !errors.date && (
              <OffsetCard
                member={member}
                reading={reading}
                scanDate={values.date}
                calibration={calibration}
              />
            )
          }
        </QueryView>
        <Footnote>
          A scan corrects the level. The estimates still can’t tell if a change in weight was fat or
          muscle.
        </Footnote>
        {member.calibration && !save.isSaved && (
          <Button
            label="Remove scan"
            icon="trash-outline"
            variant="destructive"
            onPress={() => setIsRemoving(true)}
          />
        )}
      </HiddenNumbersGuard>
      {isRemoving && (
        <ConfirmDialog
          title="Remove this scan?"
          message={`New readings will use the ${FORMULA_LABELS[member.formula]} formula without a correction.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeCalibration}
          onCancel={() => setIsRemoving(false)}
        />
      )}
      <EstimateEditGuard memberId={member.id} hasChanges={hasChanges} isSaved={save.isSaved} />
    </Screen>
  );
}
