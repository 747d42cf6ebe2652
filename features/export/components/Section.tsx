import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';

interface SectionProps {
  heading: string;
  children: ReactNode;
}

export function Section({ heading, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="labelStrong"
        color="textSecondary"
        numberOfLines={1}
        style={styles.heading}
      >
        {heading}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingTop: SPACING.xs },
  heading: { paddingHorizontal: SPACING.xs },
});
