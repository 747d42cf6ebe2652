import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type TextInputProps } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/layout/Card';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { truncateCodePoints } from '@/core/text';

/** A native text input lays out all of its text on every keystroke. */
export const MAX_EDITABLE_LENGTH = 100_000;
const PREVIEW_LENGTH = 2000;

const PLACEHOLDER = `One title per line, with its page:
1 First Chapter 1
1.1 A Section 4

Or use the buttons at the top to paste, or to choose a .txt, .md or .csv file.`;

interface ListTextAreaProps extends Pick<
  TextInputProps,
  'selection' | 'onChangeText' | 'onSelectionChange'
> {
  text: string;
}

export function ListTextArea({ text, ...inputProps }: ListTextAreaProps): ReactElement {
  if (text.length > MAX_EDITABLE_LENGTH) {
    return (
      <Card style={styles.area}>
        <ScrollView contentContainerStyle={styles.preview}>
          <Banner
            tone="primary"
            message="This list is too long to edit here. All of it will be used."
          />
          <AppText style={styles.text}>{truncateCodePoints(text, PREVIEW_LENGTH)}…</AppText>
        </ScrollView>
      </Card>
    );
  }
  return (
    <TextField
      label="Contents list"
      value={text}
      {...inputProps}
      placeholder={PLACEHOLDER}
      multiline
      textAlignVertical="top"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      style={[styles.area, styles.text, styles.input]}
    />
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, borderRadius: RADIUS.card },
  text: { ...TYPOGRAPHY.body, lineHeight: 22 },
  input: { paddingTop: SPACING.md },
  preview: { padding: SPACING.md, gap: SPACING.md },
});
