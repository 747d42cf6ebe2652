import { PDFArray, type PDFDict, PDFName, type PDFObject, PDFRef } from 'pdf-lib';

import type { Task } from '@/core/Task';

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

/**
 * Finds heading tags from the text upwards, through the /ParentTree (ISO 32000-1, 14.7.4.4), so
 * that one page needs only its own structure elements.
 */
export class HeadingTags {
  private readonly reader: PdfReader;
  private readonly task: Task;
  private parentTree: NumberTree | undefined;
  private roleMap: PDFDict | undefined;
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

    const levels = new Map<PDFRef, number | undefined>();
    return (markedContentId) => {
      const element = elements.get(markedContentId);
      if (!(element instanceof PDFRef)) return undefined;
      if (!levels.has(element)) levels.set(element, this.findLevel(element.objectNumber));
      return levels.get(element);
    };
  }

  private async readParentTree(): Promise<NumberTree> {
    const { reader } = this;
    const root = reader.getDict(reader.getCatalog(), 'StructTreeRoot');
    this.roleMap = reader.getDict(root, 'RoleMap');
    return readNumberTree(reader, reader.getValue(root, 'ParentTree'), this.task);
  }

  private findLevel(objectNumber: number, depth = 0): number | undefined {
    const source = this.reader.readObjectText(objectNumber) ?? '';
    const type = this.getStandardType(TYPE_ENTRY_PATTERN.exec(source)?.[1] ?? '');
    const headingMatch = HEADING_TYPE_PATTERN.exec(type);
    if (headingMatch !== null) return Number(headingMatch[1] ?? 1);
    if (!INLINE_TYPE_PATTERN.test(type) || depth === MAX_CHAIN_LENGTH) return undefined;
    const parentMatch = PARENT_ENTRY_PATTERN.exec(source);
    return parentMatch === null ? undefined : this.findLevel(Number(parentMatch[1]), depth + 1);
  }

  private getStandardType(type: string): string {
    let standardType = this.standardTypes.get(type);
    if (standardType === undefined) {
      standardType = type;
      for (let length = 0; length < MAX_CHAIN_LENGTH; length++) {
        const mappedType: PDFObject | undefined = this.roleMap?.get(PDFName.of(standardType));
        standardType = this.reader.resolveName(mappedType) ?? standardType;
      }
      this.standardTypes.set(type, standardType);
    }
    return standardType;
  }
}
