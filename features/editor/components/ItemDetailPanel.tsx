import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { PageStepper } from '@/components/fields/PageStepper';
import { PagePreview } from '@/components/pages/PagePreview';
import { SPACING } from '@/constants/theme';
import { getPageNumber } from '@/core/outline/bookmark';
import { findNode } from '@/core/outline/outlineQueries';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { formatTitle } from '@/utils/formatText';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { DoneButton } from './DoneButton';
import { InlinePanel } from './InlinePanel';
import { TitleField } from './TitleField';
import { TitleSuggestions } from './TitleSuggestions';

const MIN_WINDOW_HEIGHT_FOR_LARGE_PREVIEW = 800;

/** The selected item's title and page, beside a live preview. A pinned panel cannot be closed. */
export function ItemDetailPanel({ isPinned }: { isPinned: boolean }): ReactElement | null {
  const { height } = useWindowDimensions();
  const { isSplit, isShort } = useLayout();
  const { pageCount } = useOpenDraft();
  const { setItemPage, setItemToCurrentPage, endUndoGroup } = useEditorActions();
  const node = useSelectedNode();
  const outline = useEditorStore((state) => state.outline);
  const currentPage = useEditorStore((state) => state.currentPage);
  if (node === undefined) return null;

  const itemId = node.id;
  const isWide = isSplit || isShort;
  const stepper = (
    <PageStepper
      key={itemId}
      value={getPageNumber(node)}
      pageCount={pageCount}
      onChange={(pageNumber) => setItemPage(itemId, pageNumber)}
      onClear={() => setItemPage(itemId, null)}
      onBlur={endUndoGroup}
    />
  );
  const preview = (
    <PagePreview
      pageNumber={getPageNumber(node)}
      width={!isWide && height >= MIN_WINDOW_HEIGHT_FOR_LARGE_PREVIEW ? 120 : 74}
      enlargedFooter={stepper}
    />
  );
  const currentPageButton = (
    <Button
      label="Use current page"
      accessibilityHint={`Sets the page to ${currentPage}`}
      icon={isWide ? undefined : 'my-location'}
      variant="outlined"
      size="small"
      onPress={() => setItemToCurrentPage(itemId)}
    />
  );

  if (isWide) {
    return (
      <InlinePanel isFloating={false}>
        <View style={styles.previewRow}>
          {preview}
          <View style={styles.fields}>
            <View style={styles.fieldRow}>
              <TitleField key={itemId} node={node} />
              {!isPinned && <DoneButton />}
            </View>
            <View style={styles.fieldRow}>
              <View style={styles.fields}>{stepper}</View>
              {currentPageButton}
            </View>
          </View>
        </View>
        <TitleSuggestions node={node} />
      </InlinePanel>
    );
  }

  const parent = findNode(outline, node.parentId);
  return (
    <InlinePanel isFloating>
      <View style={[styles.fieldRow, styles.captionRow]}>
        <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.fields}>
          {parent ? formatTitle(parent.title) : 'Top level'}
        </AppText>
        <DoneButton />
      </View>
      <View style={styles.fieldRow}>
        <TitleField key={itemId} node={node} />
      </View>
      <TitleSuggestions node={node} />
      <View style={styles.previewRow}>
        {preview}
        <View style={styles.fields}>
          <AppText variant="labelStrong" color="textSecondary">
            Page (1–{pageCount})
          </AppText>
          {stepper}
          {currentPageButton}
        </View>
      </View>
    </InlinePanel>
  );
}

const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionRow: { marginVertical: -SPACING.sm },
});
