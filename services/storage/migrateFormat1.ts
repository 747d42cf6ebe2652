// This module imports none of the app's types, because it must go on producing format 2 after they
// change.

import { z } from 'zod';

interface Format1Item {
  pageNumber: number | null;
  /** JSON stores a non-finite coordinate as null. */
  destinationTop?: number | null;
}

/** For speed, the items are validated only after the migration. */
const format1FileSchema = z.object({ items: z.custom<Format1Item[]>(Array.isArray) });

/** Converts items.json to format 2, where `target` supersedes `pageNumber` and `destinationTop`. */
export function migrateFormat1Items(content: unknown): unknown {
  const { items } = format1FileSchema.parse(content);
  return { items: items.map((item) => ({ ...item, target: createFormat2Target(item) })) };
}

function createFormat2Target({ pageNumber, destinationTop: top }: Format1Item): object {
  if (pageNumber === null) return { kind: 'none' };
  const position = typeof top === 'number' ? { pageNumber, top } : undefined;
  return { kind: 'page', pageNumber, position };
}
