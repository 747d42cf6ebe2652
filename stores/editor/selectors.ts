import type { EditorState } from './editorState';

/** Returns the checked items in multi-select mode, and otherwise the selected item, if any. */
export function getTargetIds({
  checkedIds,
  selectedId,
}: Pick<EditorState, 'checkedIds' | 'selectedId'>): ReadonlySet<string> {
  return checkedIds ?? new Set(selectedId === null ? [] : [selectedId]);
}
