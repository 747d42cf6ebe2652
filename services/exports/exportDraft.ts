import { toUserFacingError, UserFacingError } from '@/core/errors';
import { buildOutline } from '@/core/outline/buildOutline';
import type { ExportOptions, Outline } from '@/core/outline/types';
import { getValidationState, validateOutline } from '@/core/outline/validateOutline';
import { buildOutlineUpdate } from '@/core/pdf/update/outlineUpdate';
import { Task, type TaskOptions } from '@/core/Task';
import { readDraft, readItems } from '@/services/drafts/draftRepository';
import type { Draft } from '@/services/drafts/draftSchema';
import { withSourcePdf } from '@/services/drafts/sourcePdf';
import { writeUpdatedCopy } from '@/services/drafts/sourcePdfCopy';
import { runFileOperation } from '@/services/runFileOperation';
import type { FileStorage, Services } from '@/services/types';

import { formatExportBaseName } from './exportFileName';
import {
  deleteExportPair,
  getExportDirectory,
  saveExportRecords,
  type ExportRecord,
} from './exportRepository';
import { DEFAULT_EXPORT_OPTIONS } from './exportSettings';
import { writeCsvFile } from './writeCsvFile';

const FAILURE_SUMMARY = 'Export failed';

interface ExportRequest extends Partial<ExportOptions> {
  draftId: string;
  /** As the user typed it. A timestamp and an extension are added. */
  fileName: string;
}

class MissingSourceError extends UserFacingError {
  override name = 'MissingSourceError';

  constructor() {
    super(
      'Capitula’s copy of this PDF is missing or damaged',
      'Your bookmarks are still here. Choose “Copy outline as text” in the outline menu, import the PDF again, then paste the list there.',
    );
  }
}

/**
 * Writes the draft's saved outline as a PDF and a CSV file. Throws `UserFacingError` or
 * `CancelledError`, and then no partial file remains.
 */
export async function exportDraft(
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  { draftId, fileName, ...chosenOptions }: ExportRequest,
  options: TaskOptions = {},
): Promise<{ pdfRecord: ExportRecord; csvRecord: ExportRecord }> {
  const task = new Task(options);
  const exportOptions = { ...DEFAULT_EXPORT_OPTIONS, ...chosenOptions };
  const { draft, outline } = readValidDraft(storage, draftId);
  const pairId = createId();
  const creationDate = new Date();
  const baseName = formatExportBaseName(fileName, creationDate);

  function getPath(kind: ExportRecord['kind']): string {
    return `${getExportDirectory(pairId)}/${baseName}.${kind}`;
  }

  function createRecord(kind: ExportRecord['kind'], size: number): ExportRecord {
    return {
      id: createId(),
      draftId,
      documentName: draft.name,
      pairId,
      kind,
      fileName: `${baseName}.${kind}`,
      path: getPath(kind),
      size,
      itemCount: outline.length,
      createdAt: creationDate.toISOString(),
    };
  }

  return runFileOperation(storage, {
    failureSummary: FAILURE_SUMMARY,
    outputPath: getPath('pdf'),
    outputByteCount: draft.fileSize,
    deletePartialFiles: () => deleteExportPair(storage, pairId),
    async run() {
      const pdfSize = await withSourcePdf(storage, draft, task, async (pdf) => {
        task.startStage('writingOutline');
        const update = await buildOutlineUpdate(pdf, outline, exportOptions, task);
        const paths = { sourcePath: draft.storedPdfPath, destinationPath: getPath('pdf') };
        await writeUpdatedCopy(storage, { pdf, update, ...paths }, task);
        return update.endOffset;
      });
      const csvSize = await writeCsvFile(storage, getPath('csv'), outline, task);
      const pdfRecord = createRecord('pdf', pdfSize);
      const csvRecord = createRecord('csv', csvSize);
      task.throwIfCancelled();
      saveExportRecords(storage, [pdfRecord, csvRecord]);
      return { pdfRecord, csvRecord };
    },
  });
}

function readValidDraft(storage: FileStorage, draftId: string): { draft: Draft; outline: Outline } {
  try {
    const draft = readDraft(storage, draftId);
    if (storage.getFileSize(draft.storedPdfPath) !== draft.fileSize) throw new MissingSourceError();
    const outline = buildOutline(readItems(storage, draftId));
    if (getValidationState(validateOutline(outline, draft.pageCount)) !== 'errors') {
      return { draft, outline };
    }
  } catch (error) {
    throw toUserFacingError(error, FAILURE_SUMMARY);
  }
  throw new UserFacingError('The outline has errors', 'Fix them in Validate, then export again.');
}
