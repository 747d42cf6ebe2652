import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { MenuSheet, type MenuAction } from '@/components/modals/MenuSheet';
import { useLayout } from '@/hooks/useLayout';
import { useLibraryStore } from '@/hooks/useStores';
import type { Draft } from '@/services/drafts/draftSchema';
import type { RouteProps } from '@/types/navigation';

import { AboutButton } from '../components/AboutButton';
import { DeleteDraftDialog } from '../components/DeleteDraftDialog';
import { DraftListHeader } from '../components/DraftListHeader';
import { DraftRow } from '../components/DraftRow';
import { ImportButton } from '../components/ImportButton';
import { LibraryHeader } from '../components/LibraryHeader';
import { RenameSheet } from '../components/RenameSheet';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDraftDeletion } from '../hooks/useDraftDeletion';
import { useImportControls } from '../hooks/useImportControls';
import { searchDrafts } from '../searchDrafts';

export function LibraryScreen({ navigation }: RouteProps<'Library'>): ReactElement {
  const { isKeyboardOpen } = useLayout();
  const drafts = useLibraryStore((state) => state.drafts);
  const hasCorruptDrafts = useLibraryStore((state) => state.corruptDraftIds.length > 0);
  const { isImporting, startNewVersionImport } = useImportControls();
  const now = useCurrentTime();
  const deletion = useDraftDeletion();
  const [query, setQuery] = useState('');
  const [menuDraft, setMenuDraft] = useState<Draft | null>(null);
  const [draftToRename, setDraftToRename] = useState<Draft | null>(null);
  // An earlier query would hide the imported draft.
  if (isImporting && query !== '') setQuery('');

  const isEmpty = drafts.length === 0 && !hasCorruptDrafts;
  const matches = searchDrafts(drafts, query);

  function handleOpen(draft: Draft): void {
    Keyboard.dismiss();
    navigation.navigate('Editor', { draftId: draft.id });
  }

  function handleOpenMenu(draft: Draft): void {
    Keyboard.dismiss();
    setMenuDraft(draft);
  }

  function listMenuActions(draft: Draft): MenuAction[] {
    return [
      { icon: 'edit', label: 'Rename', onPress: () => setDraftToRename(draft) },
      {
        icon: 'history',
        label: 'Show exports',
        onPress: () => navigation.navigate('ExportHistory', { draftId: draft.id }),
      },
      {
        icon: 'difference',
        label: 'Use this outline on a new version',
        disabled: draft.itemCount === 0 || isImporting,
        onPress: () => startNewVersionImport(draft.id),
      },
      {
        icon: 'delete-outline',
        label: 'Delete',
        isDestructive: true,
        onPress: () => deletion.requestDeletion(draft.id, draft.name),
      },
    ];
  }

  return (
    <Screen
      header={
        <LibraryHeader showsSearch={drafts.length > 0} query={query} onChangeQuery={setQuery} />
      }
      footer={isEmpty ? <AboutButton /> : !isKeyboardOpen && <ImportButton />}
    >
      {isEmpty ? (
        <EmptyState
          icon="menu-book"
          title="No documents yet"
          message="Import a long PDF and give it a table of contents. Nothing leaves your device."
        >
          <ImportButton />
        </EmptyState>
      ) : (
        <FlashList
          // A new search starts at the top of its results.
          key={query.trim()}
          data={matches}
          renderItem={({ item }) => (
            <DraftRow draft={item} now={now} onOpen={handleOpen} onOpenMenu={handleOpenMenu} />
          )}
          keyExtractor={(draft) => draft.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <DraftListHeader
              matchCount={matches.length}
              onDeleteCorruptDraft={(draftId) => deletion.requestDeletion(draftId, null)}
            />
          }
          ListEmptyComponent={
            drafts.length > 0 ? (
              <EmptyState icon="search-off" title="No matches" message="Try a different name." />
            ) : null
          }
        />
      )}
      <MenuSheet
        isVisible={menuDraft !== null}
        title={menuDraft?.name ?? ''}
        actions={menuDraft ? listMenuActions(menuDraft) : []}
        onClose={() => setMenuDraft(null)}
      />
      <RenameSheet draft={draftToRename} onClose={() => setDraftToRename(null)} />
      <DeleteDraftDialog deletion={deletion} />
    </Screen>
  );
}
