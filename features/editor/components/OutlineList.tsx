import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/feedback/EmptyState';
import { mapFirstIssueByItem } from '@/core/outline/validateOutline';
import { countHiddenDescendants, type VisibleRow } from '@/core/outline/visibleRows';
import { useEditorStore } from '@/hooks/useEditorStore';
import { getDisplayedRows, getFilterText } from '@/stores/editor/selectors';

import { useDisplayedIssues } from '../hooks/useDisplayedIssues';
import { useOutlineDrag } from '../hooks/useOutlineDrag';
import { useRowReveal } from '../hooks/useRowReveal';
import { getRowHeight } from '../rowMetrics';
import { DragOverlay } from './DragOverlay';
import { OutlineRow } from './OutlineRow';

export function OutlineList(): ReactElement {
  const outline = useEditorStore((state) => state.outline);
  const issues = useDisplayedIssues();
  const filterText = useEditorStore(getFilterText);
  const checkedIds = useEditorStore((state) => state.checkedIds);
  const rowHeight = getRowHeight(useWindowDimensions().fontScale);
  const listRef = useRef<FlashListRef<VisibleRow>>(null);
  const [listHeight, setListHeight] = useState(0);

  const isFiltered = filterText !== '';
  const rows = getDisplayedRows({ outline, searchQuery: filterText });
  const issueByItemId = mapFirstIssueByItem(issues);
  // Beside a bookmark that is really bold, a heavy top level would look bold too.
  const emphasizesTopLevel = !outline.some(({ style }) => style?.isBold);
  const { gesture, drag, pointerY, lineY } = useOutlineDrag({
    isEnabled: !isFiltered && checkedIds === null,
    listRef,
    rowHeight,
  });
  useRowReveal(listRef, rows, listHeight);

  function renderRow({ item: row, index }: { item: VisibleRow; index: number }): ReactElement {
    const issue = issueByItemId.get(row.node.id);
    const isChecked = checkedIds?.has(row.node.id);
    const isDragged =
      drag !== null && row.outlineIndex >= drag.range.start && row.outlineIndex < drag.range.end;
    return (
      <OutlineRow
        node={row.node}
        height={rowHeight}
        isCollapsible={row.hasChildren && !isFiltered}
        filterText={filterText}
        isEmphasized={emphasizesTopLevel && row.node.level === 1}
        isChecked={isChecked}
        hiddenCheckedCount={isChecked ? countHiddenDescendants(outline, rows, index) : 0}
        isContext={row.isContext}
        isDragged={isDragged}
        issueSeverity={issue?.severity}
        issueMessage={issue?.message}
      />
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState icon="search-off" title="No matching titles" message="Try a shorter search." />
    );
  }
  return (
    // The gesture is on the container, because recycling a row would cancel that row's gesture.
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.container}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      >
        <FlashList
          // A new search starts at the top of its results.
          key={filterText}
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.node.id}
          // The scroll range is right even while FlashList measures the rows again.
          contentContainerStyle={{ minHeight: rows.length * rowHeight }}
          scrollEnabled={drag === null}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
        {drag && <DragOverlay drag={drag} pointerY={pointerY} lineY={lineY} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
