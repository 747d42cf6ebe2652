import { MAX_OUTLINE_ITEM_COUNT } from '../../limits';
import type { PdfReader } from '../PdfReader';
import { MAX_OBJECT_NUMBER } from '../xref/types';
import { createReferencePattern } from './referencePattern';

/** The items, their root, a placeholder and the xref stream. */
const MAX_NEW_OBJECT_COUNT = MAX_OUTLINE_ITEM_COUNT + 3;

/**
 * The references to objects past the end of the xref. Each means null (ISO 32000-1, 7.3.10) only
 * until an update gives that number to a new object.
 */
export class DanglingReferences {
  private readonly xrefSize: number;
  private readonly pattern: RegExp;
  private readonly objectNumbers = new Set<number>();

  constructor(reader: PdfReader) {
    this.xrefSize = getXrefSize(reader);
    this.pattern = createReferencePattern(this.xrefSize);
  }

  addFromText(text: string): void {
    for (let match = this.pattern.exec(text); match !== null; match = this.pattern.exec(text)) {
      this.objectNumbers.add(Number(match[2]));
    }
  }

  /** Returns the start of the first run of unreferenced numbers that can hold an update. */
  findFirstUnusedObjectNumber(): number {
    let firstNumber = this.xrefSize;
    for (const objectNumber of new Float64Array(this.objectNumbers).sort()) {
      if (objectNumber >= firstNumber + MAX_NEW_OBJECT_COUNT) break;
      firstNumber = Math.max(firstNumber, objectNumber + 1);
    }
    return firstNumber;
  }
}

/** /Size can be too small or absurdly large, so it only counts when it is plausible. */
function getXrefSize(reader: PdfReader): number {
  const declaredSize = reader.getNumber(reader.xref.trailer, 'Size') ?? 0;
  const isPlausible = Number.isInteger(declaredSize) && declaredSize < MAX_OBJECT_NUMBER / 2;
  return Math.max(reader.xref.getSize(), isPlausible ? declaredSize : 0);
}
