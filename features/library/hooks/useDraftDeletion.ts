import { useState } from 'react';

import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { useEditorActions } from '@/hooks/useEditorStore';
import { useServices } from '@/hooks/useServices';
import { useLibraryStore } from '@/hooks/useStores';
import { listExports, type ExportRecord } from '@/services/exports/exportRepository';

interface DeletionRequest {
  draftId: string;
  /** Null for a corrupt draft. */
  draftName: string | null;
  exportRecords: ExportRecord[];
  deleteExports: boolean;
}

export interface DraftDeletion {
  /** The deletion that awaits confirmation. */
  request: DeletionRequest | null;
  error: UserFacingError | null;
  requestDeletion: (draftId: string, draftName: string | null) => void;
  toggleDeleteExports: () => void;
  confirmDeletion: () => void;
  cancelDeletion: () => void;
  clearError: () => void;
}

export function useDraftDeletion(): DraftDeletion {
  const { storage } = useServices();
  const { flushChanges } = useEditorActions();
  const deleteDraft = useLibraryStore((state) => state.deleteDraft);
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const [error, setError] = useState<UserFacingError | null>(null);

  function requestDeletion(draftId: string, draftName: string | null): void {
    const { records } = listExports(storage);
    setRequest({
      draftId,
      draftName,
      exportRecords: records.filter((record) => record.draftId === draftId),
      // The exports of a corrupt draft may be the only copy of its outline.
      deleteExports: draftName !== null,
    });
  }

  function confirmDeletion(): void {
    if (request === null) return;
    setRequest(null);
    try {
      deleteDraft(request.draftId, { deleteExports: request.deleteExports });
    } catch (cause) {
      setError(toUserFacingError(cause, 'The document couldn’t be deleted'));
    }
    // A save that failed on a full disk can succeed now.
    flushChanges();
  }

  return {
    request,
    error,
    requestDeletion,
    toggleDeleteExports: () =>
      setRequest(request && { ...request, deleteExports: !request.deleteExports }),
    confirmDeletion,
    cancelDeletion: () => setRequest(null),
    clearError: () => setError(null),
  };
}
