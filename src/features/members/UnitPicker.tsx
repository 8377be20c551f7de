import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import type { MassUnit } from '@/domain/units/units';

const UNIT_OPTIONS: SegmentOption<MassUnit>[] = [
  { value: 'kg', label: 'kg, cm', accessibleLabel: 'Kilograms' },
  { value: 'lb', label: 'lb, ft', accessibleLabel: 'Pounds' },
  { value: 'st', label: 'st, ft', accessibleLabel: 'Stones' },
];

interface UnitPickerProps {
  value: MassUnit;
  onChange(massUnit: MassUnit): void;
}

/** The mass unit also determines the unit of height. */
export function UnitPicker(props: UnitPickerProps): ReactElement {
  return <SegmentedControl label="Units" options={UNIT_OPTIONS} {...props} />;
}
