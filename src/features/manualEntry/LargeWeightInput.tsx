import { type ReactElement, useRef } from 'react';

import { Row } from '@/components/ui/Flex';
import type { ValueFieldProps } from '@/components/ui/formFields';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputHandle, type TextInputProps } from '@/components/ui/TextInput';
import type { WeightInput } from '@/domain/metrics/metricInput';
import { formatNumber } from '@/domain/units/quantity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useServices';
import { createStylesHook, useTheme } from '@/theme/theme';

interface LargeWeightInputProps extends ValueFieldProps<WeightInput> {
  autoFocus: boolean;
  onNext(): void;
}

export function LargeWeightInput({
  value,
  error,
  autoFocus,
  onChange,
  onBlur,
  onNext,
}: LargeWeightInputProps): ReactElement {
  const styles = useStyles();
  const massUnit = useSetting('massUnit');
  const stoneVariant = useIsCompact() ? 'numberMedium' : 'numberLarge';
  const poundsRef = useRef<TextInputHandle>(null);

  /** An empty field is reported on save, so that choosing the date first shows no error. */
  function handleBlur(): void {
    if (value.amount !== '' || value.pounds !== '') onBlur();
  }

  const amountProps = {
    unit: massUnit,
    value: value.amount,
    autoFocus,
    onBlur: handleBlur,
    onChangeText: (amount: string) => onChange({ ...value, amount }),
  };

  return (
    <Row align="flex-end" gap={4} style={[styles.underline, error !== undefined && styles.invalid]}>
      {massUnit === 'st' ? (
        <>
          <AmountInput
            aria-label="Weight, stones"
            variant={stoneVariant}
            placeholder={formatNumber(0)}
            style={styles.stones}
            onSubmitEditing={() => poundsRef.current?.focus()}
            {...amountProps}
          />
          <AmountInput
            ref={poundsRef}
            aria-label="Weight, pounds"
            unit="lb"
            variant={stoneVariant}
            value={value.pounds}
            onChangeText={(pounds) => onChange({ ...value, pounds })}
            onBlur={handleBlur}
            onSubmitEditing={onNext}
            style={styles.pounds}
          />
        </>
      ) : (
        <AmountInput
          aria-label="Weight"
          variant="numberXLarge"
          onSubmitEditing={onNext}
          {...amountProps}
        />
      )}
    </Row>
  );
}

function AmountInput({ unit, ...props }: TextInputProps & { unit: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <TextInput
        inputMode="decimal"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={12}
        accessibilityHint={unit}
        placeholder={formatNumber(0, 1)}
        placeholderTextColor={colors.fieldBorder}
        {...props}
      />
      <Text variant="bodyMedium" color="foregroundTertiary" aria-hidden style={styles.unit}>
        {unit}
      </Text>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  underline: { marginTop: -6, borderBottomWidth: 2, borderBottomColor: colors.accent },
  invalid: { borderBottomColor: colors.danger },
  stones: { textAlign: 'right' },
  pounds: { flex: 1.6, textAlign: 'right' },
  unit: { flexShrink: 0, marginBottom: 12 },
}));
