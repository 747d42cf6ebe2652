import type { Task } from '../../Task';
import { mapInSlices } from '../../collections';
import type { LocatedEntry } from './types';

const INDENT_TOLERANCE_POINTS = 2;
/** Bounds the search where titles are centred, so that each has its own indent. */
const MAX_INDENTS_PER_STYLE = 4;

/**
 * Pages and columns may have different margins. Shifts the indents of each column so that as many
 * entries as possible line up with earlier entries whose headings have the same style.
 */
export async function alignIndents<Item extends LocatedEntry>(
  items: readonly Item[],
  task: Task,
): Promise<Item[]> {
  const indentsByStyle = new Map<string, number[]>();
  const getDeviations = (item: LocatedEntry): number[] =>
    (indentsByStyle.get(getStyleKey(item)) ?? []).map((indent) =>
      Math.round(item.entry.indent - indent),
    );

  const columns = await mapInSlices(splitIntoColumns(items), task, (column) => {
    const shift = findBestShift(column.map(getDeviations));
    return column.map((item) => {
      const alignedItem = { ...item, entry: { ...item.entry, indent: item.entry.indent - shift } };
      const indents = indentsByStyle.get(getStyleKey(item)) ?? [];
      if (
        item.block?.isHeading &&
        indents.length < MAX_INDENTS_PER_STYLE &&
        !includesShift(getDeviations(alignedItem), 0)
      ) {
        indentsByStyle.set(getStyleKey(item), [...indents, alignedItem.entry.indent]);
      }
      return alignedItem;
    });
  });
  return columns.flat();
}

function splitIntoColumns<Item extends LocatedEntry>(items: readonly Item[]): Item[][] {
  const columns: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1]?.entry;
    if (previous?.pageNumber !== item.entry.pageNumber || previous.baseline > item.entry.baseline) {
      columns.push([]);
    }
    columns.at(-1)?.push(item);
  });
  return columns;
}

function getStyleKey({ block }: LocatedEntry): string {
  return block?.isHeading ? String(block.font.id) : '';
}

/** Returns 0 unless another shift aligns more entries, and most of the column. */
function findBestShift(deviationsByEntry: readonly number[][]): number {
  const countAligned = (shift: number): number =>
    deviationsByEntry.filter((deviations) => includesShift(deviations, shift)).length;
  let bestShift = 0;
  let bestCount = Math.max(countAligned(0), deviationsByEntry.length / 2);
  for (const shift of new Set(deviationsByEntry.flat())) {
    const count = countAligned(shift);
    if (count > bestCount) {
      bestShift = shift;
      bestCount = count;
    }
  }
  return bestShift;
}

function includesShift(deviations: readonly number[], shift: number): boolean {
  return deviations.some((deviation) => Math.abs(deviation - shift) <= INDENT_TOLERANCE_POINTS);
}
