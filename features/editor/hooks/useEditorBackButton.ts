import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStores } from '@/hooks/useStores';

/** Makes Android's Back close the detail panel, multi-select and search before it leaves. */
export function useEditorBackButton(): void {
  const { editor, editorActions } = useStores();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { detailMode, checkedIds, searchQuery } = editor.getState();
      if (detailMode !== 'closed') editorActions.closeItemDetail();
      else if (checkedIds !== null) editorActions.endMultiSelect();
      else if (searchQuery !== null) editorActions.closeSearch();
      else return false;
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, editor, editorActions]);
}
