import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useModalAutoFocus } from '@/hooks/useModalAutoFocus';
import { useTheme } from '@/hooks/useTheme';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessibility label. */
  label: string;
  hasError?: boolean;
}

export function TextField({
  ref,
  label,
  hasError = false,
  autoFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const focusesOnMount = useModalAutoFocus(inputRef, autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      autoFocus={focusesOnMount}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={1.5}
      // In landscape, Android would otherwise cover the screen with its own editor.
      disableFullscreenUI
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.card,
          borderColor: hasError ? colors.error : validBorderColor,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.bodyLarge,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
