import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SPACING } from '@/constants/theme';
import { useEditorActions } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';

const MIN_WIDTH_FOR_FULL_LABEL = 375;

/** Adds an item for the displayed page, in page order. */
export function AddAtPageButton(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { isSplit, isShort } = useLayout();
  const { addItemInPageOrder } = useEditorActions();
  const isBesidePages = isSplit && isShort;
  const hasFullLabel = !isBesidePages && width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL;
  return (
    <Button
      icon="add"
      label={hasFullLabel ? 'Add item' : 'Add'}
      // The split layout also has the toolbar's "Add item", which adds after the selection.
      aria-label={isSplit ? 'Add item in page order' : 'Add item'}
      size="medium"
      onPress={addItemInPageOrder}
      style={isBesidePages ? styles.stacked : isSplit && styles.besideStrip}
    />
  );
}

const styles = StyleSheet.create({
  besideStrip: { marginHorizontal: SPACING.md },
  stacked: { flexDirection: 'column', gap: 0, width: 60, minHeight: 52, paddingHorizontal: 0 },
});
