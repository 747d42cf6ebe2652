import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/controls/CheckMark';
import { IconButton } from '@/components/controls/IconButton';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { DISABLED_OPACITY, SPACING } from '@/constants/theme';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { useTheme } from '@/hooks/useTheme';
import { formatTitle } from '@/utils/formatText';

import { DRAG_DELAY_MS } from '../hooks/useLongPressPan';
import { describeRow, listRowActions, runRowAction } from '../rowAccessibility';
import { getTitleOffset } from '../rowMetrics';
import { RowContent, type RowContentProps } from './RowContent';

/** A long press precedes the drag, so that releasing the drag does not also count as a tap. */
const LONG_PRESS_MS = DRAG_DELAY_MS - 50;

interface OutlineRowProps extends Omit<RowContentProps, 'isHighlighted'> {
  height: number;
  isCollapsible: boolean;
  isDragged: boolean;
  /** Undefined outside multi-select mode. */
  isChecked: boolean | undefined;
  /** The issue's members are separate props, because each validation creates new issue objects. */
  issueMessage?: string;
}

export const OutlineRow = memo(function OutlineRow({
  height,
  isCollapsible,
  isDragged,
  isChecked,
  issueMessage,
  ...contentProps
}: OutlineRowProps): ReactElement {
  const { node, filterText } = contentProps;
  const { colors } = useTheme();
  const actions = useEditorActions();
  const isSelected = useEditorStore((state) => state.selectedId === node.id);
  const isMultiSelect = isChecked !== undefined;
  const isHighlighted = isChecked ?? isSelected;
  const title = formatTitle(node.title);
  const isFiltered = filterText !== '';

  function handlePress(): void {
    // The search field would otherwise keep the keyboard open over the pages.
    Keyboard.dismiss();
    if (isMultiSelect) actions.toggleItemChecked(node.id);
    else actions.showItemPage(node.id);
  }

  /** Otherwise a drag starts. It selects the row when it ends, so no panel opens under the finger. */
  function handleLongPress(): void {
    if (isMultiSelect) actions.checkRangeTo(node.id);
    else if (isFiltered) actions.selectItem(node.id);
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
        aria-label={describeRow({ ...contentProps, issueMessage })}
        aria-checked={isChecked}
        aria-selected={isMultiSelect ? undefined : isSelected}
        aria-expanded={isCollapsible ? !node.collapsed : undefined}
        accessibilityActions={listRowActions(isMultiSelect, isFiltered)}
        onAccessibilityAction={(event) =>
          runRowAction(actions, node.id, event.nativeEvent.actionName)
        }
        onPress={handlePress}
        onLongPress={handleLongPress}
        delayLongPress={LONG_PRESS_MS}
        style={[styles.main, isMultiSelect && styles.mainWithoutButton]}
      >
        {isMultiSelect && <CheckMark isChecked={isChecked} />}
        <RowContent {...contentProps} isHighlighted={isHighlighted} />
      </SpringPressable>
      {isCollapsible && (
        <IconButton
          icon={node.collapsed ? 'chevron-right' : 'expand-more'}
          label={`${node.collapsed ? 'Expand' : 'Collapse'} ${title}`}
          onPress={() => actions.toggleItemCollapsed(node.id)}
          style={[styles.toggle, { left: getTitleOffset(node.level) - getTitleOffset(1) }]}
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
});
