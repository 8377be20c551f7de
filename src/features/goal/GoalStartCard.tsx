import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import type { Member } from '@/domain/members/member';
import type { WeighIn } from '@/domain/readings/reading';
import { formatDay, formatShortDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { getPickerDay, getPickerEndOfDay } from '@/domain/time/pickerDate';
import { useToday } from '@/hooks/useToday';
import type { GoalStart } from '@/services/goal/goalService';

interface GoalStartCardProps {
  member: Member;
  value: GoalStart;
  /** The first reading since `value`; null if there is none, or `value` is not saved yet. */
  startReading: WeighIn | null;
  onChange(start: GoalStart): void;
}

export function GoalStartCard({
  member,
  value,
  startReading,
  onChange,
}: GoalStartCardProps): ReactElement {
  const today = useToday();
  const endOfToday = getPickerEndOfDay(today);
  const startDate = value === 'now' ? null : new Date(value);

  function getHint(): string {
    if (!startDate) return 'An earlier date counts the readings you have.';
    if (!startReading) return 'Progress counts from your first weigh-in since then.';
    const readingDate = formatShortDay(getLocalDay(startReading), today);
    return `Progress counts from ${readingDate}, your first weigh-in since then.`;
  }

  return (
    <Card gap={12}>
      <DateTimeField
        label="Start date"
        mode="date"
        text={startDate ? formatDay(getPickerDay(startDate), 'monthDayYear') : 'Next weigh-in'}
        hint={getHint()}
        value={startDate ?? endOfToday}
        minimumDate={parseISO(member.birthDate)}
        maximumDate={endOfToday}
        onChange={(date) => onChange(startOfDay(date).getTime())}
      />
      {startDate && (
        <Button
          label="Start again"
          icon="refresh"
          variant="tinted"
          isSmall
          onPress={() => onChange('now')}
        />
      )}
    </Card>
  );
}
