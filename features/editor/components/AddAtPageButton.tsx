import type { ReactElement } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useEditorActions } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';

const MIN_WIDTH_FOR_FULL_LABEL = 375;

/** Adds an item for the displayed page, in page order. */
export function AddAtPageButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { isSplit } = useLayout();
  const { addItemInPageOrder } = useEditorActions();
  return (
    <Button
      icon="add"
      label={width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL ? 'Add item' : 'Add'}
      // The split layout also has the toolbar's "Add item", which adds after the selection.
      aria-label={isSplit ? 'Add item in page order' : 'Add item'}
      size="medium"
      onPress={addItemInPageOrder}
      style={style}
    />
  );
}
