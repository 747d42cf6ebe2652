import { useShallow } from 'zustand/react/shallow';

import { useEditorStore } from '@/hooks/useEditorStore';
import { getSelectionState, type SelectionState } from '@/stores/editor/selectors';

export function useSelectionState(): SelectionState {
  return useEditorStore(useShallow(getSelectionState));
}
