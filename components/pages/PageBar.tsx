import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { isPageInRange } from '@/core/outline/validateOutline';
import { useLayout } from '@/hooks/useLayout';
import { useShowToast } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { parseTypedInteger } from '@/utils/parseTypedInteger';

import { AppText } from '../display/AppText';
import { TextField } from '../fields/TextField';

interface PageIndicatorProps {
  pageNumber: number;
  pageCount: number;
  onJump: (pageNumber: number) => void;
}

interface PageBarProps extends PageIndicatorProps {
  /** More controls, after the page indicator. */
  children?: ReactNode;
}

/** The controls under the pages. In a short window it is a column, and belongs beside them. */
export function PageBar({ children, ...indicatorProps }: PageBarProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[isShort ? styles.column : styles.row, colorStyle]}>
      <PageIndicator {...indicatorProps} isStacked={isShort || Boolean(children)} />
      {children}
    </View>
  );
}

/** "Page 56 of 412", whose number is the jump field. */
function PageIndicator({
  pageNumber,
  pageCount,
  onJump,
  isStacked,
}: PageIndicatorProps & { isStacked: boolean }): ReactElement {
  const showToast = useShowToast();
  const [typedText, setTypedText] = useState<string | null>(null);
  const labelProps = {
    variant: isStacked ? 'caption' : 'label',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.3,
  } as const;

  function handleSubmit(): void {
    if (typedText === null) return;
    const typedPage = parseTypedInteger(typedText);
    setTypedText(null);
    if (typedPage !== null && isPageInRange(typedPage, pageCount)) onJump(typedPage);
    else showToast({ message: `Enter a page from 1 to ${pageCount}`, isWarning: true });
  }

  return (
    <View style={isStacked ? styles.stackedIndicator : styles.inlineIndicator}>
      {!isStacked && <AppText {...labelProps}>Page</AppText>}
      <TextField
        label="Go to page"
        value={typedText ?? String(pageNumber)}
        onChangeText={setTypedText}
        onSubmitEditing={handleSubmit}
        onBlur={() => setTypedText(null)}
        keyboardType="number-pad"
        returnKeyType="go"
        maxLength={6}
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        style={styles.input}
      />
      <AppText {...labelProps}>of {pageCount}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderTopWidth: 1 },
  column: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  stackedIndicator: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.sm },
  inlineIndicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  input: {
    ...TYPOGRAPHY.bodyStrong,
    width: 60,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
  },
});
