import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Goal } from '@/domain/goal/goal';
import { describeRemainder } from '@/domain/goal/goalText';
import { isMinor, type Member } from '@/domain/members/member';
import { formatNumber } from '@/domain/units/quantity';
import { toDisplayValue } from '@/domain/units/units';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { FONTS } from '@/theme/typography';

import { useGoal } from './queries';

/** The footer of the weight tile. It has the same height in every state and opens Goal. */
export function GoalProgress({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { data } = useGoal(member);
  // The start weight may not have arrived yet.
  const goal = useIsRestorePending() ? null : data;

  // A child is not invited to set a goal. An adult can still enter one in Member edit.
  if (member.targetWeightKg === null && isMinor(member, today)) {
    return (
      <Row gap={6} style={styles.remark}>
        <Icon name="leaf-outline" size={16} color="foregroundTertiary" />
        <Text variant="caption" color="foregroundTertiary">
          Still growing
        </Text>
      </Row>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens the goal"
      onPress={() => navigation.navigate(member.targetWeightKg === null ? 'GoalEdit' : 'Goal')}
    >
      {member.targetWeightKg === null ? (
        <Row gap={6}>
          <Icon name="flag-outline" size={16} />
          <Text variant="labelStrong" color="accent">
            Set a goal
          </Text>
          <Icon name="chevron-forward" size={14} />
        </Row>
      ) : (
        <Column gap={6} style={styles.progress}>
          <ProgressBar percent={goal?.progressPercent ?? 0} />
          {goal ? (
            <ProgressCaption goal={goal} />
          ) : (
            <Text variant="caption" color="foregroundTertiary">
              Goal
            </Text>
          )}
        </Column>
      )}
    </Touchable>
  );
}

function ProgressCaption({ goal }: { goal: Goal }): ReactElement {
  const massUnit = useSetting('massUnit');
  const columnGap = useHasLargeText() ? 20 : 6;
  const targetValue = toDisplayValue('weightKg', goal.targetWeightKg, massUnit);
  // A target in stones and pounds does not fit beside the percentage.
  const destination = massUnit === 'st' ? 'go' : formatNumber(targetValue, 1);
  return (
    <Row justify="space-between" wraps style={{ columnGap }}>
      <Text variant="caption" color="foregroundTertiary">
        <Text variant="caption" style={styles.percent}>
          {goal.progressPercent}%
        </Text>
        {goal.startReading !== null && ' of goal'}
      </Text>
      <Text variant="caption" color="foregroundTertiary">
        {describeRemainder(goal, destination, massUnit)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  remark: { minHeight: MIN_TOUCH_SIZE },
  progress: { paddingVertical: 6 },
  percent: { fontFamily: FONTS.bold },
});
