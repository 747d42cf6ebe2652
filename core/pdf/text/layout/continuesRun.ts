import type { TextFormat, TextRun } from './types';

/** Absorbs rounding in coordinates, and is below any superscript or subscript offset. */
const MAX_BASELINE_DRIFT_EM = 0.05;

/** Whether text in `format` on `baseline` can be part of `run`. */
export function continuesRun(run: TextRun, format: TextFormat, baseline: number): boolean {
  const sharesBaseline =
    run.baseline === baseline ||
    Math.abs(run.baseline - baseline) < MAX_BASELINE_DRIFT_EM * run.fontSize;
  return sharesBaseline && (run.format === format || hasSameAppearance(run.format, format));
}

function hasSameAppearance(first: TextFormat, second: TextFormat): boolean {
  return (
    first.style === second.style &&
    first.fontSize === second.fontSize &&
    first.color === second.color &&
    first.isBold === second.isBold &&
    first.isInvisible === second.isInvisible
  );
}
