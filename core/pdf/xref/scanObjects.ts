import type { Task } from '../../Task';
import type { BufferedSource, SourceMatch } from '../BufferedSource';
import { getStreamEndPattern, isStreamEnd, OBJECT_END_PATTERN } from '../objects/objectSyntax';
import type { ByteRange } from '../objects/parseObject';
import { MAX_OBJECT_BYTES } from '../PdfReader';
import { MAX_GENERATION_NUMBER, MAX_OBJECT_NUMBER } from './types';

/** The length of one search, after which the scan can yield. */
const SEARCH_STEP_BYTES = 524_288;

/** Matching the keyword first is several times faster than trying a header at every digit. */
const START_PATTERN = /obj(?<=((\d{1,10})[\s\0]{1,8}(\d{1,5})[\s\0]{0,8})obj)|trailer(?=\s*<<)/g;
const DIRECT_LENGTH_PATTERN = /\/Length\s+(\d+)\s*[/>]/;
const STREAM_TYPE_PATTERN = /\/Type\s*\/(XRef|ObjStm)\b/;

interface ScannedObject {
  objectNumber: number;
  generationNumber: number;
  offset: number;
  /** From the header to the first keyword after it. */
  body: ByteRange;
  /** No keyword follows the header. */
  isTruncated: boolean;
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

interface Scan {
  source: BufferedSource;
  endOffset: number;
  task: Task;
  result: ScanResult;
}

/** Finds the objects without the xref. It skips stream data, which can hold an attached PDF. */
export async function scanObjects(
  source: BufferedSource,
  range: ByteRange,
  task: Task,
): Promise<ScanResult> {
  const result: ScanResult = { objects: [], trailerOffsets: [], hasXrefStream: false };
  const scan = { source, endOffset: range.end, task, result };
  let start = await findNext(scan, START_PATTERN, range.start);
  while (start !== undefined) {
    let nextOffset = start.end;
    if (start.groups[0] === 'trailer') result.trailerOffsets.push(start.end);
    else nextOffset = await scanObject(scan, start);
    start = await findNext(scan, START_PATTERN, nextOffset);
  }
  return result;
}

/** Adds the object at `header` to the result, and returns the offset at which to continue. */
async function scanObject(scan: Scan, header: SourceMatch): Promise<number> {
  const { source, endOffset, result } = scan;
  const keyword = await findNext(scan, OBJECT_END_PATTERN, header.end);
  const bodyEnd = Math.min(keyword?.start ?? endOffset, header.end + MAX_OBJECT_BYTES);

  const isStream = keyword?.groups[1] !== undefined;
  const dictText = isStream ? source.readText(header.end, bodyEnd - header.end) : '';
  const streamType = STREAM_TYPE_PATTERN.exec(dictText)?.[1];
  if (streamType === 'XRef') {
    result.hasXrefStream = true;
    result.trailerOffsets.push(header.end);
  }

  const dataEnd = isStream ? await skipStreamData(scan, keyword.end, dictText) : undefined;

  const objectNumber = Number(header.groups[2]);
  const generationNumber = Number(header.groups[3]);
  if (
    objectNumber > 0 &&
    objectNumber < MAX_OBJECT_NUMBER &&
    generationNumber <= MAX_GENERATION_NUMBER
  ) {
    result.objects.push({
      objectNumber,
      generationNumber,
      offset: header.start - (header.groups[1]?.length ?? 0),
      body: { start: header.end, end: bodyEnd },
      isTruncated: keyword === undefined,
      isObjectStream: streamType === 'ObjStm' && dataEnd !== endOffset,
    });
  }
  return dataEnd ?? (keyword?.groups[0] === 'endobj' ? keyword.end : header.end);
}

/** Returns `scan.endOffset` for a truncated stream. */
async function skipStreamData(scan: Scan, dataOffset: number, dictText: string): Promise<number> {
  const declaredEnd = dataOffset + Number(DIRECT_LENGTH_PATTERN.exec(dictText)?.[1] ?? 0);
  if (isStreamEnd(scan.source, declaredEnd)) return declaredEnd;
  const keyword = await findNext(scan, getStreamEndPattern(scan.source, dataOffset), dataOffset);
  return keyword?.start ?? scan.endOffset;
}

async function findNext(
  { source, endOffset, task }: Scan,
  pattern: RegExp,
  startOffset: number,
): Promise<SourceMatch | undefined> {
  for (let offset = startOffset; offset < endOffset; offset += SEARCH_STEP_BYTES) {
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: offset, total: source.size });
    const stepEnd = Math.min(offset + SEARCH_STEP_BYTES, endOffset);
    const match = source.findPattern(pattern, offset, stepEnd, startOffset);
    if (match !== undefined) return match;
  }
  return undefined;
}
