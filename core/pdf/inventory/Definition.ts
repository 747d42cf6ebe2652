import {
  getMemberSource,
  type ObjectStream,
  type ObjectStreamMember,
} from '../objects/ObjectStream';
import { parseObject, type ByteRange, type ObjectBody } from '../objects/parseObject';
import type { PdfReader } from '../PdfReader';

/**
 * One occurrence of an object in the file. Each revision of an object has its own. The range
 * contains the value. For a compressed object, it is in the stream's decoded data.
 */
export interface Definition extends ByteRange {
  objectNumber: number;
  /** The xref leads to this definition, and not to another one or to none. */
  isCurrent: boolean;
  /** Both are absent for an uncompressed object. */
  container?: Container;
  memberIndex?: number;
}

/** An object stream. */
export interface Container {
  definition: Definition;
  stream: ObjectStream;
}

export function createMemberDefinition(
  container: Container,
  { objectNumber, start, end, index }: ObjectStreamMember,
  isCurrent: boolean,
): Definition {
  return { objectNumber, isCurrent, start, end, container, memberIndex: index };
}

export function parseDefinition(reader: PdfReader, definition: Definition): ObjectBody | undefined {
  const { container, start } = definition;
  const source = container ? getMemberSource(container.stream, definition) : reader.source;
  return parseObject(source, start);
}
