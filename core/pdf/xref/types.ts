import type { PDFDict } from 'pdf-lib';

/** ISO 32000-1, Annex C. */
export const MAX_OBJECT_NUMBER = 8_388_607;
export const MAX_GENERATION_NUMBER = 65_535;

export type UsedXrefEntry =
  | { type: 'uncompressed'; offset: number; generationNumber: number }
  | { type: 'compressed'; streamObjectNumber: number; index: number };

export type XrefEntry = UsedXrefEntry | { type: 'free' };

export type XrefKind = 'table' | 'stream';

/** The entries of consecutive object numbers, each decoded when it is read. */
export interface XrefSubsection {
  firstObjectNumber: number;
  entryCount: number;
  readEntry: (index: number) => XrefEntry;
}

export interface XrefSection {
  kind: XrefKind;
  trailer: PDFDict;
  /** In ascending order of object number. */
  subsections: XrefSubsection[];
}
