import type { PDFDict, PDFObject } from 'pdf-lib';

import type { Task } from '../Task';
import { decodeByteString } from './objects/textString';
import type { PdfReader } from './PdfReader';
import { listTreeNodes } from './treeNodes';

/** Ends the search in a cyclic tree. */
const MAX_SEARCH_DEPTH = 32;

interface NameTreeNode {
  lowerLimit: string;
  upperLimit: string;
  kids: PDFObject[];
  values: Map<string, PDFObject | undefined>;
}

/** Lookup in a name tree (ISO 32000-1, 7.9.6). A key has one character per byte. */
export class NameTree {
  private readonly reader: PdfReader;
  private readonly root: PDFDict | undefined;
  private readonly nodes = new Map<PDFObject | undefined, NameTreeNode>();
  private allValues: Map<string, PDFObject | undefined> | undefined;

  constructor(reader: PdfReader, root: PDFDict | undefined) {
    this.reader = reader;
    this.root = root;
  }

  /** Searches by /Limits. The first miss reads the whole tree, because it may be unsorted. */
  async findValue(key: string, task: Task): Promise<PDFObject | undefined> {
    if (this.allValues === undefined) {
      const value = this.searchByLimits(key);
      if (value !== undefined) return value;
      this.allValues = await this.readAllValues(task);
    }
    return this.allValues.get(key);
  }

  private searchByLimits(key: string): PDFObject | undefined {
    let node: NameTreeNode | undefined = this.getNode(this.root);
    for (let depth = 0; node !== undefined && depth < MAX_SEARCH_DEPTH; depth++) {
      if (node.kids.length === 0) return node.values.get(key);
      node = this.findKid(node.kids, key);
    }
    return undefined;
  }

  private findKid(kids: readonly PDFObject[], key: string): NameTreeNode | undefined {
    let low = 0;
    let high = kids.length - 1;
    while (low <= high) {
      const middle = (low + high) >> 1;
      const kid = this.getNode(kids[middle]);
      if (key < kid.lowerLimit) high = middle - 1;
      else if (key > kid.upperLimit) low = middle + 1;
      else return kid;
    }
    return undefined;
  }

  private getNode(reference: PDFObject | undefined): NameTreeNode {
    let node = this.nodes.get(reference);
    if (node === undefined) {
      const dict = this.reader.resolveDict(reference);
      const [lowerLimit, upperLimit] = this.reader.getList(dict, 'Limits');
      node = {
        lowerLimit: this.decodeKey(lowerLimit),
        upperLimit: this.decodeKey(upperLimit),
        kids: this.reader.getList(dict, 'Kids'),
        values: new Map(),
      };
      this.addValues(dict, node.values);
      this.nodes.set(reference, node);
    }
    return node;
  }

  private async readAllValues(task: Task): Promise<Map<string, PDFObject | undefined>> {
    const values = new Map<string, PDFObject | undefined>();
    for (const dict of await listTreeNodes(this.reader, [this.root], task)) {
      this.addValues(dict, values);
      if (task.isYieldDue()) await task.yieldToEventLoop();
    }
    return values;
  }

  private addValues(dict: PDFDict | undefined, values: Map<string, PDFObject | undefined>): void {
    const pairs = this.reader.getList(dict, 'Names');
    for (let index = 0; index < pairs.length; index += 2) {
      const key = this.decodeKey(pairs[index]);
      if (!values.has(key)) values.set(key, pairs[index + 1]);
    }
  }

  private decodeKey(key: PDFObject | undefined): string {
    return decodeByteString(this.reader.resolve(key)) ?? this.reader.resolveName(key) ?? '';
  }
}
