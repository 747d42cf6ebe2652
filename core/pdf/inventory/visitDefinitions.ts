import type { Task } from '../../Task';
import { decodeLatin1 } from '../bytes';
import { LazyStream } from '../objects/LazyStream';
import type { ObjectStream } from '../objects/ObjectStream';
import { parseObject, parseObjectInSteps, type ByteRange } from '../objects/parseObject';
import { DamagedPdfError, ignoreDamage, StreamLimitError } from '../pdfErrors';
import type { PdfReader } from '../PdfReader';
import { runStepsInSlices } from '../steps';
import { scanObjects } from '../xref/scanObjects';
import { listObjectOffsets } from './listObjectOffsets';
import { readSpan } from './readSpan';
import type { Definition, DefinitionVisitor } from './Definition';

export interface InventoryOptions {
  /** Skips an object stream that exceeds a limit, where `StreamLimitError` would be thrown. */
  skipsOversizedStreams: boolean;
}

/**
 * Visits every definition in the file, whether or not an xref lists it. Throws `DamagedPdfError`
 * unless every xref entry points at its object. Checking them all once means that no later read
 * discovers a bad offset, and that no export inherits one through /Prev.
 */
export async function visitDefinitions(
  reader: PdfReader,
  options: InventoryOptions,
  task: Task,
  visit: DefinitionVisitor,
): Promise<void> {
  for (const definition of await visitUncompressed(reader, task, visit)) {
    const stream = decodeObjectStream(reader, definition, options);
    if (stream === undefined) continue;
    const container = { definition, stream };
    const { isListed } = definition;
    for (const member of stream.members) {
      const text = decodeLatin1(stream.data.subarray(member.start, member.end));
      visit({ objectNumber: member.objectNumber, isListed, body: member, container }, text);
      if (task.isYieldDue()) await task.yieldToEventLoop();
    }
  }
}

/** Returns the definitions that may be object streams. */
async function visitUncompressed(
  reader: PdfReader,
  task: Task,
  visitOuter: DefinitionVisitor,
): Promise<Definition[]> {
  const { size } = reader.source;
  const { offsets, objectNumbersByOffset, objectStreamNumbers } = await listObjectOffsets(
    reader.xref,
    task,
  );
  const objectStreams: Definition[] = [];
  const visit: DefinitionVisitor = (definition, text) => {
    if (text.includes('/ObjStm') || objectStreamNumbers.has(definition.objectNumber)) {
      objectStreams.push(definition);
    }
    visitOuter(definition, text);
  };

  await visitUnlisted(reader, { start: 0, end: Math.min(offsets[0] ?? size, size) }, task, visit);
  for (let index = 0; index < offsets.length; index++) {
    const start = offsets[index] ?? size;
    const end = offsets[index + 1] ?? size;
    const span = readSpan(reader, { start, end });
    if (
      span === undefined ||
      span.header.objectNumber !== objectNumbersByOffset.get(start) ||
      end > size
    ) {
      throw new DamagedPdfError(`The xref entry for offset ${start} or ${end} is wrong`);
    }
    const { objectNumber, bodyOffset } = span.header;
    const definition = { objectNumber, isListed: true, body: { start: bodyOffset, end } };
    if (span.soleObjectText === undefined) await visitSharedSpan(reader, definition, task, visit);
    else visit(definition, span.soleObjectText);
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: start, total: size });
  }
  return objectStreams;
}

/** Parses the current object, so that no text in its strings or data is taken for a definition. */
async function visitSharedSpan(
  reader: PdfReader,
  definition: Definition,
  task: Task,
  visit: DefinitionVisitor,
): Promise<void> {
  const { start, end } = definition.body;
  const body = await runStepsInSlices(parseObjectInSteps(reader.source, start), task);
  const valueEnd = body?.end ?? start;
  visit(definition, reader.source.readText(start, valueEnd - start));
  const objectEnd =
    body?.value instanceof LazyStream ? reader.getStreamRange(body.value).end : valueEnd;
  await visitUnlisted(reader, { start: objectEnd, end }, task, visit);
}

async function visitUnlisted(
  { source }: PdfReader,
  range: ByteRange,
  task: Task,
  visit: DefinitionVisitor,
): Promise<void> {
  for (const { objectNumber, body } of (await scanObjects(source, range, task)).objects) {
    // The scanned body ends at the first keyword, which can be text inside a title.
    const definition = { objectNumber, isListed: false, body: { ...body, end: range.end } };
    visit(definition, source.readText(body.start, body.end - body.start));
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}

function decodeObjectStream(
  reader: PdfReader,
  { objectNumber, isListed, body }: Definition,
  { skipsOversizedStreams }: InventoryOptions,
): ObjectStream | undefined {
  try {
    if (isListed) return reader.getObjectStream(objectNumber);
    const value = parseObject(reader.source, body.start)?.value;
    return ignoreDamage(() => reader.readObjectStream(value));
  } catch (error) {
    if (error instanceof StreamLimitError && skipsOversizedStreams) return undefined;
    throw error;
  }
}
