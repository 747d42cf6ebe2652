import { STREAM_KEYWORD_PATTERN } from '../objects/objectSyntax';
import type { Definition } from './Definition';

/** Adjacent definitions. One search of their joint text is much faster than a search of each. */
export interface DefinitionBatch {
  /** In ascending order. */
  definitions: Definition[];
  /** Contains their values, of which only stream data can be missing. */
  text: string;
  /** The offset of `text`, in the same source as the definitions' ranges. */
  textOffset: number;
}

export type BatchVisitor = (batch: DefinitionBatch) => void;

export function createSingleBatch(definition: Definition, text: string): DefinitionBatch {
  return { definitions: [definition], text, textOffset: definition.start };
}

/** Leaves out the data of a stream. */
export function getDefinitionText(batch: DefinitionBatch, { start, end }: Definition): string {
  const text = batch.text.slice(start - batch.textOffset, end - batch.textOffset);
  const keywordIndex = text.includes('stream') ? text.search(STREAM_KEYWORD_PATTERN) : -1;
  return keywordIndex === -1 ? text : text.slice(0, keywordIndex);
}

/** Returns the definitions whose text contains `searchText`. */
export function filterByText(
  { definitions, text, textOffset }: DefinitionBatch,
  searchText: string,
): Definition[] {
  let matchIndex = text.indexOf(searchText);
  if (matchIndex === -1) return [];
  return definitions.filter(({ start, end }) => {
    if (matchIndex !== -1 && matchIndex < start - textOffset) {
      matchIndex = text.indexOf(searchText, start - textOffset);
    }
    return matchIndex !== -1 && matchIndex < end - textOffset;
  });
}
