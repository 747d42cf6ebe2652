/** Keeps the selected entries. Each one moves up a level for every ancestor that is not selected. */
export function selectEntries<Entry extends { level: number }>(
  entries: readonly Entry[],
  isSelected: (entry: Entry, index: number) => boolean,
): Entry[] {
  const selectedEntries: Entry[] = [];
  const removedAncestorLevels: number[] = [];
  entries.forEach((entry, index) => {
    while ((removedAncestorLevels.at(-1) ?? -Infinity) >= entry.level) removedAncestorLevels.pop();
    if (isSelected(entry, index)) {
      selectedEntries.push({ ...entry, level: entry.level - removedAncestorLevels.length });
    } else {
      removedAncestorLevels.push(entry.level);
    }
  });
  return selectedEntries;
}
