import { PDFArray, type PDFDict, type PDFObject, PDFRef } from 'pdf-lib';

import type { Task } from '@/core/Task';

import { getUnresolved } from '../objects/ObjectResolver';
import type { PdfReader } from '../PdfReader';
import { type NumberTree, readNumberTree } from './numberTree';

/** Returns the level of the heading that contains a page's marked content, if there is one. */
export type HeadingLevelLookup = (markedContentId: number) => number | undefined;

/** An H without a digit, as presentation programs tag a slide's title, is level 1. */
const HEADING_TYPE_PATTERN = /^H([1-6])?$/;
/** The types that can lie between a heading and its text (ISO 32000-1, 14.8.4.4). */
const INLINE_TYPE_PATTERN = /^(Span|Link|Reference|Lbl|Code|Quote|Em|Strong|Sub|NonStruct)$/;

// An element's source is matched and not parsed, because its /K and /A can be long.
const TYPE_ENTRY_PATTERN = /\/S\s*\/([^\s/<>[(]+)/;
const PARENT_ENTRY_PATTERN = /\/P\s+(\d+)\s+\d+\s+R/;

/** Ends the search in a cyclic /P or /RoleMap chain. */
const MAX_CHAIN_LENGTH = 8;
const MAX_CACHED_LEVEL_COUNT = 10_000;

/**
 * Finds heading tags from the text upwards, through the /ParentTree (ISO 32000-1, 14.7.4.4), so
 * that one page needs only its own structure elements.
 */
export class HeadingTags {
  private readonly reader: PdfReader;
  private readonly task: Task;
  private parentTree: NumberTree | undefined;
  private roleMap: PDFDict | undefined;
  /** By object number. One large element can be the parent of thousands. */
  private readonly levels = new Map<number, number | undefined>();
  private readonly standardTypes = new Map<string, string>();

  constructor(reader: PdfReader, task: Task) {
    this.reader = reader;
    this.task = task;
  }

  /** Returns null if `page` is not tagged. */
  async createLookup(page: PDFDict | undefined): Promise<HeadingLevelLookup | null> {
    const key = this.reader.getNumber(page, 'StructParents');
    if (key === undefined) return null;
    this.parentTree ??= await this.readParentTree();
    const elements = this.reader.resolve(this.parentTree.get(key));
    if (!(elements instanceof PDFArray)) return null;

    if (this.levels.size > MAX_CACHED_LEVEL_COUNT) this.levels.clear();
    return (markedContentId) => {
      const element = elements.get(markedContentId);
      return element instanceof PDFRef ? this.getLevel(element.objectNumber, 0) : undefined;
    };
  }

  private async readParentTree(): Promise<NumberTree> {
    const { reader } = this;
    const root = await reader.loadDict(
      getUnresolved(reader.getCatalog(), 'StructTreeRoot'),
      ['ParentTree'],
      this.task,
    );
    this.roleMap = reader.getDict(root, 'RoleMap');
    return readNumberTree(reader, reader.getValue(root, 'ParentTree'), this.task);
  }

  private getLevel(objectNumber: number, depth: number): number | undefined {
    if (!this.levels.has(objectNumber)) {
      this.levels.set(objectNumber, this.readLevel(objectNumber, depth));
    }
    return this.levels.get(objectNumber);
  }

  private readLevel(objectNumber: number, depth: number): number | undefined {
    const source = this.reader.readObjectText(objectNumber) ?? '';
    const type = this.getStandardType(TYPE_ENTRY_PATTERN.exec(source)?.[1] ?? '');
    const headingMatch = HEADING_TYPE_PATTERN.exec(type);
    if (headingMatch !== null) return Number(headingMatch[1] ?? 1);
    if (!INLINE_TYPE_PATTERN.test(type) || depth === MAX_CHAIN_LENGTH) return undefined;
    const parentMatch = PARENT_ENTRY_PATTERN.exec(source);
    return parentMatch === null ? undefined : this.getLevel(Number(parentMatch[1]), depth + 1);
  }

  private getStandardType(type: string): string {
    let standardType = this.standardTypes.get(type);
    if (standardType === undefined) {
      standardType = type;
      for (let length = 0; length < MAX_CHAIN_LENGTH; length++) {
        const mappedType: PDFObject | undefined = getUnresolved(this.roleMap, standardType);
        standardType = this.reader.resolveName(mappedType) ?? standardType;
      }
      this.standardTypes.set(type, standardType);
    }
    return standardType;
  }
}
