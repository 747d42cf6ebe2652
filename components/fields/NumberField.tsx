import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { MIN_TARGET_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { parseTypedInteger } from '@/utils/parseTypedInteger';

import { TextField } from './TextField';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TypedInput {
  text: string;
  value: number | null;
  /** Deleting "56" passes through "5", so text that is no number restores this value. */
  valueBeforeTyping: number | null;
}

export interface NumberFieldProps {
  label: string;
  value: number | null;
  /** A typed value outside the bounds is marked, and reported unchanged. */
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** The typed digits were deleted again, and `value` was null before them. */
  onClear?: () => void;
  onBlur?: () => void;
  style?: StyleProp<TextStyle>;
}

export function NumberField({
  label,
  value,
  min,
  max,
  onChange,
  onClear,
  onBlur,
  style,
}: NumberFieldProps): ReactElement {
  // Typed text, such as "" or "-", is displayed until `value` changes by other means.
  const [typed, setTyped] = useState<TypedInput | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (typed?.value !== value) setTyped(null);
  }

  function handleChangeText(text: string): void {
    const valueBeforeTyping = typed === null ? value : typed.valueBeforeTyping;
    const typedValue = parseTypedInteger(text) ?? valueBeforeTyping;
    setTyped({ text, value: typedValue, valueBeforeTyping });
    if (typedValue === null) onClear?.();
    else onChange(typedValue);
  }

  function handleBlur(): void {
    setTyped(null);
    onBlur?.();
  }

  return (
    <TextField
      label={label}
      value={typed?.text ?? String(value ?? '')}
      placeholder="–"
      hasError={value !== null && (value < min || value > max)}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      returnKeyType="done"
      maxLength={7}
      selectTextOnFocus
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.bodyBold,
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
});
