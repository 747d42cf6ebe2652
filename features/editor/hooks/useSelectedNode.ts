import { findNode } from '@/core/outline/outlineQueries';
import type { OutlineNode } from '@/core/outline/types';
import { useEditorStore } from '@/hooks/useEditorStore';

export function useSelectedNode(): OutlineNode | undefined {
  const outline = useEditorStore((state) => state.outline);
  const selectedId = useEditorStore((state) => state.selectedId);
  return findNode(outline, selectedId);
}
