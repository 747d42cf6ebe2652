import { z } from 'zod';

import { PAGE_BASES } from '@/core/pageMapping/types';
import type { Review } from '@/core/proposal/types';

import { bookmarkSchema } from '../drafts/bookmarkSchema';

const groupSchema = z.object({
  id: z.string(),
  description: z
    .discriminatedUnion('kind', [
      z.object({
        kind: z.enum(['contents', 'pageTitles', 'dividerSlides', 'bookMatter', 'runningHeaders']),
      }),
      z.object({ kind: z.literal('series'), pattern: z.string() }),
      z.object({
        kind: z.literal('style'),
        size: z.enum(['large', 'medium', 'small']),
        isBold: z.boolean(),
        isItalic: z.boolean(),
        isUpperCase: z.boolean(),
        isCentered: z.boolean(),
      }),
    ])
    .nullable(),
  isSelected: z.boolean(),
});

const entrySchema = z.object({
  order: z.number(),
  groupId: z.string(),
  rank: z.number(),
  title: z.string(),
  guess: z.object({
    pageNumber: z.number().nullable(),
    // JSON stores a non-finite coordinate as null.
    destinationTop: z.number().optional().catch(undefined),
    printedPage: z.union([z.number(), z.string(), z.null()]),
    basis: z.enum(PAGE_BASES),
  }),
  original: bookmarkSchema
    .omit({ title: true })
    .extend({ collapsed: z.boolean().optional() })
    .optional(),
});

const groupedEntriesSchema = z.object({
  groups: z.array(groupSchema),
  entries: z.array(entrySchema),
});

const proposalSchema = groupedEntriesSchema.extend({
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(['detection', 'previousVersion']) }),
    z.object({ kind: z.literal('list'), fileName: z.string().optional() }),
  ]),
  skippedLines: z.array(z.string()),
});

const correctionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('checkEntries'),
    orders: z.array(z.number()),
    isChecked: z.boolean(),
  }),
  z.object({ kind: z.literal('checkGroup'), groupId: z.string(), isChecked: z.boolean() }),
  groupedEntriesSchema.extend({ kind: z.literal('include') }),
  z.object({
    kind: z.literal('moveGroup'),
    groupId: z.string(),
    direction: z.enum(['up', 'down']),
  }),
  z.object({ kind: z.literal('maxLevel'), level: z.int().min(1).nullable() }),
  z.object({ kind: z.literal('setTitle'), order: z.number(), title: z.string() }),
  z.object({
    kind: z.literal('setAnchor'),
    order: z.number(),
    anchor: z.object({ pageNumber: z.number(), movesFoundRows: z.boolean() }).nullable(),
  }),
  z.object({ kind: z.literal('physicalPages'), isEnabled: z.boolean() }),
]);

export const reviewSchema: z.ZodType<Review> = z.compile(
  z.object({ proposal: proposalSchema, corrections: z.array(correctionSchema) }),
);
