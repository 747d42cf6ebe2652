import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/controls/CheckMark';
import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { AppText } from '@/components/display/AppText';
import { Icon, ICON_BY_TONE } from '@/components/display/Icon';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getPageNumber } from '@/core/outline/bookmark';
import type { IssueSeverity, OutlineNode } from '@/core/outline/types';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useTheme } from '@/hooks/useTheme';
import { formatTitle } from '@/utils/formatText';

import { DRAG_DELAY_MS } from '../hooks/useLongPressPan';
import { describeRow, ROW_ACTIONS, runRowAction } from '../rowAccessibility';
import { getTitleOffset } from '../rowMetrics';

/** A long press precedes the drag, so that releasing the drag does not also count as a tap. */
const LONG_PRESS_MS = DRAG_DELAY_MS - 100;

interface OutlineRowProps {
  node: OutlineNode;
  height: number;
  isCollapsible: boolean;
  isContext: boolean;
  isDragged: boolean;
  /** The issue's members are separate props, because each validation creates new issue objects. */
  issueSeverity?: IssueSeverity;
  issueMessage?: string;
}

export const OutlineRow = memo(function OutlineRow({
  node,
  height,
  isCollapsible,
  isContext,
  isDragged,
  issueSeverity,
  issueMessage,
}: OutlineRowProps): ReactElement {
  const { colors } = useTheme();
  const actions = useEditorActions();
  const isChecked = useEditorStore((state) => state.checkedIds?.has(node.id));
  const isSelected = useEditorStore((state) => state.selectedId === node.id);
  const isMultiSelect = isChecked !== undefined;
  const isHighlighted = isChecked ?? isSelected;
  const title = formatTitle(node.title);
  const isUntitled = title !== node.title;

  function handlePress(): void {
    // The search field would otherwise keep the keyboard open over the pages.
    Keyboard.dismiss();
    if (isMultiSelect) actions.toggleItemChecked(node.id);
    else actions.showItemPage(node.id);
  }

  return (
    <View
      style={[
        styles.row,
        { height, paddingLeft: getTitleOffset(node.level) },
        isHighlighted && { backgroundColor: colors.primaryTint },
        isDragged && styles.dragged,
      ]}
    >
      {isHighlighted && <View style={[styles.marker, { backgroundColor: colors.primary }]} />}
      <SpringPressable
        isRow
        testID="outline-row"
        role={isMultiSelect ? 'checkbox' : 'button'}
        aria-label={describeRow(node, issueSeverity, issueMessage)}
        aria-checked={isChecked}
        aria-selected={isMultiSelect ? undefined : isSelected}
        aria-expanded={isCollapsible ? !node.collapsed : undefined}
        accessibilityActions={isMultiSelect ? undefined : ROW_ACTIONS}
        onAccessibilityAction={(event) =>
          runRowAction(actions, node.id, event.nativeEvent.actionName)
        }
        onPress={handlePress}
        onLongPress={isMultiSelect ? undefined : () => actions.selectItem(node.id)}
        delayLongPress={LONG_PRESS_MS}
        style={[styles.main, isMultiSelect && styles.mainWithoutButton]}
      >
        {isMultiSelect && <CheckMark isChecked={isChecked} />}
        <AppText
          variant={node.level === 1 ? 'bodyBold' : 'body'}
          color={isUntitled || isContext ? 'textSecondary' : 'text'}
          numberOfLines={1}
          style={[styles.title, isUntitled && styles.untitled]}
        >
          {title}
        </AppText>
        {issueSeverity && (
          <Icon name={ICON_BY_TONE[issueSeverity]} color={issueSeverity} size={18} />
        )}
        <AppText
          variant="labelStrong"
          color={isHighlighted ? 'text' : 'textSecondary'}
          align="right"
          style={styles.page}
        >
          {getPageNumber(node) ?? 'No page'}
        </AppText>
      </SpringPressable>
      {isCollapsible && (
        <IconButton
          icon={node.collapsed ? 'chevron-right' : 'expand-more'}
          label={`${node.collapsed ? 'Expand' : 'Collapse'} ${title}`}
          onPress={() => actions.toggleItemCollapsed(node.id)}
          style={[
            styles.toggle,
            { left: getTitleOffset(node.level) - MIN_TARGET_SIZE + SPACING.xs },
          ]}
        />
      )}
      {!isMultiSelect && (
        <IconButton
          icon="edit"
          iconSize={18}
          label={`Edit ${title}`}
          color={isSelected ? 'primary' : 'textSecondary'}
          onPress={() => actions.openItemDetail(node.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  dragged: { opacity: DISABLED_OPACITY },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  toggle: { position: 'absolute' },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  mainWithoutButton: { paddingRight: SPACING.lg },
  title: { flex: 1 },
  untitled: { fontStyle: 'italic' },
  page: { minWidth: 26, fontVariant: ['tabular-nums'] },
});
