import { normalizeTitle } from '@/core/outline/normalizeTitle';

describe('normalizeTitle', () => {
  it('replaces each run of control characters with one space', () => {
    expect(normalizeTitle('A\r\n\tB\u2028C\u0085D')).toBe('A B C D');
  });

  it('trims the title', () => {
    expect(normalizeTitle('  Tides\0')).toBe('Tides');
  });

  it('cuts at 255 code points, not code units', () => {
    expect(normalizeTitle('📚'.repeat(300))).toBe('📚'.repeat(255));
  });

  it('trims a space that the cut leaves at the end', () => {
    expect(normalizeTitle(`${'a'.repeat(254)} b`)).toBe('a'.repeat(254));
  });

  it('replaces a lone surrogate', () => {
    expect(normalizeTitle('A\ud83d')).toBe('A\ufffd');
  });
});
