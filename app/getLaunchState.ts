import type { InitialState } from '@react-navigation/native';

import { readAppState } from '@/services/appState';
import type { Draft } from '@/services/drafts/draftSchema';
import type { FileStorage } from '@/services/types';

/** Reopens the last draft above the Library, unless the previous launch ended while loading it. */
export function getLaunchState(storage: FileStorage, drafts: readonly Draft[]): InitialState {
  const { lastDraftId, loadingDraftId } = readAppState(storage);
  const canReopen = lastDraftId !== loadingDraftId && drafts.some(({ id }) => id === lastDraftId);
  const editorRoutes = canReopen ? [{ name: 'Editor', params: { draftId: lastDraftId } }] : [];
  return { routes: [{ name: 'Library' }, ...editorRoutes] };
}
