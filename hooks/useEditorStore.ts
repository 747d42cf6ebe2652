import { useStore } from 'zustand';

import type { Draft } from '@/services/drafts/draftSchema';
import type { EditorActions } from '@/stores/createStores';
import type { EditorState } from '@/stores/editor/editorState';

import { useStores } from './useStores';

export function useEditorStore<Slice>(selector: (state: EditorState) => Slice): Slice {
  return useStore(useStores().editor, selector);
}

export function useEditorActions(): EditorActions {
  return useStores().editorActions;
}

/** Returns the open draft, for the Editor's components and the screens that it opens. */
export function useOpenDraft(): Draft {
  const draft = useEditorStore((state) => state.draft);
  if (draft === null) throw new Error('useOpenDraft requires a prior openDraft call');
  return draft;
}
