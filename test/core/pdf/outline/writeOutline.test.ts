import fc from 'fast-check';

import { createPageTarget } from '@/core/outline/bookmark';
import { assembleBook } from '@/test/fixtures/pdfObjects';
import { exportFile, inspectFile } from '@/test/support/pdfEngine';

const entriesArbitrary = fc
  .array(
    fc.record({
      level: fc.integer({ min: 1, max: 8 }),
      title: fc.string({ unit: 'grapheme' }),
      target: fc
        .tuple(fc.integer({ min: 1, max: 3 }), fc.nat(800))
        .map(([pageNumber, top]) => createPageTarget(pageNumber, top)),
      collapsed: fc.boolean(),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map(removeLevelJumps)
  .map(expandLeaves);

function removeLevelJumps(entries) {
  let level = 0;
  return entries.map((entry) => {
    level = Math.min(entry.level, level + 1);
    return { ...entry, level };
  });
}

function expandLeaves(entries) {
  return entries.map((entry, index) => ({
    ...entry,
    collapsed: entry.collapsed && entries[index + 1]?.level > entry.level,
  }));
}

/** A is open with the closed child B, which has the child C. D follows A. */
async function exportSampleTree() {
  const entries = [1, 2, 3, 1].map((level, index) => ({
    level,
    title: 'ABCD'[index],
    target: createPageTarget(1),
    collapsed: level === 2,
  }));
  const { reader } = await inspectFile(await exportFile(assembleBook(), entries));
  const followLinks = (...keys) =>
    keys.reduce(
      (node, key) => reader.getDict(node, key),
      reader.getDict(reader.getCatalog(), 'Outlines'),
    );
  return { reader, followLinks };
}

describe('writeOutline', () => {
  it.each(['table', 'stream', 'hybrid'])(
    'writes an outline that reads back equal after an xref %s',
    async (xrefForm) => {
      const file = assembleBook({}, { xrefForm });

      await fc.assert(
        fc.asyncProperty(entriesArbitrary, async (entries) => {
          const { outline } = await inspectFile(
            await exportFile(file, entries, { destinationMode: 'keepZoom' }),
          );

          expect(outline.entries).toMatchObject(entries);
        }),
        { seed: 1, numRuns: 40 },
      );
    },
  );

  it('counts visible descendants, negatively for a collapsed item', async () => {
    const { reader, followLinks } = await exportSampleTree();

    const nodes = [
      followLinks(),
      followLinks('First'),
      followLinks('First', 'First'),
      followLinks('Last'),
    ];

    expect(nodes.map((node) => reader.getNumber(node, 'Count'))).toEqual([3, 1, -1, undefined]);
  });

  it('links an item back to its previous sibling', async () => {
    const { followLinks } = await exportSampleTree();

    expect(followLinks('Last', 'Prev')).toBe(followLinks('First'));
  });

  it('links an item back to its parent', async () => {
    const { followLinks } = await exportSampleTree();

    expect(followLinks('First', 'Last', 'Parent')).toBe(followLinks('First'));
  });
});
