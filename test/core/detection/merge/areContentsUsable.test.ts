import { areContentsUsable } from '@/core/detection/merge/areContentsUsable';
import { BODY_STYLE } from '@/test/fixtures/documentText';

const PAGE_NUMBERS = [10, 20, 30, 40, 50];
const HEADINGS = PAGE_NUMBERS.map((pageNumber) => ({
  confidence: 'likely',
  heading: { pageNumber },
}));
const SCAN_STYLE = { ...BODY_STYLE, isRecognized: true };

function createSections(pageNumbers, needsReview = false) {
  return pageNumbers.map((pageNumber) => ({ entry: { pageNumber, needsReview } }));
}

describe('areContentsUsable', () => {
  it('accepts contents that span the headings', () => {
    expect(areContentsUsable(createSections([10, 50]), HEADINGS, BODY_STYLE)).toBe(true);
  });

  it('rejects the contents of one chapter', () => {
    expect(areContentsUsable(createSections([10, 12, 14]), HEADINGS, BODY_STYLE)).toBe(false);
  });

  it('rejects the contents of a scan if their titles are not found', () => {
    expect(areContentsUsable(createSections(PAGE_NUMBERS, true), HEADINGS, SCAN_STYLE)).toBe(false);
  });

  it('accepts such contents if the scan has no headings', () => {
    expect(areContentsUsable(createSections(PAGE_NUMBERS, true), [], SCAN_STYLE)).toBe(true);
  });
});
