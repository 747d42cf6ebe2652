import { z } from 'zod';

import type { Bookmark } from '@/core/outline/bookmark';

const pagePositionSchema = z.object({
  pageNumber: z.number(),
  // JSON stores a non-finite coordinate as null, which must not make the outline unreadable.
  top: z.number().optional().catch(undefined),
  originalEntries: z.string().optional(),
});

const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('page'),
    pageNumber: z.number(),
    position: pagePositionSchema.optional(),
  }),
  z.object({
    kind: z.literal('link'),
    linkKind: z.enum(['web', 'file', 'command']),
    address: z.string(),
    originalEntries: z.string().optional(),
  }),
  z.object({ kind: z.literal('none') }),
]);

const styleSchema = z.object({
  isBold: z.boolean().optional(),
  isItalic: z.boolean().optional(),
  color: z.tuple([z.number(), z.number(), z.number()]).optional(),
});

export const bookmarkSchema = z.object({
  title: z.string(),
  target: targetSchema,
  style: styleSchema.optional(),
} satisfies Record<keyof Bookmark, z.ZodType>);
