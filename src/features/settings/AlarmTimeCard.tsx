import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { PickerDialog } from '@/components/DateTimeField';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { QuantityText } from '@/components/metrics/QuantityText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { setAlarmTime } from '@/domain/alarm';
import { formatAlarmTime, getAlarmTimeQuantity } from '@/domain/alarmFormat';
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
