import type { ReactElement } from 'react';

import { AppText } from '@/components/display/AppText';
import type { CaseChange } from '@/core/outline/titleChanges/changeTitles';

import { ChipChoice } from './ChipChoice';
import type { FieldsProps } from './fieldsProps';

const LETTER_CASES = [
  { value: 'title', label: 'Title' },
  { value: 'sentence', label: 'Sentence' },
  { value: 'upper', label: 'UPPER' },
] as const;

export function CaseFields({ change, onChange }: FieldsProps<CaseChange>): ReactElement {
  return (
    <>
      <ChipChoice
        options={LETTER_CASES}
        value={change.letterCase}
        onChange={(letterCase) => onChange({ ...change, letterCase })}
      />
      <AppText variant="label" color="textSecondary">
        Numbering such as “IV” and “A.2” stays as it is. Check names afterwards.
      </AppText>
    </>
  );
}
