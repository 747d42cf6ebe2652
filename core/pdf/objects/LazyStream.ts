import { PDFObject, type PDFDict } from 'pdf-lib';

/** A stream object whose data stays in the file until `PdfReader.readStreamData` is called. */
export class LazyStream extends PDFObject {
  readonly dict: PDFDict;
  readonly dataOffset: number;

  constructor(dict: PDFDict, dataOffset: number) {
    super();
    this.dict = dict;
    this.dataOffset = dataOffset;
  }
}
