import type { Task } from '../../Task';
import { LazyStream } from '../objects/LazyStream';
import { parseObjectInSteps, type ByteRange } from '../objects/parseObject';
import { DamagedPdfError } from '../pdfErrors';
import type { PdfReader } from '../PdfReader';
import { runStepsInSlices } from '../steps';
import { scanObjects } from '../xref/scanObjects';
import type { Definition } from './Definition';
import { createSingleBatch, type BatchVisitor } from './DefinitionBatch';
import type { ObjectLocations } from './locateObjects';
import { readShortSpans, readSpan } from './readSpan';

/** Visits the definitions outside object streams, in file order. See `visitDefinitions`. */
export async function visitUncompressed(
  reader: PdfReader,
  locations: ObjectLocations,
  task: Task,
  visit: BatchVisitor,
): Promise<void> {
  const { size } = reader.source;
  const { offsets, objectNumbersByOffset } = locations;
  await visitUnlisted(reader, { start: 0, end: Math.min(offsets[0] ?? size, size) }, task, visit);
  for (let index = 0; index < offsets.length;) {
    const start = offsets[index] ?? size;
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: start, total: size });
    const batch = readShortSpans(reader.source, locations, index);
    if (batch !== undefined) {
      visit(batch);
      index += batch.definitions.length;
      continue;
    }

    const end = offsets[++index] ?? size;
    const span = readSpan(reader, objectNumbersByOffset.get(start) ?? 0, { start, end });
    if (span === undefined || end > size) {
      throw new DamagedPdfError(`The xref entry for offset ${start} or ${end} is wrong`);
    }
    const { definition, soleObjectText } = span;
    if (soleObjectText === undefined) await visitSharedSpan(reader, definition, task, visit);
    else visit(createSingleBatch(definition, soleObjectText));
  }
}

/** Parses the current object, so that no text in its strings or data is taken for a definition. */
async function visitSharedSpan(
  reader: PdfReader,
  definition: Definition,
  task: Task,
  visit: BatchVisitor,
): Promise<void> {
  const { start, end } = definition;
  const body = await runStepsInSlices(parseObjectInSteps(reader.source, start), task);
  const valueEnd = body?.end ?? start;
  visit(createSingleBatch(definition, reader.source.readText(start, valueEnd - start)));
  const objectEnd =
    body?.value instanceof LazyStream ? reader.getStreamRange(body.value).end : valueEnd;
  await visitUnlisted(reader, { start: objectEnd, end }, task, visit);
}

async function visitUnlisted(
  { source }: PdfReader,
  range: ByteRange,
  task: Task,
  visit: BatchVisitor,
): Promise<void> {
  for (const { objectNumber, body } of (await scanObjects(source, range, task)).objects) {
    // The scanned body ends at the first keyword, which can be text inside a title.
    const definition = { objectNumber, isCurrent: false, start: body.start, end: range.end };
    visit(createSingleBatch(definition, source.readText(body.start, body.end - body.start)));
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}
