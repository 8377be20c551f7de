import { StyleSheet } from 'react-native';

/** Reserved after each value, so that the digits align whatever the unit. */
export const UNIT_WIDTH = 24;

/** The columns that the metric table's header and rows share. */
export const metricColumns = StyleSheet.create({
  baseline: { minWidth: 58, alignItems: 'flex-end' },
  value: { minWidth: 96, alignItems: 'flex-end' },
  /** Aligns a text with the digits of the value column. */
  valueText: { paddingRight: UNIT_WIDTH + 3 },
  delta: { minWidth: 48, paddingLeft: 4, alignItems: 'flex-end' },
});
