import { getGlyphNameText } from '@/core/pdf/text/fonts/glyphNames';

describe('getGlyphNameText', () => {
  it.each([
    ['eacute', 'é'],
    ['ffi', 'ffi'],
    ['uni04160041', 'ЖA'],
    ['u1D400', '𝐀'],
    ['T_h.liga', 'Th'],
    ['Asmall', 'a'],
    ['sevenoldstyle', '7'],
    ['Scommaaccent', 'Ș'],
    ['kcommaaccent', 'ķ'],
    ['afii10023', 'Ё'],
    ['afii10097', 'я'],
    ['afii10103', 'і'],
    ['afii57690', 'ת'],
  ])('reads %s as %s', (glyphName, expected) => {
    expect(getGlyphNameText(glyphName)).toBe(expected);
  });

  it.each(['g42', '.notdef', 'f_g42', 'constructor'])('has no text for %s', (glyphName) => {
    expect(getGlyphNameText(glyphName)).toBeUndefined();
  });
});
