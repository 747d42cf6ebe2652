import type { Glyph } from './glyph';

/** Returns the glyph of the character code that starts at `bytes[index]`. */
type GlyphLoader = (bytes: Uint8Array, index: number) => Glyph;

/** A font's glyphs by character code. Each glyph of one or two bytes is loaded once. */
export class GlyphTable {
  /** A caller that cannot afford a call per glyph can look here before it calls `getGlyph`. */
  readonly oneByteGlyphs = createByteTable<Glyph>();
  /** By first byte, then by second byte. */
  readonly twoByteGlyphs = createByteTable<(Glyph | undefined)[]>();
  private readonly loadGlyph: GlyphLoader;

  constructor(loadGlyph: GlyphLoader) {
    this.loadGlyph = loadGlyph;
  }

  getGlyph(bytes: Uint8Array, index: number): Glyph {
    const firstByte = bytes[index] ?? 0;
    const secondByte = bytes[index + 1] ?? 0;
    const knownGlyph = this.oneByteGlyphs[firstByte] ?? this.twoByteGlyphs[firstByte]?.[secondByte];
    if (knownGlyph !== undefined) return knownGlyph;

    const glyph = this.loadGlyph(bytes, index);
    if (glyph.codeLength === 1) this.oneByteGlyphs[firstByte] = glyph;
    if (glyph.codeLength === 2) {
      (this.twoByteGlyphs[firstByte] ??= createByteTable())[secondByte] = glyph;
    }
    return glyph;
  }
}

function createByteTable<Value>(): (Value | undefined)[] {
  return new Array<Value | undefined>(256).fill(undefined);
}
