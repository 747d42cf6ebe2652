import { type PDFDict, type PDFObject, PDFRef } from 'pdf-lib';

import type { Task } from '@/core/Task';

import { LazyStream } from '../../objects/LazyStream';
import { getUnresolved } from '../../objects/ObjectResolver';
import type { PdfReader } from '../../PdfReader';
import { loadCompositeFont } from '../fonts/loadCompositeFont';
import { loadSimpleFont } from '../fonts/loadSimpleFont';
import type { TextFont } from '../fonts/types';
import type { Operand } from '../syntax/ContentLexer';
import { readSpotColor } from './colors';

/** A book uses a few dozen fonts, but a PDF merged from single pages has new ones on each page. */
const MAX_CACHED_FONT_COUNT = 100;

/** ISO 32000-1, C.2. pdf-lib keeps every name that it is given. */
const MAX_NAME_LENGTH = 127;

/** A shorter form is always read, because it can show text in the font that it inherits. */
const MIN_DRAWING_BYTES = 4096;

/** Finds fonts and forms by resource name, and keeps what later pages can reuse. */
export class ResourceCache {
  private readonly reader: PdfReader;
  private readonly task: Task;
  /** In order of last use. */
  private readonly fonts = new Map<PDFObject, TextFont | null>();
  /** Data offsets of forms, such as a logo on every page, that need not be read again. */
  private readonly pathOnlyForms = new Set<number>();

  constructor(reader: PdfReader, task: Task) {
    this.reader = reader;
    this.task = task;
  }

  /** Returns null if the font is missing or none of its text can be read. */
  async getFont(resources: PDFDict | undefined, name?: Operand): Promise<TextFont | null> {
    const fontObject = this.findResource(resources, 'Font', name);
    if (fontObject === undefined || typeof name !== 'string') return null;
    let font = this.fonts.get(fontObject);
    if (font === undefined) font = await this.loadFont(fontObject, name);

    this.fonts.delete(fontObject);
    this.fonts.set(fontObject, font);
    for (const leastRecentObject of this.fonts.keys()) {
      if (this.fonts.size <= MAX_CACHED_FONT_COUNT) break;
      this.fonts.delete(leastRecentObject);
    }
    return font;
  }

  /** Returns an image or a form. Returns undefined for a form without text or images. */
  getXObject(resources: PDFDict | undefined, name?: Operand): LazyStream | undefined {
    const xObject = this.reader.resolve(this.findResource(resources, 'XObject', name));
    if (!(xObject instanceof LazyStream)) return undefined;
    const isPathOnly = this.pathOnlyForms.has(xObject.dataOffset) || this.isLargeDrawing(xObject);
    return isPathOnly ? undefined : xObject;
  }

  addPathOnlyForm(form: LazyStream): void {
    this.pathOnlyForms.add(form.dataOffset);
  }

  /** See `GraphicsState.spotColor`. */
  getSpotColor(resources: PDFDict | undefined, name?: Operand): number | null {
    return readSpotColor(this.reader, this.findResource(resources, 'ColorSpace', name));
  }

  /** Returns undefined if the named graphics state leaves the fill alpha unchanged. */
  getFillAlpha(resources: PDFDict | undefined, name?: Operand): number | undefined {
    const { reader } = this;
    return reader.getNumber(
      reader.resolveDict(this.findResource(resources, 'ExtGState', name)),
      'ca',
    );
  }

  /** Tells whether the XObject is a large form whose own resources have no font, image or form. */
  private isLargeDrawing({ dict }: LazyStream): boolean {
    const { reader } = this;
    const resources = reader.getDict(dict, 'Resources');
    return (
      resources !== undefined &&
      reader.getName(dict, 'Subtype') === 'Form' &&
      (reader.getNumber(dict, 'Length') ?? 0) >= MIN_DRAWING_BYTES &&
      ['Font', 'XObject'].every((key) => (reader.getDict(resources, key)?.keys().length ?? 0) === 0)
    );
  }

  private findResource(
    resources: PDFDict | undefined,
    category: string,
    name?: Operand,
  ): PDFObject | undefined {
    if (typeof name !== 'string' || name.length > MAX_NAME_LENGTH) return undefined;
    return getUnresolved(this.reader.getDict(resources, category), name.slice(1));
  }

  private async loadFont(fontObject: PDFObject, name: string): Promise<TextFont | null> {
    const font = this.reader.resolveDict(fontObject);
    if (font === undefined) return null;
    if (this.reader.getName(font, 'Subtype') === 'Type0') {
      return loadCompositeFont(this.reader, font, this.task);
    }
    const fallbackName = `Unnamed-${fontObject instanceof PDFRef ? fontObject.objectNumber : name}`;
    return loadSimpleFont(this.reader, font, fallbackName, this.task);
  }
}
