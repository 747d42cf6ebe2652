import type { Task } from '../../Task';
import type { BufferedSource, SourceMatch } from '../BufferedSource';
import { findObjectEnd, isStreamEnd, STREAM_END_PATTERN } from '../objects/objectSyntax';
import { MAX_GENERATION_NUMBER, MAX_OBJECT_NUMBER } from './types';

/** The length of one search, after which the scan can yield. */
const SEARCH_STEP_BYTES = 524_288;

const START_PATTERN = /(\d{1,10})[\s\0]{1,8}(\d{1,5})[\s\0]{0,8}obj|trailer(?=\s*<<)/g;
const DIRECT_LENGTH_PATTERN = /\/Length\s+(\d+)\s*[/>]/;
const STREAM_TYPE_PATTERN = /\/Type\s*\/(XRef|ObjStm)\b/;

interface ScannedObject {
  objectNumber: number;
  generationNumber: number;
  offset: number;
  /** False for a truncated one, whose members must not replace their earlier revisions. */
  isObjectStream: boolean;
}

/** Both lists are in file order. */
export interface ScanResult {
  objects: ScannedObject[];
  /** Of trailer dictionaries and of the dictionaries of xref streams. */
  trailerOffsets: number[];
  hasXrefStream: boolean;
}

/** Finds the objects without the xref. It skips stream data, which can hold an attached PDF. */
export async function scanObjects(source: BufferedSource, task: Task): Promise<ScanResult> {
  const result: ScanResult = { objects: [], trailerOffsets: [], hasXrefStream: false };
  let start = await findNext(source, START_PATTERN, 0, task);
  while (start !== undefined) {
    let endOffset = start.end;
    if (start.groups[0] === 'trailer') result.trailerOffsets.push(start.end);
    else endOffset = await scanObject(source, start, result, task);
    start = await findNext(source, START_PATTERN, endOffset, task);
  }
  return result;
}

/** Adds the object at `header` to `result`, and returns the offset at which to continue. */
async function scanObject(
  source: BufferedSource,
  header: SourceMatch,
  result: ScanResult,
  task: Task,
): Promise<number> {
  const keyword = findObjectEnd(source, header.end);
  // A truncated last object must not replace an earlier, whole revision.
  if (keyword === undefined) return header.end;

  const isStream = keyword.groups[1] !== undefined;
  const dictText = isStream ? source.readText(header.end, keyword.start - header.end) : '';
  const streamType = STREAM_TYPE_PATTERN.exec(dictText)?.[1];
  if (streamType === 'XRef') {
    result.hasXrefStream = true;
    result.trailerOffsets.push(header.end);
  }

  const dataEnd = isStream ? await skipStreamData(source, keyword.end, dictText, task) : undefined;

  const objectNumber = Number(header.groups[1]);
  const generationNumber = Number(header.groups[2]);
  if (
    objectNumber > 0 &&
    objectNumber < MAX_OBJECT_NUMBER &&
    generationNumber <= MAX_GENERATION_NUMBER
  ) {
    const isObjectStream = streamType === 'ObjStm' && dataEnd !== source.size;
    result.objects.push({ objectNumber, generationNumber, offset: header.start, isObjectStream });
  }
  return dataEnd ?? (keyword.groups[0] === 'endobj' ? keyword.end : header.end);
}

/** Returns `source.size` for a truncated stream. */
async function skipStreamData(
  source: BufferedSource,
  dataOffset: number,
  dictText: string,
  task: Task,
): Promise<number> {
  const declaredEnd = dataOffset + Number(DIRECT_LENGTH_PATTERN.exec(dictText)?.[1] ?? 0);
  if (isStreamEnd(source, declaredEnd)) return declaredEnd;
  return (await findNext(source, STREAM_END_PATTERN, dataOffset, task))?.start ?? source.size;
}

async function findNext(
  source: BufferedSource,
  pattern: RegExp,
  startOffset: number,
  task: Task,
): Promise<SourceMatch | undefined> {
  for (let offset = startOffset; offset < source.size; offset += SEARCH_STEP_BYTES) {
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: offset, total: source.size });
    const match = source.findPattern(pattern, offset, offset + SEARCH_STEP_BYTES);
    if (match !== undefined) return match;
  }
  return undefined;
}
