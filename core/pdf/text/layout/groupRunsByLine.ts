import type { TextRun } from './types';

/** A superscript is raised by less than this part of the size of the text beside it. */
const MAX_BASELINE_OFFSET_EM = 0.5;
/** The offset is also limited by the smaller size, so that a drop cap does not join two lines. */
const MAX_SMALLER_BASELINE_OFFSET_EM = 0.9;
/** Runs that overlap by more than this are different texts, such as a stamp over a header. */
const MAX_OVERLAP_EM = 0.7;
/** A smaller run is a superscript or subscript, and does not move the line's baseline. */
const MIN_BODY_SIZE_RATIO = 0.9;
/** Bounds the search for overlaps, which is quadratic. */
const MAX_LINE_RUN_COUNT = 500;

/** Groups consecutive runs that share a baseline, and sorts each group from left to right. */
export function groupRunsByLine(runs: TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [];
  const unsortedLines = new Set<TextRun[]>();
  let line: TextRun[] = [];
  // The latest run of full size, so that a line may slope, as in a skewed scan.
  let bodyRun: TextRun | undefined;
  let maxLeft = 0;

  for (const run of runs) {
    const isBackward = run.left < maxLeft;
    if (
      bodyRun !== undefined &&
      line.length < MAX_LINE_RUN_COUNT &&
      sharesBaseline(run, bodyRun) &&
      !(isBackward && line.some((lineRun) => isOverlapping(run, lineRun)))
    ) {
      line.push(run);
      if (isBackward) unsortedLines.add(line);
      else maxLeft = run.left;
      if (run.fontSize >= MIN_BODY_SIZE_RATIO * bodyRun.fontSize) bodyRun = run;
    } else {
      line = [run];
      lines.push(line);
      bodyRun = run;
      maxLeft = run.left;
    }
  }

  for (const unsortedLine of unsortedLines) {
    // By centre, because kerning can move a run's left edge past a narrow run before it.
    unsortedLine.sort((first, second) => first.left + first.right - second.left - second.right);
  }
  return lines;
}

function sharesBaseline(run: TextRun, bodyRun: TextRun): boolean {
  if (run.baseline === bodyRun.baseline) return true;
  const offset = Math.abs(run.baseline - bodyRun.baseline);
  return (
    offset < MAX_BASELINE_OFFSET_EM * Math.max(run.fontSize, bodyRun.fontSize) &&
    offset < MAX_SMALLER_BASELINE_OFFSET_EM * Math.min(run.fontSize, bodyRun.fontSize)
  );
}

function isOverlapping(run: TextRun, otherRun: TextRun): boolean {
  const overlap = Math.min(run.right, otherRun.right) - Math.max(run.left, otherRun.left);
  return overlap > MAX_OVERLAP_EM * run.fontSize;
}
