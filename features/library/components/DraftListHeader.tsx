import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { SPACING } from '@/constants/theme';
import { useLibraryStore } from '@/hooks/useStores';
import { formatCount, formatNumber } from '@/utils/formatText';

import { AboutButton } from './AboutButton';
import { CorruptDraftBanners } from './CorruptDraftBanners';
import { UnsavedChangesBanner } from './UnsavedChangesBanner';

interface DraftListHeaderProps {
  matchCount: number;
  onDeleteCorruptDraft: (draftId: string) => void;
}

export function DraftListHeader({
  matchCount,
  onDeleteCorruptDraft,
}: DraftListHeaderProps): ReactElement {
  const draftCount = useLibraryStore((state) => state.drafts.length);
  const total = formatCount(draftCount, 'document');
  return (
    <View style={styles.container}>
      <UnsavedChangesBanner />
      <CorruptDraftBanners onRemove={onDeleteCorruptDraft} />
      <View style={styles.summary}>
        <AppText aria-live="polite" variant="label" color="textSecondary" style={styles.count}>
          {matchCount === draftCount ? total : `${formatNumber(matchCount)} of ${total}`}
        </AppText>
        <AboutButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 10, gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: 6 },
});
