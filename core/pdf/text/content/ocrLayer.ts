import { PDFBool, type PDFDict } from 'pdf-lib';

import type { PdfReader } from '../../PdfReader';
import { countCharacters } from '../layout/ocrWords';
import type { TextRun } from '../layout/types';
import type { GraphicsState } from './graphicsState';

export interface PaintedImage {
  /** In square points. */
  area: number;
  /** It has one bit per pixel, as scanners write and slide backgrounds do not. */
  isBilevel: boolean;
  /** How many of the page's runs lie under it: those shown earlier, or 0 if it is transparent. */
  coveredRunCount: number;
}

/** A scan can have a blank border, and can be cut into strips, whose areas add up. */
const MIN_SCAN_AREA_FRACTION = 0.8;

/** Reads only the image's dictionary, never its data. */
export function describeImage(
  reader: PdfReader,
  image: PDFDict,
  { matrix, fillAlpha }: GraphicsState,
  precedingRunCount: number,
): PaintedImage {
  const isOpaque =
    fillAlpha === 1 &&
    reader.getValue(image, 'ImageMask') !== PDFBool.True &&
    reader.getValue(image, 'SMask') === undefined &&
    reader.getValue(image, 'Mask') === undefined;
  return {
    area: Math.abs(matrix.a * matrix.d - matrix.b * matrix.c),
    isBilevel: reader.getNumber(image, 'BitsPerComponent') === 1,
    coveredRunCount: isOpaque ? precedingRunCount : 0,
  };
}

/**
 * Text is an OCR layer if most of its characters are invisible, if images that fill the page cover
 * most of them, or if bilevel images fill the page. Visible text over a photograph is typeset.
 */
export function isOcrLayer(runs: TextRun[], images: PaintedImage[], pageArea: number): boolean {
  const invisibleRuns = runs.filter((run) => run.format.isInvisible);
  if (invisibleRuns.length > 0 && countCharacters(invisibleRuns) > countCharacters(runs) / 2) {
    return true;
  }

  const scanArea = images
    .filter((image) => image.isBilevel || image.coveredRunCount > runs.length / 2)
    .reduce((area, image) => area + image.area, 0);
  return runs.length > 0 && scanArea >= MIN_SCAN_AREA_FRACTION * pageArea;
}
