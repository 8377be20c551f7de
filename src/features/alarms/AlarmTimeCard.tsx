import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Card } from '@/components/ui/Card';
import { PickerDialog } from '@/components/ui/DateTimeField';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { setAlarmTime } from '@/domain/alarms/alarm';
import { formatAlarmTime, getAlarmTimeQuantity } from '@/domain/alarms/alarmFormat';
import { usePlatform } from '@/hooks/usePlatform';

interface AlarmTimeCardProps {
  /** `HH:mm`. */
  value: string;
  onChange(time: string): void;
}

/** The alarm's time in large digits, which open the phone's time picker. */
export function AlarmTimeCard({ value, onChange }: AlarmTimeCardProps): ReactElement {
  const { clock } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card isLeading>
      <Touchable
        aria-label={`Time: ${formatAlarmTime(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <QuantityText quantity={getAlarmTimeQuantity(value)} variant="numberHero" />
        <Row gap={6}>
          <Icon name="time-outline" size={18} />
          <Text variant="labelStrong" color="accent">
            Change time
          </Text>
        </Row>
      </Touchable>
      {isPickerOpen && (
        <PickerDialog
          title="Time"
          mode="time"
          value={setAlarmTime(clock.getTime(), value)}
          onChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', paddingVertical: 12 } });
