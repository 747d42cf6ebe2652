import type { TitleChange } from '@/core/outline/titleChanges/changeTitles';
import type { Outline } from '@/core/outline/types';

/** The props of one tab's controls. */
export interface FieldsProps<Change extends TitleChange> {
  outline: Outline;
  /** The items in the chosen scope. */
  itemIds: ReadonlySet<string>;
  change: Change;
  onChange: (change: Change) => void;
}
