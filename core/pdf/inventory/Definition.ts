import type { ObjectStream } from '../objects/ObjectStream';
import type { ByteRange } from '../objects/parseObject';
import type { Xref } from '../xref/Xref';

/** One occurrence of an object in the file. Each revision of an object has its own. */
export interface Definition {
  objectNumber: number;
  /** The xref has the offset of this definition, or that of its object stream. */
  isListed: boolean;
  /** Contains the value. A compressed object's range is in its stream's decoded data. */
  body: ByteRange;
  /** Absent for an uncompressed object. */
  container?: Container;
}

/** An object stream. */
export interface Container {
  definition: Definition;
  stream: ObjectStream;
}

/** `text` starts with the object's value, of which only stream data can be missing. */
export type DefinitionVisitor = (definition: Definition, text: string) => void;

/** Tells whether the xref leads to `definition`, and not to another one or to none. */
export function isCurrent(xref: Xref, { objectNumber, isListed, container }: Definition): boolean {
  if (!isListed || container === undefined) return isListed;
  const entry = xref.getEntry(objectNumber);
  return (
    entry?.type === 'compressed' && entry.streamObjectNumber === container.definition.objectNumber
  );
}
