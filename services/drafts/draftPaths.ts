export const DRAFTS_DIRECTORY = 'drafts';

export function getDraftDirectory(draftId: string): string {
  return `${DRAFTS_DIRECTORY}/${draftId}`;
}

export function getDraftFilePath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/draft.json`;
}

export function getItemsPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/items.json`;
}

export function getSourcePdfPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/source.pdf`;
}

export function getSourceIndexPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/sourceIndex.json`;
}

export function getPastedTextPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/pastedText.json`;
}

/** Exists only while a draft is being deleted together with its exports. */
export function getDeleteExportsMarkerPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/deleteExports`;
}
