import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { MenuSheet, type MenuAction } from '@/components/modals/MenuSheet';
import { SPACING } from '@/constants/theme';
import type { UserFacingError } from '@/core/errors';
import { useLibraryStore } from '@/hooks/useStores';
import type { ExportRecord } from '@/services/exports/exportRepository';
import type { RouteProps } from '@/types/navigation';

import { DeleteExportDialog } from '../components/DeleteExportDialog';
import { ExportPairCard } from '../components/ExportPairCard';
import { useExportHistory, type DeletionTarget } from '../hooks/useExportHistory';
import { useExportSharing } from '../hooks/useExportSharing';
import type { ShareAnchor } from '../measureShareAnchor';

interface MenuTarget {
  record: ExportRecord;
  anchor: ShareAnchor;
}

export function ExportHistoryScreen({
  route,
  navigation,
}: RouteProps<'ExportHistory'>): ReactElement {
  const { draftId } = route.params;
  const draft = useLibraryStore((state) => state.drafts.find(({ id }) => id === draftId));
  const [now] = useState(() => new Date());
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(null);
  const [error, setError] = useState<UserFacingError | null>(null);
  const { pairs, corruptPairIds, deleteTarget } = useExportHistory(draftId, setError);
  const { shareExport, saveExportToDevice } = useExportSharing(setError);

  function openPreview(record: ExportRecord): void {
    navigation.navigate('ExportPreview', { recordId: record.id });
  }

  function listMenuActions({ record, anchor }: MenuTarget): MenuAction[] {
    return [
      { icon: 'visibility', label: 'Preview', onPress: () => openPreview(record) },
      { icon: 'share', label: 'Share', onPress: () => shareExport(record, anchor) },
      { icon: 'save-alt', label: 'Save to device', onPress: () => saveExportToDevice(record) },
      {
        icon: 'delete-outline',
        label: 'Delete',
        isDestructive: true,
        onPress: () => setDeletionTarget({ type: 'file', record }),
      },
    ];
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Export History"
          subtitle={draft?.name ?? 'All documents'}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {pairs.length === 0 && corruptPairIds.length === 0 ? (
        <EmptyState
          icon="history"
          title="No exports yet"
          message="When you export a document, its PDF and CSV appear here, ready to share."
        />
      ) : (
        <FlashList
          data={pairs}
          renderItem={({ item }) => (
            <ExportPairCard
              pair={item}
              now={now}
              showsDraftName={draftId === undefined}
              onPreview={openPreview}
              onShare={shareExport}
              onOpenMenu={(record, anchor) => setMenuTarget({ record, anchor })}
            />
          )}
          keyExtractor={(pair) => pair.pairId}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              {corruptPairIds.map((pairId) => (
                <View key={pairId} style={styles.banner}>
                  <Banner
                    tone="warning"
                    message="An export is damaged and can’t be listed. Its files are kept until you remove it."
                    action={{
                      label: 'Remove',
                      onPress: () => setDeletionTarget({ type: 'corruptPair', pairId }),
                    }}
                  />
                </View>
              ))}
            </>
          }
        />
      )}
      <MenuSheet
        isVisible={menuTarget !== null}
        title={menuTarget?.record.fileName ?? ''}
        actions={menuTarget ? listMenuActions(menuTarget) : []}
        onClose={() => setMenuTarget(null)}
      />
      <DeleteExportDialog
        target={deletionTarget}
        onConfirm={deleteTarget}
        onClose={() => setDeletionTarget(null)}
      />
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  banner: { marginBottom: SPACING.sm },
});
