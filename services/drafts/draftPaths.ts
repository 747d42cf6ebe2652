export const DRAFTS_DIRECTORY = 'drafts';
export const DRAFT_FILE_NAME = 'draft.json';

export function getDraftDirectory(draftId: string): string {
  return `${DRAFTS_DIRECTORY}/${draftId}`;
}

export function getDraftFilePath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/${DRAFT_FILE_NAME}`;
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

export function getPreviousTextPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/previousText.json`;
}

export function getReviewPath(draftId: string): string {
  return `${getDraftDirectory(draftId)}/review.json`;
}
