import { useForm } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FieldMessage } from '@/components/ui/Field';
import { getFieldError } from '@/components/ui/formFields';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { AppIcon } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import {
  type Alarm,
  ALARM_CONTENT,
  alarmScheduleSchema,
  DEFAULT_ALARM_SCHEDULE,
} from '@/domain/alarms/alarm';
import { formatAlarmTime } from '@/domain/alarms/alarmFormat';
import { useFormStatus } from '@/hooks/useFormStatus';
import { useServices } from '@/hooks/useServices';

import { AlarmTimeCard } from './AlarmTimeCard';
import { useSaveAlarm } from './useSaveAlarm';
import { WeekdayPicker } from './WeekdayPicker';

interface AlarmFormProps {
  /** Null for a new alarm. */
  initialAlarm: Alarm | null;
  onBack(): void;
}

/** Saving switches the alarm on. */
export function AlarmForm({ initialAlarm, onBack }: AlarmFormProps): ReactElement {
  const { alarms } = useServices();
  // Keeps showing a deleted alarm while the screen closes.
  const [alarm] = useState(initialAlarm);
  const [isFinished, setIsFinished] = useState(false);
  const saveAlarm = useSaveAlarm(() => setIsFinished(true));
  const { time, weekdays } = alarm ?? DEFAULT_ALARM_SCHEDULE;
  const form = useForm({
    defaultValues: { time, weekdays },
    validators: { onChange: alarmScheduleSchema },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => saveAlarm.run({ ...value, id: alarm?.id, enabled: true }),
  });
  const { hasChanges, submitForm } = useFormStatus(form);

  return (
    <Screen
      header={
        <ScreenHeader title={alarm ? 'Edit alarm' : 'New alarm'} onBack={onBack}>
          {alarm && (
            <DeleteButton
              itemName="Alarm"
              message={`It won’t remind you at ${formatAlarmTime(alarm.time)} any more.`}
              deleteItem={() => alarms.deleteAlarm(alarm.id)}
              onDeleted={() => setIsFinished(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <Button
          label="Save alarm"
          isBusy={saveAlarm.isPending || isFinished}
          onPress={submitForm}
        />
      }
    >
      <form.Field name="time">
        {(field) => <AlarmTimeCard value={field.state.value} onChange={field.handleChange} />}
      </form.Field>

      <SectionHeader title="Repeat" />
      <form.Field name="weekdays">
        {(field) => (
          <Card gap={10}>
            <WeekdayPicker value={field.state.value} onChange={field.handleChange} />
            <FieldMessage error={getFieldError(field)} />
          </Card>
        )}
      </form.Field>

      <SectionHeader title="What you’ll see" />
      <ListCard>
        <ListRow
          leading={<AppIcon size={38} />}
          title={ALARM_CONTENT.title}
          subtitle={ALARM_CONTENT.body}
        />
      </ListCard>
      <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
