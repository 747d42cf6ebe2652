import { formatExportBaseName } from '@/services/exports/exportFileName';

const DATE = new Date(2026, 2, 4, 5, 6, 7);

describe('formatExportBaseName', () => {
  it.each([
    ['Book outlined', 'Book outlined'],
    ['Café #2 章 📚', 'Café #2 章 📚'],
    ['a/b\\c:d*e?f"g<h>i|j[k]l%m', 'a_b_c_d_e_f_g_h_i_j_k_l_m'],
    ['a\nb\ud83dc', 'a_b_c'],
    ['../Book', '_Book'],
    [' Book.PDF ', 'Book'],
    [' . ', 'Outlined'],
  ])('turns %j into %j and adds the local time', (requestedName, expectedName) => {
    expect(formatExportBaseName(requestedName, DATE)).toBe(`${expectedName} 2026-03-04 050607`);
  });

  it('cuts a long name on a code point boundary, to 200 bytes with its extension', () => {
    expect(formatExportBaseName('📚'.repeat(120), DATE)).toBe(
      `${'📚'.repeat(44)} 2026-03-04 050607`,
    );
  });
});
