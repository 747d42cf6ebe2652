import { z } from 'zod';

import type { OutlineItem } from '@/core/outline/types';
import { exportSettingsSchema } from '@/services/exports/exportSettings';

import { bookmarkSchema } from './bookmarkSchema';

export const draftSchema = z.object({
  id: z.string(),
  name: z.string(),
  sourceFileName: z.string(),
  /** Relative to the storage root, because the iOS container path changes between app updates. */
  storedPdfPath: z.string(),
  pageCount: z.int().min(1),
  fileSize: z.int(),
  hadOriginalOutline: z.boolean(),
  isSigned: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastViewedPage: z.int(),
  /** With `itemCount`, a summary of items.json, so that the Library reads no items. */
  validationState: z.enum(['ok', 'warnings', 'errors', 'unchecked']),
  itemCount: z.int(),
  exportSettings: exportSettingsSchema.optional(),
  /** What replaced a damaged file. Stored until the user has dismissed its notice. */
  recoveryNotice: z.enum(['earlierOutline', 'earlierSummary', 'rebuiltSummary']).optional(),
});

export type Draft = z.infer<typeof draftSchema>;

/** Checks types only. A wrong value, such as page 0, is a validation issue that the user can fix. */
const outlineItemSchema: z.ZodType<OutlineItem> = bookmarkSchema.extend({
  id: z.string(),
  draftId: z.string(),
  parentId: z.string().nullable(),
  position: z.number(),
  collapsed: z.boolean(),
  hasLevelJump: z.boolean().optional(),
});

/** Compiled, because a schema is otherwise several times slower than `JSON.parse` without a JIT. */
export const itemsFileSchema = z.compile(z.object({ items: z.array(outlineItemSchema) }));
