import { PDFDocument, PDFHexString, PDFName, type PDFRef, StandardFonts } from 'pdf-lib';

import { layOutSampleBook, PAGE_HEIGHT, PAGE_WIDTH, type PlacedHeading } from './layOutSampleBook';

/** Builds a small book with a text layer, a printed contents page and an outline. */
export async function buildSamplePdf(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const regularFont = await document.embedFont(StandardFonts.TimesRoman);
  const boldFont = await document.embedFont(StandardFonts.TimesRomanBold);
  const layout = layOutSampleBook((text, size) => regularFont.widthOfTextAtSize(text, size));

  for (const runs of layout.pages) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    page.setFont(regularFont);
    for (const { text, left, baseline, fontSize, isBold } of runs) {
      const font = isBold ? boldFont : undefined;
      page.drawText(text, { x: left, y: PAGE_HEIGHT - baseline, size: fontSize, font });
    }
  }

  const rootRef = document.context.nextRef();
  const childLinks = addOutlineItems(document, rootRef, layout.headings);
  document.context.assign(rootRef, document.context.obj({ Type: 'Outlines', ...childLinks }));
  document.catalog.set(PDFName.of('Outlines'), rootRef);
  return document.save();
}

/** Adds the depth-first `headings` below `parentRef`, and returns the entries that link to them. */
function addOutlineItems(
  document: PDFDocument,
  parentRef: PDFRef,
  headings: readonly PlacedHeading[],
): { First?: PDFRef; Last?: PDFRef; Count?: number } {
  if (headings.length === 0) return {};

  const children = headings
    .map((heading, headingIndex) => ({ ...heading, headingIndex }))
    .filter((heading) => heading.level === headings[0]?.level)
    .map((heading) => ({ ...heading, ref: document.context.nextRef() }));

  children.forEach((child, childIndex) => {
    const nextChild = children[childIndex + 1];
    const descendants = headings.slice(child.headingIndex + 1, nextChild?.headingIndex);
    const item = document.context.obj({
      Title: PDFHexString.fromText(child.title),
      Dest: [document.getPage(child.pageIndex).ref, 'XYZ', null, PAGE_HEIGHT - child.top, null],
      Parent: parentRef,
      Prev: children[childIndex - 1]?.ref,
      Next: nextChild?.ref,
      ...addOutlineItems(document, child.ref, descendants),
    });
    document.context.assign(child.ref, item);
  });
  return { First: children[0]?.ref, Last: children.at(-1)?.ref, Count: headings.length };
}
