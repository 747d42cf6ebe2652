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
  private readonly task: Task;
  private readonly nodes = new Map<PDFObject | undefined, NameTreeNode>();
  private allValues: Map<string, PDFObject | undefined> | undefined;

  constructor(reader: PdfReader, root: PDFDict | undefined, task: Task) {
    this.reader = reader;
    this.root = root;
    this.task = task;
  }

  /** Searches by /Limits. The first miss reads the whole tree, because it may be unsorted. */
  async findValue(key: string): Promise<PDFObject | undefined> {
    if (this.allValues === undefined) {
      const value = await this.searchByLimits(key);
      if (value !== undefined) return value;
      this.allValues = await this.readAllValues();
    }
    return this.allValues.get(key);
  }

  private async searchByLimits(key: string): Promise<PDFObject | undefined> {
    let node: NameTreeNode | undefined =
      this.nodes.get(this.root) ?? (await this.loadNode(this.root));
    for (let depth = 0; node !== undefined && depth < MAX_SEARCH_DEPTH; depth++) {
      if (node.kids.length === 0) return node.values.get(key);
      node = await this.findKid(node.kids, key);
    }
    return undefined;
  }

  private async findKid(
    kids: readonly PDFObject[],
    key: string,
  ): Promise<NameTreeNode | undefined> {
    let low = 0;
    let high = kids.length - 1;
    while (low <= high) {
      const middle = (low + high) >> 1;
      const kid = this.nodes.get(kids[middle]) ?? (await this.loadNode(kids[middle]));
      if (key < kid.lowerLimit) high = middle - 1;
      else if (key > kid.upperLimit) low = middle + 1;
      else return kid;
    }
    return undefined;
  }

  private async loadNode(reference: PDFObject | undefined): Promise<NameTreeNode> {
    const dict = await this.reader.loadDict(reference, ['Kids', 'Names'], this.task);
    const [lowerLimit, upperLimit] = this.reader.getList(dict, 'Limits');
    const node: NameTreeNode = {
      lowerLimit: this.decodeKey(lowerLimit),
      upperLimit: this.decodeKey(upperLimit),
      kids: this.reader.getList(dict, 'Kids'),
      values: new Map(),
    };
    await this.addValues(dict, node.values);
    this.nodes.set(reference, node);
    return node;
  }

  private async readAllValues(): Promise<Map<string, PDFObject | undefined>> {
    const values = new Map<string, PDFObject | undefined>();
    for (const dict of await listTreeNodes(this.reader, [this.root], this.task)) {
      await this.addValues(dict, values);
    }
    return values;
  }

  private async addValues(
    dict: PDFDict | undefined,
    values: Map<string, PDFObject | undefined>,
  ): Promise<void> {
    const pairs = this.reader.getList(dict, 'Names');
    for (let index = 0; index < pairs.length; index += 2) {
      const key = this.decodeKey(pairs[index]);
      if (!values.has(key)) values.set(key, pairs[index + 1]);
      if (this.task.isYieldDue()) await this.task.yieldToEventLoop();
    }
  }

  private decodeKey(key: PDFObject | undefined): string {
    return decodeByteString(this.reader.resolve(key)) ?? this.reader.resolveName(key) ?? '';
  }
}
