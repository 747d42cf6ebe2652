import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { SPACING } from '@/constants/theme';
import { areListedPagesUnconfirmed } from '@/core/pageMapping/findReviewFlags';
import type { MappedEntry } from '@/core/pageMapping/types';
import { useLayout } from '@/hooks/useLayout';

interface UnconfirmedPagesBannerProps {
  /** The pages before any anchor, so that the page stepper does not move while it is in use. */
  guesses: readonly MappedEntry[];
}

export function UnconfirmedPagesBanner({
  guesses,
}: UnconfirmedPagesBannerProps): ReactElement | null {
  const { isKeyboardOpen } = useLayout();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || isKeyboardOpen || !areListedPagesUnconfirmed(guesses)) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        message="These pages couldn’t be confirmed in the PDF. Check a few."
        action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
