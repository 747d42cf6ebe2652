import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { MenuSheet, type MenuAction } from '@/components/modals/MenuSheet';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import type { OutlineNode } from '@/core/outline/types';
import { getValidPageNumber } from '@/core/outline/validateOutline';
import { formatOutlineText } from '@/core/outlineText/formatOutlineText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast, useStores } from '@/hooks/useStores';
import { getFilterText, getTargetIds } from '@/stores/editor/selectors';
import { formatCount } from '@/utils/formatText';

import { useRestoreOriginalOutline } from '../hooks/useRestoreOriginalOutline';
import { useSelectedNode } from '../hooks/useSelectedNode';

export function OutlineMenu(): ReactElement {
  const navigation = useAppNavigation();
  const draft = useOpenDraft();
  const { clipboard } = useServices();
  const { editor } = useStores();
  const actions = useEditorActions();
  const hasItems = useEditorStore((state) => state.outline.length > 0);
  const selectedNode = useSelectedNode();
  const isFiltered = useEditorStore((state) => getFilterText(state) !== '');
  const checkedCount = useEditorStore((state) => state.checkedIds && getTargetIds(state).size);
  const showToast = useShowToast();
  const restoration = useRestoreOriginalOutline();
  const [isVisible, setIsVisible] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  function handleCopy(): void {
    const { outline } = editor.getState();
    clipboard.writeText(formatOutlineText(outline)).then(
      () => showToast({ message: `Copied ${formatCount(outline.length, 'bookmark')}` }),
      () => showToast({ message: 'The outline couldn’t be copied', isWarning: true }),
    );
  }

  const select: MenuAction = {
    icon: 'checklist',
    label: 'Select bookmarks',
    onPress: actions.startMultiSelect,
  };
  const changeTitles: MenuAction = {
    icon: 'text-fields',
    label: 'Change titles',
    disabled: checkedCount === 0,
    onPress: () => actions.setPrompt({ kind: 'changeTitles' }),
  };
  const nestByNumbering: MenuAction = {
    icon: 'format-list-numbered',
    label: 'Take levels from numbering',
    description: 'Puts “2.1” under “2”',
    disabled: checkedCount === 0,
    onPress: actions.nestTargetsByNumbering,
  };

  function createFindSimilarAction(node: OutlineNode | undefined): MenuAction {
    const example = node?.title && getValidPageNumber(node, draft.pageCount) ? node : undefined;
    return {
      icon: 'manage-search',
      label: 'Find more like this',
      description: example ? `“${example.title}”` : 'First select a bookmark with a page',
      disabled: example === undefined,
      onPress: () => example && navigation.navigate('FindSimilar', { itemId: example.id }),
    };
  }

  const editGroup = createGroup('Edit', [
    select,
    selectedNode !== undefined && {
      icon: 'deselect',
      label: 'Clear selection',
      onPress: actions.clearSelection,
    },
    changeTitles,
    {
      icon: 'swap-vert',
      label: 'Shift pages',
      onPress: () => actions.setPrompt({ kind: 'shiftPages', offset: 0 }),
    },
    { icon: 'sort', label: 'Sort by page', onPress: actions.sortByPage },
    { icon: 'unfold-more', label: 'Expand all', onPress: () => actions.setAllCollapsed(false) },
    { icon: 'unfold-less', label: 'Collapse all', onPress: () => actions.setAllCollapsed(true) },
  ]);
  const addGroup = createGroup('Add', [
    {
      icon: 'auto-awesome',
      label: 'Find chapters for me',
      onPress: () => navigation.navigate('Detect'),
    },
    hasItems && createFindSimilarAction(selectedNode),
    {
      icon: 'content-paste',
      label: 'Paste or import a list',
      onPress: () => navigation.navigate('PasteList'),
    },
  ]);
  const documentGroup = createGroup('Document', [
    hasItems && { icon: 'content-copy', label: 'Copy outline as text', onPress: handleCopy },
    draft.hadOriginalOutline && {
      icon: 'settings-backup-restore',
      label: 'Restore the PDF’s original outline',
      onPress: () => void restoration.restoreOutline(),
    },
    {
      icon: 'history',
      label: 'Export History',
      onPress: () => navigation.navigate('ExportHistory', { draftId: draft.id }),
    },
  ]);

  /** A selection or a search offers only the commands that keep to its rows. */
  function listActions(): MenuAction[] {
    if (checkedCount !== null) return [changeTitles, nestByNumbering];
    if (isFiltered) return [select, changeTitles];
    return [...(hasItems ? editGroup : []), ...addGroup, ...documentGroup];
  }

  return (
    <>
      <IconButton icon="more-horiz" label="Outline menu" onPress={handleOpen} />
      <MenuSheet
        isVisible={isVisible}
        title={checkedCount === null ? 'Outline' : 'Selected bookmarks'}
        actions={listActions()}
        onClose={() => setIsVisible(false)}
      />
      <ProgressDialog title="Restoring the outline" task={restoration.task} />
      <ErrorDialog error={restoration.error} onClose={restoration.clearError} />
    </>
  );
}

function createGroup(group: string, actions: (MenuAction | false)[]): MenuAction[] {
  return actions.filter((action) => action !== false).map((action) => ({ ...action, group }));
}
