// This module imports none of the app's types, because it must go on producing format 2 after they
// change.

import { z } from 'zod';

const format1ItemSchema = z.looseObject({
  pageNumber: z.number().nullable(),
  // JSON stores a non-finite coordinate as null.
  destinationTop: z.number().optional().catch(undefined),
});

const format1ItemsFileSchema = z.object({ items: z.array(format1ItemSchema) });

/** Converts items.json to format 2, where `target` replaces `pageNumber` and `destinationTop`. */
export function migrateFormat1Items(content: unknown): unknown {
  const { items } = format1ItemsFileSchema.parse(content);
  return {
    items: items.map(({ pageNumber, destinationTop, ...item }) => ({
      ...item,
      target: createFormat2Target(pageNumber, destinationTop),
    })),
  };
}

function createFormat2Target(pageNumber: number | null, top: number | undefined): object {
  if (pageNumber === null) return { kind: 'none' };
  const position = top === undefined ? undefined : { pageNumber, top };
  return { kind: 'page', pageNumber, position };
}
