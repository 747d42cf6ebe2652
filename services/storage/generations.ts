// expo-file-system has no fsync, so a power loss can empty every file that was written shortly
// before it. A save of the user's work therefore keeps the file that it replaces, as
// `generations/<name>.<time of the replacement>`. Archiving is a rename, and needs no free space.

import type { FileStorage } from '@/services/types';

import { splitPath } from './splitPath';

export const GENERATIONS_DIRECTORY_NAME = 'generations';

/** The files that hold the user's work. */
const ARCHIVED_FILE_NAMES = new Set([
  'draft.json',
  'items.json',
  'pastedText.json',
  'previousText.json',
  'review.json',
]);

/** Twice the 30 s for which Linux, by default, lets written data stay in the page cache. */
const WRITEBACK_DELAY_MS = 60_000;

interface Generation {
  path: string;
  /** In milliseconds since the epoch. */
  archiveTime: number;
}

export function keepsGenerations(path: string): boolean {
  return ARCHIVED_FILE_NAMES.has(splitPath(path).name);
}

/** Returns the earlier generations of the file at `path`, newest first. */
export function listGenerations(storage: FileStorage, path: string): Generation[] {
  const { prefix, name } = splitPath(path);
  return storage
    .listDirectory(prefix + GENERATIONS_DIRECTORY_NAME)
    .filter((entryName) => entryName.startsWith(`${name}.`))
    .map((entryName) => Number(entryName.slice(name.length + 1)))
    .filter((archiveTime) => Number.isInteger(archiveTime))
    .sort((first, second) => second - first)
    .map((archiveTime) => ({ path: getGenerationPath(path, archiveTime), archiveTime }));
}

/**
 * Makes the file at `sourcePath`, if it exists, the newest generation of the file at `path`, and
 * deletes the obsolete ones.
 */
export function archiveFile(storage: FileStorage, path: string, sourcePath = path): void {
  const generations = listGenerations(storage, path);
  if (storage.getFileSize(sourcePath) !== null) {
    // The order of the generations must not change if the clock is set back.
    const archiveTime = Math.max(Date.now(), (generations[0]?.archiveTime ?? 0) + 1);
    const generation = { path: getGenerationPath(path, archiveTime), archiveTime };
    storage.moveFile(sourcePath, generation.path);
    generations.unshift(generation);
  }
  for (const generation of selectObsoleteGenerations(generations)) {
    storage.deletePath(generation.path);
  }
}

export function deleteGenerations(storage: FileStorage, path: string): void {
  for (const generation of listGenerations(storage, path)) storage.deletePath(generation.path);
}

/** Replaces the generations of the file at `path` with the file at `sourcePath` and its generations. */
export function replaceGenerations(storage: FileStorage, path: string, sourcePath: string): void {
  deleteGenerations(storage, path);
  for (const generation of listGenerations(storage, sourcePath)) {
    storage.moveFile(generation.path, getGenerationPath(path, generation.archiveTime));
  }
  archiveFile(storage, path, sourcePath);
}

/**
 * Three generations are retained. During continuous editing the newest one is as likely to be
 * emptied as the file itself, so the other two are the newest one that has reached the disk and
 * the next one that will.
 */
function selectObsoleteGenerations(generations: readonly Generation[]): Generation[] {
  const [newest] = generations;
  if (newest === undefined) return [];
  const durableTime = newest.archiveTime - WRITEBACK_DELAY_MS;
  const retainedGenerations = [
    newest,
    generations.find(({ archiveTime }) => archiveTime <= durableTime),
    generations.findLast(({ archiveTime }) => archiveTime > durableTime),
  ];
  return generations.filter((generation) => !retainedGenerations.includes(generation));
}

function getGenerationPath(path: string, archiveTime: number): string {
  const { prefix, name } = splitPath(path);
  return `${prefix}${GENERATIONS_DIRECTORY_NAME}/${name}.${archiveTime}`;
}
