import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TrendRange } from '@/domain/trend/trendPeriod';

import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

const RANGE_OPTIONS: SegmentOption<TrendRange>[] = [
  { value: 7, label: '7D', accessibleLabel: '7 days' },
  { value: 30, label: '30D', accessibleLabel: '30 days' },
  { value: 90, label: '90D', accessibleLabel: '90 days' },
  { value: 365, label: '1Y', accessibleLabel: '1 year' },
  { value: 'all', label: 'All' },
];

interface RangePickerProps {
  value: TrendRange;
  onChange(range: TrendRange): void;
  width?: number;
  style?: StyleProp<ViewStyle>;
}

export function RangePicker(props: RangePickerProps): ReactElement {
  return <SegmentedControl label="Range" options={RANGE_OPTIONS} {...props} />;
}
