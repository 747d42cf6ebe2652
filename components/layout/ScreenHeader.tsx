import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

import { HeaderButton } from '../controls/HeaderButton';
import { AppText } from '../display/AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Absent on the root screen, whose title is set larger. */
  onBack?: () => void;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  /** A second row, such as a search field. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <LinearGradient
      colors={BRAND.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, isShort && styles.shortCard]}
    >
      <View style={styles.row}>
        {onBack && <HeaderButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.rootTitles]}>
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'display'}
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="onBrand"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: 10,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
  },
  shortCard: { paddingVertical: 6, paddingHorizontal: 6, gap: 6, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, paddingLeft: 2 },
  rootTitles: { paddingLeft: SPACING.sm },
});
