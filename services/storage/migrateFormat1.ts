import { z } from 'zod';

import { createPageTarget } from '@/core/outline/bookmark';

const itemSchema = z.looseObject({
  pageNumber: z.number().nullable(),
  destinationTop: z.number().optional().catch(undefined),
});

const fileSchema = z.looseObject({ items: z.array(itemSchema).optional() });

/** Converts the content of a format 1 file to format 2, in which each item has a `target`. */
export function migrateFormat1(value: unknown): unknown {
  const file = fileSchema.parse(value);
  const items = file.items?.map((item) => ({
    ...item,
    target: createPageTarget(item.pageNumber, item.destinationTop),
  }));
  return { ...file, items };
}
