import { PDFArray, PDFDict, PDFName, PDFNull, PDFNumber, PDFRef, type PDFObject } from 'pdf-lib';

import { MAX_DECODED_STREAM_BYTES } from '../../limits';
import type { Task } from '../../Task';
import type { BufferedSource } from '../BufferedSource';
import { DamagedPdfError, StreamLimitError } from '../pdfErrors';
import { runSteps, runStepsInSlices, type Steps } from '../steps';
import { applyFilter } from './applyFilter';
import { LazyStream } from './LazyStream';
import { findStreamEnd } from './objectSyntax';
import type { ByteRange } from './parseObject';
import { getPdfName } from './pdfName';
import { reversePredictor } from './reversePredictor';

const MAX_REFERENCE_CHAIN_LENGTH = 8;
const MAX_FILTER_COUNT = 4;

type MaybeDict = PDFDict | undefined;

/**
 * Typed access to dictionary entries and stream data. Keys are written without their slash. A
 * getter follows references, and returns undefined for a missing value or one of another type.
 */
export class ObjectResolver {
  readonly source: BufferedSource;

  constructor(source: BufferedSource) {
    this.source = source;
  }

  /** Without an xref, no reference resolves. `PdfReader` overrides this. */
  protected getObject(_objectNumber: number): PDFObject | undefined {
    return undefined;
  }

  /** Returns undefined for the null object and for a missing or malformed object. */
  resolve(value: PDFObject | undefined): PDFObject | undefined {
    let result = value;
    for (let length = 0; result instanceof PDFRef; length++) {
      if (length === MAX_REFERENCE_CHAIN_LENGTH) return undefined;
      result = this.getObject(result.objectNumber);
    }
    return result === PDFNull ? undefined : result;
  }

  resolveDict(value: PDFObject | undefined): MaybeDict {
    const result = this.resolve(value);
    return result instanceof PDFDict ? result : undefined;
  }

  resolveNumber(value: PDFObject | undefined): number | undefined {
    const result = this.resolve(value);
    return result instanceof PDFNumber ? result.asNumber() : undefined;
  }

  /** Returns the name without its slash. Delimiters and non-ASCII bytes stay `#xx` escapes. */
  resolveName(value: PDFObject | undefined): string | undefined {
    const result = this.resolve(value);
    return result instanceof PDFName ? result.asString().slice(1) : undefined;
  }

  getValue(dict: MaybeDict, key: string): PDFObject | undefined {
    return this.resolve(getUnresolved(dict, key));
  }

  getDict(dict: MaybeDict, key: string): MaybeDict {
    return this.resolveDict(getUnresolved(dict, key));
  }

  getNumber(dict: MaybeDict, key: string): number | undefined {
    return this.resolveNumber(getUnresolved(dict, key));
  }

  getName(dict: MaybeDict, key: string): string | undefined {
    return this.resolveName(getUnresolved(dict, key));
  }

  getStream(dict: MaybeDict, key: string): LazyStream | undefined {
    const value = this.getValue(dict, key);
    return value instanceof LazyStream ? value : undefined;
  }

  /** The elements are not resolved. */
  getArray(dict: MaybeDict, key: string): PDFObject[] | undefined {
    const value = this.getValue(dict, key);
    return value instanceof PDFArray ? value.asArray() : undefined;
  }

  /** For an entry that holds one value or an array of them, such as /Filter or /Contents. */
  getList(dict: MaybeDict, key: string): PDFObject[] {
    const value = this.getValue(dict, key);
    if (value === undefined) return [];
    return value instanceof PDFArray ? value.asArray() : [value];
  }

  getNumbers(dict: MaybeDict, key: string): number[] | undefined {
    const numbers = this.getArray(dict, key)?.map((element) => this.resolveNumber(element));
    return numbers?.every((number) => number !== undefined) ? numbers : undefined;
  }

  /** Returns the range of the stream's encoded data. */
  getStreamRange({ dict, dataOffset }: LazyStream): ByteRange {
    const length = this.getNumber(dict, 'Length');
    return { start: dataOffset, end: findStreamEnd(this.source, dataOffset, length) };
  }

  /**
   * Returns the decoded data, which is not cached and must not be modified. `maxEncodedBytes`
   * limits it to the start of the stream.
   */
  readStreamData(stream: LazyStream, task: Task, maxEncodedBytes?: number): Promise<Uint8Array> {
    return runStepsInSlices(this.decodeStream(stream, maxEncodedBytes), task);
  }

  /** For the xref streams and object streams that a lookup needs. */
  readStreamDataSync(stream: LazyStream): Uint8Array {
    return runSteps(this.decodeStream(stream));
  }

  private *decodeStream(stream: LazyStream, maxEncodedBytes = Infinity): Steps<Uint8Array> {
    const { start, end } = this.getStreamRange(stream);
    if (end - start > MAX_DECODED_STREAM_BYTES) throw new StreamLimitError();
    const filters = this.getList(stream.dict, 'Filter');
    if (filters.length > MAX_FILTER_COUNT) {
      throw new DamagedPdfError(`The stream at offset ${start} has ${filters.length} filters`);
    }

    const filterParameters = this.getList(stream.dict, 'DecodeParms');
    let data = this.source.readBytes(start, Math.min(end - start, maxEncodedBytes));
    for (const [index, filter] of filters.entries()) {
      const parameters = this.resolveDict(filterParameters[index]);
      data = reversePredictor(yield* applyFilter(data, this.resolveName(filter) ?? ''), {
        predictor: this.getNumber(parameters, 'Predictor') ?? 1,
        colorCount: this.getNumber(parameters, 'Colors') ?? 1,
        bitsPerComponent: this.getNumber(parameters, 'BitsPerComponent') ?? 8,
        columnCount: this.getNumber(parameters, 'Columns') ?? 1,
      });
    }
    return data;
  }
}

/** Returns the dictionary's entry without following a reference. */
export function getUnresolved(dict: MaybeDict, key: string): PDFObject | undefined {
  return dict?.get(getPdfName(key));
}
