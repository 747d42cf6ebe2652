import { guessPages } from '@/core/pageMapping/guessPages';

function guess(printedPages, evidence = {}) {
  const entries = printedPages.map((printedPage) => ({ level: 1, title: 'Tides', printedPage }));
  return guessPages(entries, evidence).map(({ pageNumber, basis }) => `${pageNumber} ${basis}`);
}

function buildLabels(count) {
  return Array.from({ length: count }, (_, index) => String(index + 1));
}

describe('guessPages', () => {
  it('uses arabic and roman numbers as they are without evidence', () => {
    expect(guess(['vii', 12])).toEqual(['7 none', '12 none']);
  });

  it('gives no page to a prefixed label without evidence', () => {
    expect(guess(['A-1', null])).toEqual(['null none', 'null none']);
  });

  it('finds each kind of printed page among the page labels', () => {
    const pageLabels = ['Cover', 'I', 'II', '1', '2', 'A.1'];

    expect(guess(['ii', 2, 'A-1'], { pageLabels })).toEqual(['3 label', '5 label', '6 label']);
  });

  it('takes labels that equal the physical numbers for no evidence', () => {
    expect(guess([2], { pageLabels: buildLabels(5) })).toEqual(['2 none']);
  });

  it('prefers the main text to a cover with the same label', () => {
    expect(guess([1], { pageLabels: ['1', 'i', ...buildLabels(20)] })).toEqual(['3 label']);
  });

  it('follows labels that restart in a second volume', () => {
    const pageLabels = [...buildLabels(20), ...buildLabels(20)];

    expect(guess([1, 15, 1], { pageLabels })).toEqual(['1 label', '15 label', '21 label']);
  });

  it('trusts physical pages', () => {
    expect(guess([12], { hasPhysicalPages: true })).toEqual(['12 label']);
  });

  it('prefers the page that has the title to the labelled one', () => {
    const locations = [{ pageNumber: 3, isConfirmed: true }];

    expect(guess([1], { pageLabels: ['i', '1', '2'], locations })).toEqual(['3 title']);
  });

  it('does not rely on page numbers in a text that has none of the titles', () => {
    expect(guess([1], { locations: [{ pageNumber: 3, isConfirmed: false }] })).toEqual(['3 none']);
  });

  it('continues the last offset where the text gives no evidence', () => {
    const locations = [{ pageNumber: 15, isConfirmed: true }, null];

    expect(guess([1, 10], { locations })).toEqual(['15 title', '24 estimate']);
  });
});
