// Coordinates are in points from the top left corner of the page as displayed, after /Rotate. A page
// whose text is sideways, upside down or in vertical writing is turned further, so that it is level.

/** A part of a line in one font, size and colour, without a wide gap. */
export interface TextSpan {
  text: string;
  left: number;
  right: number;
  fontSize: number;
  /** `/BaseFont` without its subset prefix. */
  fontName: string;
  isBold: boolean;
  isItalic: boolean;
  isMonospace: boolean;
  /** The fill colour as 0xRRGGBB, so 0 is black. It is approximate outside RGB and grey. */
  color: number;
}

/** Consecutive text on one baseline. The font and colour are those of most of its characters. */
export interface TextLine extends TextSpan {
  baseline: number;
  /** See `PagePosition.top`. Absent on a page rotated by 90 or 270 degrees, or turned further. */
  destinationTop?: number;
  /** 1 to 6 if the line is tagged H1 to H6. Some producers also tag body text so. */
  headingLevel?: number;
  /** In reading order, so from right to left in a Hebrew or Arabic line. */
  spans: TextSpan[];
}

export interface PageText {
  pageNumber: number;
  width: number;
  height: number;
  /** The text is the OCR layer of a scan, so its fonts, sizes and positions are estimates. */
  isOcr: boolean;
  /** In content stream order. */
  lines: TextLine[];
}

/** A link annotation whose destination is a page of the same document. */
export interface PageLink {
  left: number;
  top: number;
  right: number;
  bottom: number;
  targetPageNumber: number;
  /** Tells apart the destinations on one page. */
  targetTop?: number;
}

/** The text of an open PDF, read one page at a time. Page numbers are 1-based. */
export interface DocumentText {
  pageCount: number;
  readPageText: (pageNumber: number) => Promise<PageText>;
  readPageLinks: (pageNumber: number) => Promise<PageLink[]>;
  /** Returns one label per page, or null if the PDF has no `/PageLabels`. */
  readPageLabels: () => string[] | null;
}
