import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { isPageInRange } from '@/core/outline/validateOutline';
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

/** The "Page 56 of 412" pill, whose number is the jump field. It floats over its parent. */
export function PageIndicator({ pageNumber, pageCount, onJump }: PageIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleSubmit(): void {
    if (typedText === null) return;
    const typedPage = parseTypedInteger(typedText);
    setTypedText(null);
    if (typedPage !== null && isPageInRange(typedPage, pageCount)) onJump(typedPage);
    else showToast({ message: `Enter a page from 1 to ${pageCount}`, isWarning: true });
  }

  return (
    <View style={[styles.pill, { backgroundColor: colors.pill }]}>
      <AppText variant="labelStrong" color="onBrand" maxFontSizeMultiplier={1.5}>
        Page
      </AppText>
      <TextField
        label="Go to page"
        value={typedText ?? String(pageNumber)}
        onChangeText={setTypedText}
        onSubmitEditing={handleSubmit}
        onBlur={() => setTypedText(null)}
        keyboardType="number-pad"
        returnKeyType="go"
        maxLength={6}
        selectTextOnFocus
        style={[styles.input, { color: colors.onBrand, borderColor: colors.pill }]}
      />
      <AppText variant="labelStrong" color="onBrand" maxFontSizeMultiplier={1.5}>
        of {pageCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  // The border has the pill's colour: the field looks inset and keeps a full-size touch target.
  input: {
    ...TYPOGRAPHY.labelStrong,
    width: 64,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 5,
    backgroundColor: BRAND.translucentWhite,
    textAlign: 'center',
  },
});
