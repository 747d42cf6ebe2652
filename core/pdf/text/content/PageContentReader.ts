import { mergeUint8Arrays, type PDFDict } from 'pdf-lib';

import { MAX_DECODED_STREAM_BYTES } from '@/core/limits';
import type { Task } from '@/core/Task';

import type { LazyStream } from '../../objects/LazyStream';
import { getPageResources } from '../../pageAttributes';
import type { PdfReader } from '../../PdfReader';
import type { TextFont } from '../fonts/types';
import { RunCollector } from '../layout/RunCollector';
import type { TextRun } from '../layout/types';
import { type Matrix, multiplyMatrices, toMatrix } from '../matrix';
import { readStreamOrEmpty } from '../readStreamOrEmpty';
import { ContentLexer, type Operand, toNumber } from '../syntax/ContentLexer';
import { findInlineImageEnd, findPathEnd, findShapeEnd } from '../syntax/skipGraphics';
import { createGraphicsState, type GraphicsState, setStateParameter } from './graphicsState';
import { describeImage, type PaintedImage } from './ocrLayer';
import type { ResourceCache } from './ResourceCache';
import { TextInterpreter } from './TextInterpreter';

// Forms that each paint several others multiply, so their depth and their count are limited.
const MAX_FORM_DEPTH = 16;
const MAX_FORM_COUNT = 5000;
const MAX_IMAGE_COUNT = 5000;

/** Reading the clock after each operator would cost more than most operators. */
const YIELD_CHECK_INTERVAL_BYTES = 8192;
const INLINE_IMAGE_SCAN_BYTES = 65_536;

const LINE_FEED = Uint8Array.of(0x0a);

interface PageContent {
  runs: TextRun[];
  images: PaintedImage[];
  /** See `TurnedTextCounter.findReadingRotation`. */
  readingRotation: number;
}

/**
 * Collects the text runs and images of one page from its content streams and the forms that they
 * paint.
 */
export class PageContentReader {
  private readonly reader: PdfReader;
  private readonly cache: ResourceCache;
  private readonly task: Task;
  private readonly collector = new RunCollector();
  private readonly images: PaintedImage[] = [];
  /** The data offsets of the forms being painted, outermost first. */
  private readonly openForms: number[] = [];
  private formCount = 0;
  private byteCount = 0;

  constructor(reader: PdfReader, cache: ResourceCache, task: Task) {
    this.reader = reader;
    this.cache = cache;
    this.task = task;
  }

  async readContent(page: PDFDict | undefined, pageMatrix: Matrix): Promise<PageContent> {
    const resources = getPageResources(this.reader, page);
    const content = await this.readContentStreams(page);
    await this.interpretContent(content, resources, createGraphicsState(pageMatrix));
    const { runs, turnedText } = this.collector;
    return { runs, images: this.images, readingRotation: turnedText.findReadingRotation(runs) };
  }

  /** The streams are joined because an operator and its operands can be in different ones. */
  private async readContentStreams(page: PDFDict | undefined): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (const stream of this.reader.getList(page, 'Contents')) {
      const part = await readStreamOrEmpty(this.reader, stream, this.task);
      this.byteCount += part.length;
      if (this.byteCount > MAX_DECODED_STREAM_BYTES) break;
      parts.push(part);
      if (this.task.isYieldDue()) await this.task.yieldToEventLoop();
    }
    if (parts[0] !== undefined && parts.length === 1) return parts[0];
    return mergeUint8Arrays(parts.flatMap((part) => [part, LINE_FEED]));
  }

  /** Returns whether the content, or a form that it paints, can have text or images. */
  private async interpretContent(
    content: Uint8Array,
    resources: PDFDict | undefined,
    initialState: GraphicsState,
  ): Promise<boolean> {
    const lexer = new ContentLexer(content);
    const interpreter = new TextInterpreter(initialState, this.collector);
    const fontsByName = new Map<Operand | undefined, TextFont | null>();
    let hasTextOrImage = false;
    // Word wraps each piece of text in q and Q, so the q after a text object is rarely a shape.
    let followsText = false;
    let nextCheckOffset = 0;

    for (let operator = lexer.readOperator(); operator !== null; operator = lexer.readOperator()) {
      if (lexer.offset >= nextCheckOffset) {
        if (this.collector.isFull()) return true;
        if (this.task.isYieldDue()) await this.task.yieldToEventLoop();
        nextCheckOffset = lexer.offset + YIELD_CHECK_INTERVAL_BYTES;
      }
      const { operands } = lexer;
      if (interpreter.showOrMoveText(operator, operands)) continue;
      const state = interpreter.editState();
      switch (operator) {
        case 'Tf': {
          const name = operands[0];
          let font = fontsByName.get(name);
          if (font === undefined) {
            font = await this.cache.getFont(resources, name);
            fontsByName.set(name, font);
          }
          state.font = font;
          state.fontSize = toNumber(operands[1]);
          break;
        }
        case 'BT':
          hasTextOrImage = true;
          followsText = true;
          interpreter.beginText();
          break;
        case 'q': {
          const shapeEnd = followsText ? null : findShapeEnd(content, lexer.offset);
          followsText = false;
          if (shapeEnd === null) interpreter.saveState();
          else lexer.offset = shapeEnd;
          break;
        }
        case 'm':
        case 're':
          lexer.offset = findPathEnd(content, lexer.offset);
          break;
        case 'Q':
          interpreter.restoreState();
          break;
        case 'BDC':
        case 'BMC':
          interpreter.beginMarkedContent(operands, this.openForms.length > 0);
          break;
        case 'EMC':
          interpreter.endMarkedContent();
          break;
        case 'cs':
          state.spotColor = this.cache.getSpotColor(resources, operands[0]);
          state.fillColor = state.spotColor ?? 0;
          break;
        case 'gs':
          state.fillAlpha = this.cache.getFillAlpha(resources, operands[0]) ?? state.fillAlpha;
          break;
        case 'Do':
          if (await this.paintXObject(resources, operands[0], state)) hasTextOrImage = true;
          break;
        case 'ID':
          lexer.offset = await this.skipInlineImage(content, lexer.offset);
          break;
        default:
          setStateParameter(state, operator, operands);
      }
    }
    return hasTextOrImage;
  }

  /** Returns whether the XObject is an image, or a form that can have text or images. */
  private async paintXObject(
    resources: PDFDict | undefined,
    name: Operand | undefined,
    state: GraphicsState,
  ): Promise<boolean> {
    const xObject = this.cache.getXObject(resources, name);
    if (xObject === undefined) return false;
    if (this.reader.getName(xObject.dict, 'Subtype') === 'Form') {
      return this.paintForm(xObject, resources, state);
    }
    if (this.images.length < MAX_IMAGE_COUNT) {
      this.images.push(describeImage(this.reader, xObject.dict, state, this.collector.runs.length));
    }
    return true;
  }

  private async paintForm(
    form: LazyStream,
    resources: PDFDict | undefined,
    state: GraphicsState,
  ): Promise<boolean> {
    const { reader, openForms } = this;
    const isWithinLimits =
      openForms.length < MAX_FORM_DEPTH &&
      this.formCount < MAX_FORM_COUNT &&
      this.byteCount < MAX_DECODED_STREAM_BYTES;
    if (!isWithinLimits || openForms.includes(form.dataOffset)) return true;

    const content = await readStreamOrEmpty(reader, form, this.task);
    this.formCount++;
    this.byteCount += content.length;
    const matrix = multiplyMatrices(toMatrix(reader.getNumbers(form.dict, 'Matrix')), state.matrix);
    const formResources = reader.getDict(form.dict, 'Resources') ?? resources;
    openForms.push(form.dataOffset);
    const hasTextOrImage = await this.interpretContent(content, formResources, {
      ...state,
      matrix,
    });
    openForms.pop();
    if (!hasTextOrImage) this.cache.addPathOnlyForm(form);
    return hasTextOrImage;
  }

  private async skipInlineImage(content: Uint8Array, dataOffset: number): Promise<number> {
    for (let offset = dataOffset; offset < content.length; offset += INLINE_IMAGE_SCAN_BYTES) {
      const endOffset = findInlineImageEnd(content, offset, offset + INLINE_IMAGE_SCAN_BYTES);
      if (endOffset !== null) return endOffset;
      if (this.task.isYieldDue()) await this.task.yieldToEventLoop();
    }
    return content.length;
  }
}
