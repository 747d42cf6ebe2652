import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorStore } from '@/hooks/useEditorStore';
import { useHasUnfinishedReview } from '@/hooks/useHasUnfinishedReview';

/** Hidden while the user edits, searches or selects, when the list needs the space. */
export function UnfinishedReviewBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const hasUnfinishedReview = useHasUnfinishedReview();
  const isBusy = useEditorStore(
    (state) =>
      state.detailMode !== 'closed' || state.searchQuery !== null || state.checkedIds !== null,
  );
  if (!hasUnfinishedReview || isBusy) return null;
  return (
    <View style={styles.banner}>
      <Banner
        tone="primary"
        message="You have an unfinished review"
        action={{ label: 'Resume', onPress: () => navigation.navigate('Review') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
});
