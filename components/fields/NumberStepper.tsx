import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from '../controls/IconButton';
import { NumberField, type NumberFieldProps } from './NumberField';

export interface NumberStepperProps extends Omit<NumberFieldProps, 'style'> {
  decrementLabel: string;
  incrementLabel: string;
}

/** A number field between two buttons, which stop at `min` and `max`. */
export function NumberStepper({
  decrementLabel,
  incrementLabel,
  ...fieldProps
}: NumberStepperProps): ReactElement {
  const { value, min, max, onChange } = fieldProps;
  const { colors } = useTheme();
  const buttonStyle = [styles.button, { backgroundColor: colors.card, borderColor: colors.border }];

  function handleStep(step: number): void {
    onChange(Math.min(Math.max((value ?? 0) + step, min), max));
  }

  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        icon="remove"
        color="text"
        label={decrementLabel}
        disabled={value === null || value <= min}
        onPress={() => handleStep(-1)}
        style={buttonStyle}
      />
      <NumberField {...fieldProps} style={styles.field} />
      <IconButton
        isRepeatable
        icon="add"
        color="text"
        label={incrementLabel}
        disabled={value !== null && value >= max}
        onPress={() => handleStep(1)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { borderWidth: BORDER_WIDTH },
  field: { flex: 1 },
});
