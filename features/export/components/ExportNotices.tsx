import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { formatCount } from '@/utils/formatText';

interface ExportNoticesProps {
  errorCount: number;
  warningCount: number;
}

export function ExportNotices({ errorCount, warningCount }: ExportNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  const { isSigned } = useOpenDraft();
  const isEmpty = useEditorStore((state) => state.outline.length === 0);
  const reviewAction = { label: 'Review', onPress: () => navigation.navigate('Validation') };
  return (
    <>
      {errorCount > 0 && (
        <Banner
          tone="error"
          message={`Fix ${formatCount(errorCount, 'error')} to export.`}
          action={reviewAction}
        />
      )}
      {errorCount === 0 && warningCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(warningCount, 'warning')}. You can still export.`}
          action={reviewAction}
        />
      )}
      {isEmpty && (
        <Banner tone="primary" message="The outline is empty, so the PDF will have no bookmarks." />
      )}
      {isSigned && (
        <Banner
          tone="primary"
          message="This PDF is signed. The signed version, with its old bookmarks, stays inside the exported file, and readers will report a change after signing."
        />
      )}
    </>
  );
}
