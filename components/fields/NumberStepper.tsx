import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TARGET_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { parseTypedInteger } from '@/utils/parseTypedInteger';

import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TypedInput {
  text: string;
  value: number | null;
  /** Deleting "56" passes through "5", so text that is no number restores this value. */
  valueBeforeTyping: number | null;
}

export interface NumberStepperProps {
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  value: number | null;
  /** The buttons stop at the bounds. A typed value outside them is reported unchanged. */
  min: number;
  max: number;
  onChange: (value: number) => void;
  onBlur?: () => void;
}

export function NumberStepper({
  label,
  decrementLabel,
  incrementLabel,
  value,
  min,
  max,
  onChange,
  onBlur,
}: NumberStepperProps): ReactElement {
  const { colors } = useTheme();
  // Typed text, such as "" or "-", is displayed until `value` changes by other means.
  const [typed, setTyped] = useState<TypedInput | null>(null);
  const buttonStyle = [styles.button, { backgroundColor: colors.card, borderColor: colors.border }];

  function handleChangeText(text: string): void {
    const valueBeforeTyping = typed?.value === value ? typed.valueBeforeTyping : value;
    const typedValue = parseTypedInteger(text) ?? valueBeforeTyping;
    setTyped({ text, value: typedValue ?? value, valueBeforeTyping });
    if (typedValue !== null) onChange(typedValue);
  }

  function handleStep(step: number): void {
    setTyped(null);
    onChange(Math.min(Math.max((value ?? 0) + step, min), max));
  }

  function handleBlur(): void {
    setTyped(null);
    onBlur?.();
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        color="text"
        label={decrementLabel}
        disabled={value === null || value <= min}
        onPress={() => handleStep(-1)}
        style={buttonStyle}
      />
      <TextField
        label={label}
        value={typed?.value === value ? typed.text : String(value ?? '')}
        placeholder="–"
        hasError={value !== null && (value < min || value > max)}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
        returnKeyType="done"
        maxLength={7}
        selectTextOnFocus
        style={styles.input}
      />
      <IconButton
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
  input: {
    ...TYPOGRAPHY.bodyBold,
    flex: 1,
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
});
