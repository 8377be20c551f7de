import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import type { Member } from '@/domain/members/member';
import { formatDay } from '@/domain/time/dateFormat';
import { getPickerDay, getPickerEndOfDay } from '@/domain/time/pickerDate';
import { useToday } from '@/hooks/useToday';
import type { GoalStart } from '@/services/goal/goalService';

interface GoalStartCardProps {
  member: Member;
  value: GoalStart;
  onChange(start: GoalStart): void;
}

export function GoalStartCard({ member, value, onChange }: GoalStartCardProps): ReactElement {
  const endOfToday = getPickerEndOfDay(useToday());
  const startDate = value === 'now' ? null : new Date(value);
  return (
    <Card gap={12}>
      <DateTimeField
        label="Start date"
        mode="date"
        text={startDate ? formatDay(getPickerDay(startDate), 'monthDayYear') : 'Next weigh-in'}
        hint={
          startDate
            ? 'Progress counts from your first weigh-in since then.'
            : 'An earlier date counts the readings you have.'
        }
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
