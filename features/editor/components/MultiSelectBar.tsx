import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { countWithDescendants } from '@/core/outline/outlineQueries';
import { useEditorActions } from '@/hooks/useEditorStore';
import { getDisplayedRows, getTargetIds } from '@/stores/editor/selectors';
import { formatNumber } from '@/utils/formatText';

import { useSelectionState } from '../hooks/useSelectionState';
import { BottomBar } from './BottomBar';

/** Counts the items that a command would change in multi-select mode, and ends that mode. */
export function MultiSelectBar(): ReactElement {
  const { checkAll, startMultiSelect, endMultiSelect } = useEditorActions();
  const selection = useSelectionState();
  const targetIds = getTargetIds(selection);
  const areAllChecked = getDisplayedRows(selection).every(
    ({ node, isContext }) => isContext || targetIds.has(node.id),
  );
  return (
    <BottomBar style={styles.bar}>
      <AppText aria-live="polite" variant="labelStrong" numberOfLines={1} style={styles.count}>
        {formatNumber(countWithDescendants(selection.outline, targetIds))} selected
      </AppText>
      <Button
        label={areAllChecked ? 'Select none' : 'Select all'}
        variant="plain"
        size="small"
        onPress={areAllChecked ? startMultiSelect : checkAll}
      />
      <Button label="Done" variant="plain" size="medium" onPress={endMultiSelect} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 14, paddingRight: 2 },
  count: { flex: 1 },
});
