import type { PDFDict } from 'pdf-lib';

import type { Task } from '../../Task';
import { getUnresolved } from '../objects/ObjectResolver';
import { groupEntries } from './groupEntries';
import type { UsedXrefEntry, XrefEntry, XrefKind, XrefSection, XrefSubsection } from './types';

/** Reading the clock takes nearly as long as reading an entry. */
const YIELD_CHECK_INTERVAL = 16;

/** The cross-reference information of a whole file: where each object is. */
export class Xref {
  readonly kind: XrefKind;
  readonly trailer: PDFDict;
  /** The offset of the newest section, or null if the xref was rebuilt by scanning the file. */
  readonly offset: number | null;
  readonly sections: readonly XrefSection[];

  /** `sections` are ordered from newest to oldest. */
  constructor(sections: readonly [XrefSection, ...XrefSection[]], offset: number | null) {
    this.sections = sections;
    this.kind = sections[0].kind;
    this.trailer = sections[0].trailer;
    this.offset = offset;
  }

  /** Creates a rebuilt xref, which is not stored in the file. */
  static fromEntries(kind: XrefKind, trailer: PDFDict, entries: Map<number, XrefEntry>): Xref {
    const subsections = groupEntries(entries).map((group) => ({
      firstObjectNumber: group.firstObjectNumber,
      entryCount: group.entries.length,
      readEntry: (index: number): XrefEntry => group.entries[index] ?? { type: 'free' },
    }));
    return new Xref([{ kind, trailer, subsections }], null);
  }

  /** Checks the trailers of all revisions. */
  hasTrailerKey(key: string): boolean {
    return this.sections.some((section) => getUnresolved(section.trailer, key) !== undefined);
  }

  /** Returns undefined for a free or unlisted object. */
  getEntry(objectNumber: number): UsedXrefEntry | undefined {
    if (!Number.isInteger(objectNumber) || objectNumber < 1) return undefined;
    const { sections } = this;
    for (let index = 0, section = sections[0]; section !== undefined; section = sections[++index]) {
      const entry = findEntry(section, objectNumber);
      if (entry !== undefined) return entry.type === 'free' ? undefined : entry;
    }
    return undefined;
  }

  /** Returns one more than the highest listed object number, whatever /Size says. */
  getSize(): number {
    return getListedSize(this.sections);
  }

  /** Calls `visit` with the current entry of each object in use, in ascending order. */
  async visitEntries(
    task: Task,
    visit: (objectNumber: number, entry: UsedXrefEntry) => void,
  ): Promise<void> {
    const total = this.getSize();
    let objectNumber = 1;
    let visitedCount = 0;
    const hasOneSection = this.sections.length === 1;
    for (const { firstObjectNumber, entryCount, readEntry } of this.listSubsections()) {
      objectNumber = Math.max(objectNumber, firstObjectNumber);
      for (; objectNumber < firstObjectNumber + entryCount; objectNumber++) {
        const entry = hasOneSection
          ? readEntry(objectNumber - firstObjectNumber)
          : this.getEntry(objectNumber);
        if (entry !== undefined && entry.type !== 'free') visit(objectNumber, entry);
        if (++visitedCount % YIELD_CHECK_INTERVAL === 0 && task.isYieldDue()) {
          await task.yieldToEventLoop({ completed: objectNumber, total });
        }
      }
    }
  }

  private listSubsections(): XrefSubsection[] {
    return this.sections
      .flatMap((section) => section.subsections)
      .sort((first, second) => first.firstObjectNumber - second.firstObjectNumber);
  }
}

export function getListedSize(sections: readonly XrefSection[]): number {
  return sections
    .flatMap((section) => section.subsections)
    .reduce(
      (size, { firstObjectNumber, entryCount }) => Math.max(size, firstObjectNumber + entryCount),
      1,
    );
}

export function findEntry(section: XrefSection, objectNumber: number): XrefEntry | undefined {
  let low = 0;
  let high = section.subsections.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const subsection = section.subsections[middle];
    if (subsection === undefined) break;
    const index = objectNumber - subsection.firstObjectNumber;
    if (index < 0) high = middle - 1;
    else if (index >= subsection.entryCount) low = middle + 1;
    else return subsection.readEntry(index);
  }
  return undefined;
}
