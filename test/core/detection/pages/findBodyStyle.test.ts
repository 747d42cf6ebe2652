import { findBodyStyle } from '@/core/detection/pages/findBodyStyle';
import {
  BODY_STYLE,
  buildPage,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';

describe('findBodyStyle', () => {
  it('returns the font and line spacing of the paragraphs', () => {
    expect(findBodyStyle([buildPage(createSection('Tides'))])).toEqual(BODY_STYLE);
  });

  it('prefers prose to a greater amount of code', () => {
    const code = createParagraph({ font: 'Mono', size: 8 });

    expect(findBodyStyle([buildPage([code, code, createParagraph()])]).fontSize).toBe(10);
  });

  it('prefers prose to many short table cells', () => {
    const cells = Array(60).fill({ text: 'high tide', size: 8 });

    expect(findBodyStyle([buildPage([cells, createParagraph()])]).fontSize).toBe(10);
  });

  it('accepts a monospaced body in a typescript', () => {
    expect(findBodyStyle([buildPage(createParagraph({ font: 'Mono' }))]).isMonospace).toBe(true);
  });

  it('recognizes a scan by the changing sizes of its only font', () => {
    const lines = createParagraph().map((line, index) => ({ ...line, size: 10 + (index % 2) }));

    expect(findBodyStyle([buildPage(lines)]).isRecognized).toBe(true);
  });
});
