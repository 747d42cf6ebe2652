import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { MenuSheet, type MenuAction } from '@/components/modals/MenuSheet';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { formatOutlineText } from '@/core/outlineText/formatOutlineText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useShowToast, useStores } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatText';

import { useRestoreOriginalOutline } from '../hooks/useRestoreOriginalOutline';

export function OutlineMenu(): ReactElement {
  const navigation = useAppNavigation();
  const draft = useOpenDraft();
  const { clipboard } = useServices();
  const { editor } = useStores();
  const { sortByPage, setAllCollapsed, setCheckedIds, setPrompt } = useEditorActions();
  const hasItems = useEditorStore((state) => state.outline.length > 0);
  const showToast = useShowToast();
  const restoration = useRestoreOriginalOutline();
  const [isVisible, setIsVisible] = useState(false);

  function handleCopy(): void {
    const { outline } = editor.getState();
    clipboard.writeText(formatOutlineText(outline)).then(
      () => showToast({ message: `Copied ${formatCount(outline.length, 'item')}` }),
      () => showToast({ message: 'The outline couldn’t be copied', isWarning: true }),
    );
  }

  const itemActions: MenuAction[] = [
    {
      icon: 'swap-vert',
      label: 'Shift pages',
      onPress: () => setPrompt({ kind: 'shiftPages', offset: 0 }),
    },
    { icon: 'checklist', label: 'Select items', onPress: () => setCheckedIds(new Set()) },
    { icon: 'unfold-more', label: 'Expand all', onPress: () => setAllCollapsed(false) },
    { icon: 'unfold-less', label: 'Collapse all', onPress: () => setAllCollapsed(true) },
    { icon: 'sort', label: 'Sort by page', onPress: sortByPage },
    { icon: 'content-copy', label: 'Copy outline as text', onPress: handleCopy },
  ];
  const restoreAction: MenuAction = {
    icon: 'settings-backup-restore',
    label: 'Restore the PDF’s original outline',
    onPress: () => void restoration.restoreOutline(),
  };
  const actions: MenuAction[] = [
    ...(hasItems ? itemActions : []),
    {
      icon: 'auto-awesome',
      label: 'Find chapters for me',
      onPress: () => navigation.navigate('Detect'),
    },
    {
      icon: 'content-paste',
      label: 'Paste or import a list',
      onPress: () => navigation.navigate('PasteList'),
    },
    ...(draft.hadOriginalOutline ? [restoreAction] : []),
    {
      icon: 'history',
      label: 'Export History',
      onPress: () => navigation.navigate('ExportHistory', { draftId: draft.id }),
    },
  ];

  return (
    <>
      <IconButton icon="more-horiz" label="Outline menu" onPress={() => setIsVisible(true)} />
      <MenuSheet
        isVisible={isVisible}
        title="Outline"
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
      <ProgressDialog title="Restoring the outline" task={restoration.task} />
      <ErrorDialog error={restoration.error} onClose={restoration.clearError} />
    </>
  );
}
