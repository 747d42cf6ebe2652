import { indentLines, outdentLines } from '@/features/outlineImport/indentLines';

/** Applies `editLines` to a text in which "[" and "]" mark the selection. */
function editMarkedText(editLines, markedText) {
  const selection = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  const {
    text,
    selection: { start, end },
  } = editLines(markedText.replace(/[[\]]/g, ''), selection);
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
}

describe('indentLines', () => {
  it.each([
    ['the line of the cursor', 'Seas\nTi[]des\nIce', 'Seas\n    Ti[]des\nIce'],
    ['an empty last line', 'Seas\n[]', 'Seas\n    []'],
    ['the selected lines only', 'S[eas\nTides\n]Ice', '    S[eas\n    Tides\n]Ice'],
    ['with the indent in use', 'Seas\n\tTides\n[]Waves', 'Seas\n\tTides\n\t[]Waves'],
  ])('indents %s', (_, markedText, expected) => {
    expect(editMarkedText(indentLines, markedText)).toBe(expected);
  });
});

describe('outdentLines', () => {
  it.each([
    ['removes one indent', 'Seas\n  Tides\n    Neap[]', 'Seas\n  Tides\n  Neap[]'],
    ['leaves a top-level line', 'Seas\nIce[]', 'Seas\nIce[]'],
    ['keeps the cursor on its line', 'Seas\n[]  Tides', 'Seas\n[]Tides'],
  ])('%s', (_, markedText, expected) => {
    expect(editMarkedText(outdentLines, markedText)).toBe(expected);
  });
});
