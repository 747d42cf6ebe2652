// Each JSON file records its own `formatVersion`. An older file is migrated in memory when it is
// read, and takes the current format at its next save. An upgrade therefore needs no free space and
// cannot be interrupted, and one draft can hold files of several formats.
//
// To add a format, append its migration to `MIGRATIONS` and add a fixture in test/fixtures.

import { migrateFormat1Items } from './migrateFormat1';
import { splitPath } from './splitPath';

/** Converts a file's content to the next format, by file name. An unlisted file is unchanged. */
type Migration = Partial<Record<string, (content: unknown) => unknown>>;

/** The element at index `i` converts format `i + 1` to format `i + 2`. */
const MIGRATIONS: readonly Migration[] = [{ 'items.json': migrateFormat1Items }];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Converts the `content` of the file at `path` from `formatVersion` to `FORMAT_VERSION`. */
export function migrateContent(path: string, content: unknown, formatVersion: number): unknown {
  const { name } = splitPath(path);
  let migratedContent = content;
  for (const migration of MIGRATIONS.slice(formatVersion - 1)) {
    const migrateFile = migration[name];
    if (migrateFile !== undefined) migratedContent = migrateFile(migratedContent);
  }
  return migratedContent;
}
