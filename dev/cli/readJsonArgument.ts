import { readFileSync } from 'node:fs';

import type { z } from 'zod';

/** Reads the JSON file at a file system path, and throws if it does not match `schema`. */
export function readJsonArgument<T>(filePath: string, schema: z.ZodType<T>): T {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}
