import { useState } from 'react';

import { toUserFacingError, type UserFacingError } from '@/core/errors';
import { useServices } from '@/hooks/useServices';
import {
  deleteExport,
  deleteExportPair,
  listExports,
  type ExportRecord,
} from '@/services/exports/exportRepository';

import { groupExportPairs, type ExportPair } from '../groupExportPairs';

export type DeletionTarget =
  { type: 'file'; record: ExportRecord } | { type: 'corruptPair'; pairId: string };

interface ExportHistory {
  /** The newest export is first. */
  pairs: ExportPair[];
  /** Not filtered by `draftId`, because the draft of a corrupt pair is unknown. */
  corruptPairIds: string[];
  deleteTarget: (target: DeletionTarget) => void;
}

/** Lists the exports of one draft, or of all drafts if `draftId` is undefined. */
export function useExportHistory(
  draftId: string | undefined,
  onError: (error: UserFacingError) => void,
): ExportHistory {
  const { storage } = useServices();
  const [{ records, corruptPairIds }, setListing] = useState(() => listExports(storage));

  function deleteTarget(target: DeletionTarget): void {
    try {
      if (target.type === 'file') deleteExport(storage, target.record);
      else deleteExportPair(storage, target.pairId);
    } catch (error) {
      onError(toUserFacingError(error, 'The export couldn’t be deleted'));
    }
    setListing(listExports(storage));
  }

  const pairs = groupExportPairs(records).filter(
    (pair) => draftId === undefined || pair.draftId === draftId,
  );
  return { pairs, corruptPairIds, deleteTarget };
}
