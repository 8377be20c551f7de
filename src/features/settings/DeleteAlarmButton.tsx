import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/Toast';
import type { Alarm } from '@/domain/alarm';
import { formatAlarmTime } from '@/domain/alarmFormat';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface DeleteAlarmButtonProps {
  alarm: Alarm;
  onDeleted(): void;
}

export function DeleteAlarmButton({ alarm, onDeleted }: DeleteAlarmButtonProps): ReactElement {
  const { alarms } = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAlarm = useAction(async () => {
    await alarms.deleteAlarm(alarm.id);
    setIsConfirming(false);
    showToast('Alarm deleted');
    onDeleted();
  }, 'Couldn’t delete this alarm. Try again.');

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete alarm"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this alarm?"
          message={`It won’t remind you at ${formatAlarmTime(alarm.time)} any more.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deleteAlarm.isPending}
          onConfirm={deleteAlarm.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
