import type { Task } from '../../Task';
import { decodeLatin1 } from '../bytes';
import type { ObjectStream } from '../objects/ObjectStream';
import { ignoreDamage, StreamLimitError } from '../pdfErrors';
import type { PdfReader } from '../PdfReader';
import {
  createMemberDefinition,
  parseDefinition,
  type Container,
  type Definition,
} from './Definition';
import { filterByText, type BatchVisitor } from './DefinitionBatch';
import type { ObjectLocations } from './locateObjects';
import { visitUncompressed } from './visitUncompressed';

const MEMBERS_PER_BATCH = 200;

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
  locations: ObjectLocations,
  options: InventoryOptions,
  task: Task,
  visit: BatchVisitor,
): Promise<void> {
  const objectStreams: Definition[] = [];
  await visitUncompressed(reader, locations, task, (batch) => {
    const declaredStreams = filterByText(batch, '/ObjStm');
    batch.definitions.forEach((definition) => {
      const hasMembers = locations.objectStreamNumbers.has(definition.objectNumber);
      if (hasMembers || declaredStreams.includes(definition)) objectStreams.push(definition);
    });
    visit(batch);
  });
  for (const definition of objectStreams) {
    const stream = decodeObjectStream(reader, definition, options);
    if (stream !== undefined) await visitMembers({ definition, stream }, locations, task, visit);
  }
}

async function visitMembers(
  container: Container,
  { streamNumbersByMember }: ObjectLocations,
  task: Task,
  visit: BatchVisitor,
): Promise<void> {
  const { data, membersInDataOrder } = container.stream;
  const currentStreamNumber = container.definition.isCurrent
    ? container.definition.objectNumber
    : null;
  for (let index = 0; index < membersInDataOrder.length; index += MEMBERS_PER_BATCH) {
    const definitions = membersInDataOrder.slice(index, index + MEMBERS_PER_BATCH).map((member) => {
      const isCurrent = streamNumbersByMember.get(member.objectNumber) === currentStreamNumber;
      return createMemberDefinition(container, member, isCurrent);
    });
    const textOffset = definitions[0]?.start ?? 0;
    const text = decodeLatin1(data.subarray(textOffset, definitions.at(-1)?.end));
    visit({ definitions, text, textOffset });
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}

function decodeObjectStream(
  reader: PdfReader,
  definition: Definition,
  { skipsOversizedStreams }: InventoryOptions,
): ObjectStream | undefined {
  try {
    if (definition.isCurrent) return reader.getObjectStream(definition.objectNumber);
    const value = parseDefinition(reader, definition)?.value;
    return ignoreDamage(() => reader.readObjectStream(value));
  } catch (error) {
    if (error instanceof StreamLimitError && skipsOversizedStreams) return undefined;
    throw error;
  }
}
