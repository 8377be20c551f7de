import { StyleSheet } from 'react-native';

/** The columns that the metric table's header and rows share. */
export const metricColumns = StyleSheet.create({
  baseline: { minWidth: 58, alignItems: 'flex-end' },
  value: { minWidth: 92, alignItems: 'flex-end' },
  delta: { minWidth: 48, paddingLeft: 4, alignItems: 'flex-end' },
});

/** Reserved after each value, so that the digits align whatever the unit. */
export const UNIT_WIDTH = 24;
