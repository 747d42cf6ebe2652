import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { getPageNumber } from '@/core/outline/bookmark';
import { useEditorActions } from '@/hooks/useEditorStore';
import { formatPageReference, formatTitle } from '@/utils/formatText';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { ItemBar } from './ItemBar';
import { StartsHereButton } from './StartsHereButton';

const MIN_WIDTH_FOR_FULL_LABEL = 375;

/** The phone's Pages controls, which stand in for the toolbar of the hidden Outline pane. */
export function SelectionBar(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const node = useSelectedNode();
  const { addItemInPageOrder, openItemDetail } = useEditorActions();
  return (
    <ItemBar
      caption={node ? `Selected · ${formatPageReference(getPageNumber(node))}` : 'Nothing selected'}
      title={node ? formatTitle(node.title) : 'Bookmark this page'}
    >
      <StartsHereButton />
      {node && (
        <IconButton
          icon="edit"
          iconSize={20}
          label="Edit selected item"
          color="primary"
          onPress={() => openItemDetail(node.id)}
        />
      )}
      <Button
        icon="add"
        label={width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL ? 'Add item' : 'Add'}
        aria-label="Add item"
        size="medium"
        onPress={addItemInPageOrder}
      />
    </ItemBar>
  );
}
