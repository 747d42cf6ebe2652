import { hasLineNumbers, removeLineNumbers } from '@/core/detection/pages/lineNumbers';
import { buildPage, createParagraph } from '@/test/fixtures/documentText';

const TITLES = ['Facts', 'Argument', 'Remedy', 'Costs', 'Service'];
const NUMBERED_PAGE = buildPage(TITLES.map((title, index) => ({ text: `${index + 1} *${title}` })));
const PROSE_PAGE = buildPage(createParagraph());

describe('hasLineNumbers', () => {
  it('accepts consecutive numbers on most pages', () => {
    expect(hasLineNumbers([PROSE_PAGE, NUMBERED_PAGE, NUMBERED_PAGE])).toBe(true);
  });

  it('rejects the numbered chapters of one contents page', () => {
    expect(hasLineNumbers([NUMBERED_PAGE, PROSE_PAGE, PROSE_PAGE])).toBe(false);
  });
});

describe('removeLineNumbers', () => {
  it('keeps the text beside each number', () => {
    expect(removeLineNumbers(NUMBERED_PAGE).lines.map((line) => line.text)).toEqual(TITLES);
  });
});
