import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { TextField } from './TextField';

interface WrappingFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

/** A field that wraps its text, but whose value has no line breaks. */
export function WrappingField({
  onChangeText,
  style,
  ...fieldProps
}: WrappingFieldProps): ReactElement {
  function handleChangeText(text: string): void {
    const isReturnKey = text.includes('\n') && text.replace('\n', '') === fieldProps.value;
    if (isReturnKey) fieldProps.onSubmitEditing();
    else onChangeText(text.replace(/[\r\n]+/g, ' '));
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      onChangeText={handleChangeText}
      style={[styles.field, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: 108, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
