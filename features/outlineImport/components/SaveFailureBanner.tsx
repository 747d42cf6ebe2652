import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/Banner';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';

interface SaveFailureBannerProps {
  storeName: 'review' | 'listText';
  message: string;
}

export function SaveFailureBanner({
  storeName,
  message,
}: SaveFailureBannerProps): ReactElement | null {
  const store = useStores()[storeName];
  const hasSaveFailed = useStore(store, (state) => state.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="error"
        message={`${message} Free up some storage.`}
        action={{ label: 'Retry', onPress: () => store.getState().flushChanges() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
