import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useEditorActions } from '@/hooks/useEditorStore';
import { getEnabledCommands } from '@/stores/editor/getEnabledCommands';
import { describeTarget } from '@/utils/describeBookmark';
import { formatTitle } from '@/utils/formatText';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { useSelectionState } from '../hooks/useSelectionState';
import { AddAtPageButton } from './AddAtPageButton';
import { ItemBar } from './ItemBar';

/** The phone's Pages controls, which stand in for the toolbar of the hidden Outline pane. */
export function SelectionBar(): ReactElement {
  const node = useSelectedNode();
  const isEnabled = getEnabledCommands(useSelectionState());
  const { openItemDetail, outdentTargets, indentTargets } = useEditorActions();
  if (node === undefined) {
    return (
      <ItemBar caption="Nothing selected" title="Bookmark this page">
        <AddAtPageButton />
      </ItemBar>
    );
  }
  return (
    <ItemBar
      caption={`Level ${node.level} · ${describeTarget(node)}`}
      title={formatTitle(node.title)}
      onEdit={() => openItemDetail(node.id)}
    >
      <IconButton
        isRepeatable
        icon="format-indent-decrease"
        label="Outdent"
        color="text"
        disabled={!isEnabled.outdent}
        onPress={outdentTargets}
      />
      <IconButton
        isRepeatable
        icon="format-indent-increase"
        label="Indent"
        color="text"
        disabled={!isEnabled.indent}
        onPress={indentTargets}
      />
      <AddAtPageButton />
    </ItemBar>
  );
}
