import { DamagedPdfError } from '../pdfErrors';

const TIFF_PREDICTOR = 2;
const FIRST_PNG_PREDICTOR = 10;

const PNG_SUB = 1;
const PNG_UP = 2;
const PNG_AVERAGE = 3;
const PNG_PAETH = 4;

interface PredictorParameters {
  predictor: number;
  colorCount: number;
  bitsPerComponent: number;
  columnCount: number;
}

/** Reverses the predictor of a Flate or LZW filter (ISO 32000-1, 7.4.4.4). pdf-lib ignores it. */
export function reversePredictor(data: Uint8Array, parameters: PredictorParameters): Uint8Array {
  const { predictor, colorCount, bitsPerComponent, columnCount } = parameters;
  if (predictor < TIFF_PREDICTOR) return data;

  const pixelBytes = Math.ceil((colorCount * bitsPerComponent) / 8);
  const rowBytes = Math.ceil((columnCount * colorCount * bitsPerComponent) / 8);
  const isPng = predictor >= FIRST_PNG_PREDICTOR;
  if (pixelBytes < 1 || rowBytes < 1 || (!isPng && bitsPerComponent !== 8)) {
    throw new DamagedPdfError(`Unsupported predictor parameters ${JSON.stringify(parameters)}`);
  }

  const output = new Uint8Array(data.length);
  let inputIndex = 0;
  let outputIndex = 0;
  while (inputIndex < data.length) {
    // The 8-bit TIFF predictor equals PNG's Sub filter without the filter type byte.
    const filterType = isPng ? data[inputIndex++] : PNG_SUB;
    const rowStart = outputIndex;
    const rowEnd = rowStart + Math.min(rowBytes, data.length - inputIndex);
    for (; outputIndex < rowEnd; outputIndex++) {
      const above = output[outputIndex - rowBytes] ?? 0;
      let prediction = above;
      if (filterType !== PNG_UP) {
        const leftIndex = outputIndex - pixelBytes >= rowStart ? outputIndex - pixelBytes : -1;
        const upperLeft = output[leftIndex - rowBytes] ?? 0;
        prediction = predictByte(filterType, output[leftIndex] ?? 0, above, upperLeft);
      }
      output[outputIndex] = (data[inputIndex++] ?? 0) + prediction;
    }
  }
  return output.subarray(0, outputIndex);
}

function predictByte(
  filterType: number | undefined,
  left: number,
  above: number,
  upperLeft: number,
): number {
  if (filterType === PNG_SUB) return left;
  if (filterType === PNG_AVERAGE) return (left + above) >> 1;
  if (filterType !== PNG_PAETH) return 0;

  const leftDistance = Math.abs(above - upperLeft);
  const aboveDistance = Math.abs(left - upperLeft);
  const upperLeftDistance = Math.abs(left + above - 2 * upperLeft);
  if (leftDistance <= aboveDistance && leftDistance <= upperLeftDistance) return left;
  return aboveDistance <= upperLeftDistance ? above : upperLeft;
}
