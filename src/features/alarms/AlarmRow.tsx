import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Row } from '@/components/ui/Flex';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Alarm } from '@/domain/alarms/alarm';
import { formatAlarmTime, formatWeekdays, getAlarmTimeQuantity } from '@/domain/alarms/alarmFormat';

import { useSaveAlarm } from './useSaveAlarm';

interface AlarmRowProps {
  alarm: Alarm;
  hasPermission: boolean;
  onEdit(): void;
}

export function AlarmRow({ alarm, hasPermission, onEdit }: AlarmRowProps): ReactElement {
  const saveAlarm = useSaveAlarm();
  const isOn = alarm.enabled && hasPermission;
  const isPaused = alarm.enabled && !hasPermission;
  const weekdayText = formatWeekdays(alarm.weekdays);
  const description = `${formatAlarmTime(alarm.time)}, ${weekdayText}`;
  return (
    <Row gap={12}>
      <Touchable aria-label={`Edit alarm: ${description}`} onPress={onEdit} style={styles.summary}>
        <QuantityText
          quantity={getAlarmTimeQuantity(alarm.time)}
          variant="numberMedium"
          color={isOn ? 'foreground' : 'foregroundTertiary'}
        />
        <Text variant="caption" color="foregroundTertiary">
          {isPaused ? `${weekdayText} · Paused` : weekdayText}
        </Text>
      </Touchable>
      <Switch
        label={`Alarm: ${description}`}
        isOn={isOn}
        onChange={(enabled) => saveAlarm.run({ ...alarm, enabled })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingVertical: 12 } });
