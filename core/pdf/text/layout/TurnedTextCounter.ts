import type { TextFont } from '../fonts/types';
import type { Matrix } from '../matrix';
import type { Operand } from '../syntax/ContentLexer';
import { countCharacters } from './ocrWords';
import type { TextRun } from './types';

/** In quarter turns, so about 5 degrees. A diagonal watermark is in no direction. */
const MAX_ANGLE_ERROR = 0.06;
/** Less sideways text is a stamp in the margin of a scan, or the labels of a chart. */
const MIN_SIDEWAYS_BYTE_COUNT = 200;

/** Counts the text of a page that is left out because it is not level, by its direction. */
export class TurnedTextCounter {
  /** By the number of clockwise quarter turns of the page that would make the text level. */
  private readonly byteCounts = [0, 0, 0, 0];
  private verticalByteCount = 0;

  /** The matrix is from text space to the page. */
  addText(elements: Operand[], { isVertical }: TextFont, { a, b, c, d }: Matrix): void {
    const angle = (isVertical ? Math.atan2(-d, -c) : Math.atan2(b, a)) / (Math.PI / 2);
    const turnCount = (4 - Math.round(angle)) % 4;
    if (!(Math.abs(angle - Math.round(angle)) <= MAX_ANGLE_ERROR) || turnCount === 0) return;
    let byteCount = 0;
    for (const element of elements) {
      if (typeof element === 'object') byteCount += element.end - element.start;
    }
    this.byteCounts[turnCount] = (this.byteCounts[turnCount] ?? 0) + byteCount;
    if (isVertical) this.verticalByteCount += byteCount;
  }

  /**
   * Returns the clockwise rotation in degrees at which the page must be read, or 0. A page is
   * turned if most of its text is in vertical writing, or if all of it is sideways or upside down.
   * So a sideways table under a level heading is left out, and the heading is kept.
   */
  findReadingRotation(levelRuns: TextRun[]): number {
    const maxByteCount = Math.max(...this.byteCounts);
    if (maxByteCount === 0) return 0;
    // A vertical font has two bytes per character.
    const isVertical = this.verticalByteCount / 2 > countCharacters(levelRuns);
    const isSideways = levelRuns.length === 0 && maxByteCount >= MIN_SIDEWAYS_BYTE_COUNT;
    return isVertical || isSideways ? 90 * this.byteCounts.indexOf(maxByteCount) : 0;
  }
}
