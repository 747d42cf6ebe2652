import { decodeOutlineText } from '@/core/outlineText/decodeOutlineText';

describe('decodeOutlineText', () => {
  it('decodes UTF-8 and removes the byte order mark', () => {
    expect(decodeOutlineText(Buffer.from('\uFEFFMarées 潮 🌊'))).toBe('Marées 潮 🌊');
  });

  it.each([
    ['Latin-1', Buffer.from('Marées 4', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFTides 4', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Tides 4', 'utf16le')],
  ])('rejects %s', (_, bytes) => {
    expect(() => decodeOutlineText(bytes)).toThrow('This file is not UTF-8 text');
  });

  it('names the size limit', () => {
    expect(() => decodeOutlineText(new Uint8Array(5_000_001))).toThrow('at most 5 MB');
  });
});
