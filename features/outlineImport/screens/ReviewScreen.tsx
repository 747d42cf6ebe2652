import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/theme';
import { applyCorrections } from '@/core/proposal/applyCorrections';
import type { Review } from '@/core/proposal/types';
import { useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/hooks/useStores';
import type { RouteProps } from '@/types/navigation';

import { AddBookmarksButton } from '../components/review/AddBookmarksButton';
import { ReviewFilterBar } from '../components/review/ReviewFilterBar';
import { ReviewHeader } from '../components/review/ReviewHeader';
import { ReviewList } from '../components/review/ReviewList';
import { RowCard } from '../components/review/RowCard';
import { UnconfirmedPagesBanner } from '../components/review/UnconfirmedPagesBanner';
import { SaveFailureBanner } from '../components/SaveFailureBanner';

const MAX_COLUMNS_WIDTH = 1000;

export function ReviewScreen({ route }: RouteProps<'Review'>): ReactElement | null {
  const review = useStore(useStores().review, (state) => state.value);
  const initialOrder = route.params?.selectedOrder;
  // A finished review is removed just before its screen.
  return review && <ReviewContent key={initialOrder} review={review} initialOrder={initialOrder} />;
}

interface ReviewContentProps {
  review: Review;
  initialOrder: number | undefined;
}

function ReviewContent({ review, initialOrder }: ReviewContentProps): ReactElement {
  const { isSplit, isShort, isKeyboardOpen } = useLayout();
  const { pageCount } = useOpenDraft();
  const { proposal, corrections } = review;
  const corrected = useMemo(
    () => applyCorrections(proposal, corrections, pageCount),
    [proposal, corrections, pageCount],
  );
  const { rows } = corrected;
  const [chosenOrder, setChosenOrder] = useState(() => initialOrder ?? getStartOrder(review));
  // If the level limit hides the chosen row, the row above it is selected.
  const selectedRow = rows.findLast(({ entry }) => entry.order <= chosenOrder) ?? rows[0];
  const selection = { selectedOrder: selectedRow?.entry.order ?? 0, onSelect: setChosenOrder };

  const isWide = isSplit || isShort;
  const hasRoomForButton = !isKeyboardOpen || (isSplit && !isShort);
  const addButton = hasRoomForButton && <AddBookmarksButton rows={rows} />;
  const header = <ReviewHeader proposal={proposal} corrected={corrected} {...selection} />;

  return (
    <Screen
      maxWidth={isWide ? MAX_COLUMNS_WIDTH : undefined}
      header={!(isShort && isKeyboardOpen) && header}
      footer={!isWide && addButton}
    >
      <SaveFailureBanner storeName="review" message="This review isn’t saved." />
      <UnconfirmedPagesBanner guesses={corrected.guesses} />
      <View style={[styles.fill, isWide && styles.columns]}>
        <View
          style={
            isWide ? styles.sidePanel : [styles.topPanel, !isKeyboardOpen && styles.halfHeight]
          }
        >
          {selectedRow && <RowCard corrected={corrected} row={selectedRow} />}
          {isWide && addButton}
        </View>
        <View style={styles.listPanel}>
          <ReviewFilterBar
            corrected={corrected}
            pageNumber={selectedRow?.page.pageNumber ?? undefined}
          />
          <ReviewList rows={rows} skippedLines={proposal.skippedLines} {...selection} />
        </View>
      </View>
    </Screen>
  );
}

/** Starts at the last edited row, or else on the first arabic page, where an anchor helps most. */
function getStartOrder({ proposal, corrections }: Review): number {
  const start =
    corrections.findLast((correction) => 'order' in correction) ??
    proposal.entries.find(({ guess }) => typeof guess.printedPage === 'number');
  return start?.order ?? -Infinity;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row-reverse' },
  listPanel: { flex: 1, overflow: 'hidden' },
  topPanel: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  halfHeight: { maxHeight: '50%' },
  sidePanel: {
    width: 320,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
