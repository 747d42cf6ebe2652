import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEditorActions, useEditorStore } from '@/hooks/useEditorStore';

import { useSelectedNode } from '../hooks/useSelectedNode';
import { ToolbarButton } from './ToolbarButton';

/** Opens Shift pages with the offset that moves the selected item to the displayed page. */
export function ShiftHereButton(): ReactElement | null {
  const { setPrompt } = useEditorActions();
  const currentPage = useEditorStore((state) => state.currentPage);
  const target = useSelectedNode()?.target;
  const offset = target?.kind === 'page' ? currentPage - target.pageNumber : 0;
  if (offset === 0) return null;
  return (
    <ToolbarButton
      icon="my-location"
      label="Shift here"
      accessibilityHint="Offers to move the selected bookmark to this page"
      color="primary"
      onPress={() => setPrompt({ kind: 'shiftPages', offset })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 0, flexShrink: 0, width: 72 },
});
