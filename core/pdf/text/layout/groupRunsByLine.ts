import type { TextRun } from './types';

/** Runs whose baselines are closer than this, such as a word and its superscript, share a line. */
const MAX_BASELINE_OFFSET_EM = 0.5;
/** The offset is also limited by the smaller size, so that a drop cap does not join two lines. */
const MAX_SMALLER_BASELINE_OFFSET_EM = 0.9;
/** Runs that overlap by more than this are different texts, such as a stamp over a header. */
const MAX_OVERLAP_EM = 0.7;
/** A smaller run is a superscript or subscript, and does not move the line's baseline. */
const MIN_BODY_SIZE_RATIO = 0.9;
/** Bounds the search for overlaps, which is quadratic. */
const MAX_LINE_RUN_COUNT = 500;

/** Yields each group of consecutive runs that share a baseline, sorted from left to right. */
export function* groupRunsByLine(runs: TextRun[]): Generator<TextRun[]> {
  for (let index = 0, firstRun = runs[0]; firstRun !== undefined; firstRun = runs[index]) {
    const line = [firstRun];
    // The latest run of full size, so that a line may slope, as in a skewed scan.
    let bodyRun = firstRun;
    let maxLeft = firstRun.left;
    let isSorted = true;

    for (let run = runs[++index]; run !== undefined; run = runs[++index]) {
      if (line.length >= MAX_LINE_RUN_COUNT || !sharesBaseline(run, bodyRun)) break;
      if (run.left >= maxLeft) maxLeft = run.left;
      else if (overlapsLine(run, line)) break;
      else isSorted = false;
      line.push(run);
      if (run.fontSize >= MIN_BODY_SIZE_RATIO * bodyRun.fontSize) bodyRun = run;
    }
    yield isSorted ? line : line.sort(compareCenters);
  }
}

/** Kerning can move a run's left edge, but not its centre, past a narrow run before it. */
function compareCenters(run: TextRun, otherRun: TextRun): number {
  return run.left + run.right - (otherRun.left + otherRun.right);
}

function sharesBaseline(run: TextRun, bodyRun: TextRun): boolean {
  if (run.baseline === bodyRun.baseline) return true;
  const offset = Math.abs(run.baseline - bodyRun.baseline);
  return (
    offset < MAX_BASELINE_OFFSET_EM * Math.max(run.fontSize, bodyRun.fontSize) &&
    offset < MAX_SMALLER_BASELINE_OFFSET_EM * Math.min(run.fontSize, bodyRun.fontSize)
  );
}

function overlapsLine({ left, right, fontSize }: TextRun, line: TextRun[]): boolean {
  const maxOverlap = MAX_OVERLAP_EM * fontSize;
  return line.some((run) => Math.min(right, run.right) - Math.max(left, run.left) > maxOverlap);
}
