import { findPageHeadings } from '@/core/detection/headings/findPageHeadings';
import { joinNumberLabels } from '@/core/detection/headings/joinNumberLabels';
import { BODY_STYLE, buildPage, createHeading } from '@/test/fixtures/documentText';

function joinLines(...lines) {
  return joinNumberLabels(findPageHeadings(buildPage(lines), BODY_STYLE));
}

describe('joinNumberLabels', () => {
  it('gives the heading the position of its label and the style of its title', () => {
    const headings = joinLines(
      createHeading('Chapter 3', 12, { y: 100 }),
      createHeading('Tides', 24),
    );

    expect(headings).toMatchObject([
      { title: 'Chapter 3 Tides', baseline: 100, style: { fontSize: 24 } },
    ]);
  });

  it('joins a word, a number and a title on three lines', () => {
    const headings = joinLines(
      createHeading('CHAPTER', 12),
      createHeading('3', 40),
      createHeading('Tides', 24),
    );

    expect(headings).toMatchObject([{ title: 'CHAPTER 3 Tides' }]);
  });

  it('keeps an untitled chapter apart from its first numbered section', () => {
    const headings = joinLines(createHeading('Chapter 3', 24), createHeading('3.1 Ebb', 14));

    expect(headings).toMatchObject([{ title: 'Chapter 3' }, { title: '3.1 Ebb' }]);
  });

  it('joins a number in words to its title', () => {
    const headings = joinLines(createHeading('TWO', 14), createHeading('Tides', 24));

    expect(headings).toMatchObject([{ title: 'TWO Tides' }]);
  });

  it('joins an ornamental letter in another font to its title', () => {
    const headings = joinLines(
      createHeading('A', 72, { font: 'Sans' }),
      createHeading('Tables', 18),
    );

    expect(headings).toMatchObject([{ title: 'A Tables' }]);
  });
});
