import type { ReactElement } from 'react';

import { useEditorActions } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { getEnabledCommands } from '@/stores/editor/getEnabledCommands';

import { useSelectionState } from '../hooks/useSelectionState';
import { BottomBar } from './BottomBar';
import { ToolbarButton } from './ToolbarButton';

export function OutlineToolbar(): ReactElement {
  const actions = useEditorActions();
  const { isSplit } = useLayout();
  const selection = useSelectionState();
  const isEnabled = getEnabledCommands(selection);
  const isMultiSelect = selection.checkedIds !== null;

  return (
    <BottomBar role="toolbar">
      {isMultiSelect ? (
        <>
          <ToolbarButton
            icon="account-tree"
            label="Group"
            aria-label="Group under a new heading"
            color="primary"
            disabled={!isEnabled.any}
            onPress={actions.groupTargets}
          />
          <ToolbarButton
            icon="swap-vert"
            label="Shift"
            aria-label="Shift pages"
            disabled={!isEnabled.any}
            onPress={() => actions.setPrompt({ kind: 'shiftPages', offset: 0 })}
          />
        </>
      ) : (
        <>
          <ToolbarButton
            icon="add-circle"
            label="Add"
            aria-label="Add item"
            color="primary"
            onPress={actions.addItem}
          />
          <ToolbarButton
            icon="subdirectory-arrow-right"
            label="Child"
            aria-label="Add child"
            disabled={!isEnabled.addChild}
            onPress={() => actions.addChildItem({ isViewerVisible: isSplit })}
          />
        </>
      )}
      <ToolbarButton
        isRepeatable
        icon="format-indent-decrease"
        label="Outdent"
        disabled={!isEnabled.outdent}
        onPress={actions.outdentTargets}
      />
      <ToolbarButton
        isRepeatable
        icon="format-indent-increase"
        label="Indent"
        disabled={!isEnabled.indent}
        onPress={actions.indentTargets}
      />
      <ToolbarButton
        isRepeatable
        icon="arrow-upward"
        label="Up"
        aria-label="Move up"
        disabled={!isEnabled.moveUp}
        onPress={actions.moveTargetsUp}
      />
      <ToolbarButton
        isRepeatable
        icon="arrow-downward"
        label="Down"
        aria-label="Move down"
        disabled={!isEnabled.moveDown}
        onPress={actions.moveTargetsDown}
      />
      <ToolbarButton
        icon="delete-outline"
        label="Delete"
        color="error"
        disabled={!isEnabled.any}
        onPress={actions.requestDelete}
      />
    </BottomBar>
  );
}
