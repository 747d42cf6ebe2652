import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { SPACING } from '@/constants/theme';
import { useLibraryStore } from '@/hooks/useStores';
import { formatCount, formatNumber } from '@/utils/formatText';

import { AboutButton } from './AboutButton';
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
  const corruptDraftIds = useLibraryStore((state) => state.corruptDraftIds);
  const total = formatCount(draftCount, 'document');
  return (
    <View style={styles.container}>
      <UnsavedChangesBanner />
      {corruptDraftIds.map((draftId) => (
        <Banner
          key={draftId}
          tone="warning"
          message="A document is damaged and can’t be opened. Its files are kept until you remove it."
          action={{ label: 'Remove', onPress: () => onDeleteCorruptDraft(draftId) }}
        />
      ))}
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
