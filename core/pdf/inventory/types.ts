import type { ObjectStream } from '../objects/ObjectStream';
import type { ByteRange } from '../objects/parseObject';

/** One occurrence of an object in the file. Each revision of an object has its own. */
export interface Definition {
  objectNumber: number;
  /** The xref leads to this definition, and not to another one or to none. */
  isCurrent: boolean;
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
