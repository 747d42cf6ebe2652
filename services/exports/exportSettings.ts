import { z } from 'zod';

import type { ExportOptions } from '@/core/outline/types';

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  destinationMode: 'fitPage',
  keepsOriginalDestinations: true,
  showsOutlineOnOpen: false,
  addsPageNumbers: false,
};

/** What the user has set on the Export screen for one draft. An absent field has its default. */
export const exportSettingsSchema = z
  .object({
    fileName: z.string(),
    destinationMode: z.enum(['fitPage', 'keepZoom']),
    keepsOriginalDestinations: z.boolean(),
    showsOutlineOnOpen: z.boolean(),
    addsPageNumbers: z.boolean(),
  } satisfies Record<keyof ExportOptions | 'fileName', z.ZodType>)
  .partial();

export type ExportSettings = z.infer<typeof exportSettingsSchema>;
