import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';

export function UndoButtons(): ReactElement {
  const canUndo = useEditorStore((state) => state.undoStack.length > 0);
  const canRedo = useEditorStore((state) => state.redoStack.length > 0);
  const { undo, redo } = useEditorActions();
  return (
    <>
      <IconButton
        isRepeatable
        icon="undo"
        label="Undo"
        color="text"
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        isRepeatable
        icon="redo"
        label="Redo"
        color="text"
        disabled={!canRedo}
        onPress={redo}
      />
    </>
  );
}
