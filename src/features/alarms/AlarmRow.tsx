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

export function AlarmRow({ alarm, onEdit }: { alarm: Alarm; onEdit(): void }): ReactElement {
  const saveAlarm = useSaveAlarm();
  const weekdayText = formatWeekdays(alarm.weekdays);
  const description = `${formatAlarmTime(alarm.time)}, ${weekdayText}`;
  return (
    <Row gap={12}>
      <Touchable aria-label={`Edit alarm: ${description}`} onPress={onEdit} style={styles.summary}>
        <QuantityText
          quantity={getAlarmTimeQuantity(alarm.time)}
          variant="numberMedium"
          color={alarm.enabled ? 'foreground' : 'foregroundTertiary'}
        />
        <Text variant="caption" color="foregroundTertiary">
          {weekdayText}
        </Text>
      </Touchable>
      <Switch
        label={`Alarm: ${description}`}
        isOn={alarm.enabled}
        onChange={(enabled) => saveAlarm.run({ ...alarm, enabled })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingVertical: 12 } });
