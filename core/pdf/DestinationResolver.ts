import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib';

import type { Task } from '../Task';
import { NameTree } from './NameTree';
import { decodeByteString } from './objects/textString';
import type { PdfReader } from './PdfReader';

/** The index of `top` in each kind of destination array (ISO 32000-1, table 151). */
const TOP_INDEXES = new Map([
  ['XYZ', 3],
  ['FitH', 2],
  ['FitBH', 2],
  ['FitR', 5],
]);

interface Destination {
  /** 1-based. */
  pageNumber: number;
  /** A y coordinate in the page's default user space. */
  top: number | undefined;
}

interface NamedDestinations {
  tree: NameTree;
  /** The catalog's /Dests, the form of PDF 1.1. */
  dictionary: PDFDict | undefined;
}

/** Finds the page that an outline item or a link annotation opens. */
export class DestinationResolver {
  private readonly reader: PdfReader;
  private readonly task: Task;
  private readonly pageCount: number;
  private readonly pageNumbersByObjectNumber = new Map<number, number>();
  private namedDestinations: NamedDestinations | undefined;

  constructor(reader: PdfReader, pageRefs: readonly PDFRef[], task: Task) {
    this.reader = reader;
    this.task = task;
    this.pageCount = pageRefs.length;
    pageRefs.forEach(({ objectNumber }, index) => {
      if (this.pageNumbersByObjectNumber.has(objectNumber)) return;
      this.pageNumbersByObjectNumber.set(objectNumber, index + 1);
    });
  }

  /** Follows the /Dest or GoTo action of `owner`. Returns null unless it opens one of the pages. */
  async resolveDestination(owner: PDFDict): Promise<Destination | null> {
    const target = this.reader.getValue(owner, 'Dest') ?? this.getGoToTarget(owner);
    const name = target instanceof PDFName ? target.decodeText() : decodeByteString(target);
    if (name === undefined) return this.readExplicitDestination(target);

    this.namedDestinations ??= await this.loadNamedDestinations();
    const { tree, dictionary } = this.namedDestinations;
    // A name belongs in /Dests and a string in the name tree, but producers mix them up.
    const destination =
      (target instanceof PDFName ? dictionary?.get(target) : undefined) ??
      (await tree.findValue(name)) ??
      dictionary?.get(PDFName.of(name));
    return this.readExplicitDestination(this.reader.resolve(destination));
  }

  private getGoToTarget(owner: PDFDict): PDFObject | undefined {
    const action = this.reader.getDict(owner, 'A');
    const isGoTo = this.reader.getName(action, 'S') === 'GoTo';
    return isGoTo ? this.reader.getValue(action, 'D') : undefined;
  }

  private async loadNamedDestinations(): Promise<NamedDestinations> {
    const { reader, task } = this;
    const catalog = await reader.loadDict(reader.getCatalogRef(), ['Names', 'Dests'], task);
    const names = await reader.loadDict(reader.getDict(catalog, 'Names'), ['Dests'], task);
    return {
      tree: new NameTree(reader, reader.getDict(names, 'Dests'), task),
      dictionary: reader.getDict(catalog, 'Dests'),
    };
  }

  private readExplicitDestination(value: PDFObject | undefined): Destination | null {
    const array = value instanceof PDFDict ? this.reader.getValue(value, 'D') : value;
    if (!(array instanceof PDFArray)) return null;
    const elements = array.asArray();
    const pageNumber = this.getPageNumber(elements[0]);
    if (pageNumber === undefined) return null;

    const topIndex = TOP_INDEXES.get(this.reader.resolveName(elements[1]) ?? '');
    const top = topIndex === undefined ? undefined : this.reader.resolveNumber(elements[topIndex]);
    return { pageNumber, top };
  }

  private getPageNumber(page: PDFObject | undefined): number | undefined {
    if (page instanceof PDFRef) return this.pageNumbersByObjectNumber.get(page.objectNumber);
    const pageIndex = this.reader.resolveNumber(page) ?? -1;
    const isInRange = Number.isInteger(pageIndex) && pageIndex >= 0 && pageIndex < this.pageCount;
    return isInRange ? pageIndex + 1 : undefined;
  }
}
