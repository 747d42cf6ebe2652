import type { ReactElement } from 'react';

import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';
import { getEnabledCommands } from '@/stores/editor/getEnabledCommands';

import { BottomBar } from './BottomBar';
import { ToolbarButton } from './ToolbarButton';

export function OutlineToolbar(): ReactElement {
  const actions = useEditorActions();
  const outline = useEditorStore((state) => state.outline);
  const selectedId = useEditorStore((state) => state.selectedId);
  const checkedIds = useEditorStore((state) => state.checkedIds);
  const isEnabled = getEnabledCommands({ outline, selectedId, checkedIds });
  const isMultiSelect = checkedIds !== null;

  return (
    <BottomBar role="toolbar">
      {!isMultiSelect && (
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
            onPress={actions.addChildItem}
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
      {isMultiSelect ? (
        <ToolbarButton
          icon="swap-vert"
          label="Shift pages"
          disabled={checkedIds.size === 0}
          onPress={() => actions.setPrompt({ kind: 'shiftPages', offset: 0 })}
        />
      ) : (
        <>
          <ToolbarButton
            isRepeatable
            icon="arrow-upward"
            label="Up"
            aria-label="Move up"
            disabled={!isEnabled.moveUp}
            onPress={actions.moveSelectedUp}
          />
          <ToolbarButton
            isRepeatable
            icon="arrow-downward"
            label="Down"
            aria-label="Move down"
            disabled={!isEnabled.moveDown}
            onPress={actions.moveSelectedDown}
          />
        </>
      )}
      <ToolbarButton
        icon="delete-outline"
        label="Delete"
        color="error"
        disabled={!isEnabled.delete}
        onPress={actions.requestDelete}
      />
    </BottomBar>
  );
}
