import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { HeaderButton } from '@/components/controls/HeaderButton';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import type { UserFacingError } from '@/core/errors';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { listExports } from '@/services/exports/exportRepository';
import type { RouteProps } from '@/types/navigation';

import { CsvPreview } from '../components/CsvPreview';
import { PdfPreview } from '../components/PdfPreview';
import { useExportSharing } from '../hooks/useExportSharing';
import { measureShareAnchor } from '../measureShareAnchor';

const MISSING_FILE_ERROR = {
  summary: 'This file is no longer here',
  advice: 'Export the document again to get a new copy.',
};

export function ExportPreviewScreen({
  route,
  navigation,
}: RouteProps<'ExportPreview'>): ReactElement {
  const { storage } = useServices();
  const { isSplit } = useLayout();
  const [record] = useState(() =>
    listExports(storage).records.find(({ id }) => id === route.params.recordId),
  );
  const [error, setError] = useState<UserFacingError | null>(null);
  const { shareExport, saveExportToDevice } = useExportSharing(setError);
  const [showsBookmarks, setShowsBookmarks] = useState(false);
  const shareButtonRef = useRef<View>(null);

  if (record === undefined) {
    return (
      <Screen header={<ScreenHeader title="Preview" onBack={() => navigation.goBack()} />}>
        <ErrorState error={MISSING_FILE_ERROR} />
      </Screen>
    );
  }

  const { kind, fileName, path } = record;
  const isPdf = kind === 'pdf';
  const bookmarksButton = {
    icon: 'bookmarks',
    label: 'Bookmarks',
    onPress: () => setShowsBookmarks(!showsBookmarks),
  } as const;
  return (
    <Screen
      maxWidth={isPdf && (isSplit || showsBookmarks) ? '100%' : undefined}
      // A phone's header has no room for a third button.
      footer={isPdf && !isSplit && !showsBookmarks && <Button {...bookmarksButton} />}
      header={
        <ScreenHeader
          title="Preview"
          subtitle={fileName}
          onBack={() => navigation.goBack()}
          actions={
            <>
              {isPdf && isSplit && (
                <HeaderButton {...bookmarksButton} showsLabel aria-expanded={showsBookmarks} />
              )}
              <HeaderButton
                icon="save-alt"
                label="Save to device"
                showsLabel={isSplit}
                onPress={() => saveExportToDevice(record)}
              />
              <HeaderButton
                ref={shareButtonRef}
                icon="share"
                label="Share"
                showsLabel={isSplit}
                onPress={() => shareExport(record, measureShareAnchor(shareButtonRef.current))}
              />
            </>
          }
        />
      }
    >
      {isPdf ? (
        <PdfPreview
          path={path}
          showsBookmarks={showsBookmarks}
          onHideBookmarks={() => setShowsBookmarks(false)}
        />
      ) : (
        <CsvPreview path={path} />
      )}
      <ErrorDialog error={error} onClose={() => setError(null)} />
    </Screen>
  );
}
