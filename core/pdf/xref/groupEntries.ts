interface EntryGroup<Entry> {
  firstObjectNumber: number;
  entries: Entry[];
}

/** Sorts entries by object number and splits them into runs of consecutive numbers. */
export function groupEntries<Entry>(entries: ReadonlyMap<number, Entry>): EntryGroup<Entry>[] {
  const groups: EntryGroup<Entry>[] = [];
  for (const firstObjectNumber of entries.keys()) {
    if (entries.has(firstObjectNumber - 1)) continue;
    const run: Entry[] = [];
    let entry = entries.get(firstObjectNumber);
    while (entry !== undefined) {
      run.push(entry);
      entry = entries.get(firstObjectNumber + run.length);
    }
    groups.push({ firstObjectNumber, entries: run });
  }
  return groups.sort((first, second) => first.firstObjectNumber - second.firstObjectNumber);
}
