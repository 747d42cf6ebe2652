// Colours are 0xRRGGBB. They are only compared, so no colour profile is applied.
import { PDFArray, type PDFObject } from 'pdf-lib';

import type { PdfReader } from '../../PdfReader';

const BLACK = 0;

/** Converts one grey, three RGB or four CMYK components. Any other list, or a pattern, is black. */
export function toColor(components: readonly unknown[]): number {
  const first = Number(components[0]);
  if (components.length === 1) return packColor(first, first, first);
  const second = Number(components[1]);
  const third = Number(components[2]);
  if (components.length === 3) return packColor(first, second, third);
  const brightness = 1 - Number(components[3]);
  return packColor((1 - first) * brightness, (1 - second) * brightness, (1 - third) * brightness);
}

/** Mixes `spotColor` with white. A `tint` of 1 is the spot colour itself. */
export function applyTint(spotColor: number, tint: number): number {
  const mixChannel = (shift: number): number =>
    1 - tint * (1 - ((spotColor >> shift) & 0xff) / 255);
  return packColor(mixChannel(16), mixChannel(8), mixChannel(0));
}

/**
 * Returns the colour of a Separation space at full tint, or null for any other `colorSpace`. Only
 * an exponential tint function states that colour (ISO 32000-1, 7.10.3); the others give black.
 */
export function readSpotColor(reader: PdfReader, colorSpace: PDFObject | undefined): number | null {
  const array = reader.resolve(colorSpace);
  if (!(array instanceof PDFArray) || reader.resolveName(array.get(0)) !== 'Separation') {
    return null;
  }
  const components = reader.getNumbers(reader.resolveDict(array.get(3)), 'C1');
  return components === undefined ? BLACK : toColor(components);
}

function packColor(red: number, green: number, blue: number): number {
  return (toByte(red) << 16) | (toByte(green) << 8) | toByte(blue);
}

/** NaN gives 0. */
function toByte(component: number): number {
  if (component >= 1) return 255;
  return component > 0 ? Math.round(component * 255) : 0;
}
