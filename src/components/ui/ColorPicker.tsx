import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme/layout';
import type { ColorToken } from '@/theme/theme';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorPickerProps<Name> {
  label: string;
  /** The color names, which are also the spoken labels. */
  names: readonly Name[];
  value: Name;
  getColor(name: Name): string;
  checkColor: ColorToken;
  columnCount: number;
  onChange(name: Name): void;
}

export function ColorPicker<Name extends string>({
  label,
  names,
  value,
  getColor,
  checkColor,
  columnCount,
  onChange,
}: ColorPickerProps<Name>): ReactElement {
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <Row role="radiogroup" aria-label={label} wraps style={styles.grid}>
      {names.map((name) => (
        <Touchable
          key={name}
          role="radio"
          feedback="scale"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={{ width }}
        >
          <Column style={[styles.ring, name === value && { borderColor: getColor(name) }]}>
            <Column
              align="center"
              justify="center"
              style={[styles.swatch, { backgroundColor: getColor(name) }]}
            >
              {name === value && <Icon name="checkmark" color={checkColor} />}
            </Column>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -8, rowGap: 4 },
  ring: {
    alignSelf: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: { width: 38, height: 38, borderRadius: RADIUS.pill },
});
