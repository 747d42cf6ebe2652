import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { TextField } from '@/components/fields/TextField';
import { hasNumberedTitles, type NumberChange } from '@/core/outline/titleChanges/changeTitles';

import { ChipChoice } from './ChipChoice';
import type { FieldsProps } from './fieldsProps';

const MAX_PREFIX_LENGTH = 40;
const FORMATS = [
  { value: 'nested', label: '1, 1.1' },
  { value: 'sequential', label: '1, 2, 3' },
  { value: 'prefix', label: 'Prefix' },
  { value: 'none', label: 'Remove' },
] as const;

export function NumberFields({
  outline,
  itemIds,
  change,
  onChange,
}: FieldsProps<NumberChange>): ReactElement {
  const isNumbered = hasNumberedTitles(outline, itemIds);
  return (
    <>
      <ChipChoice
        options={FORMATS}
        value={change.format}
        onChange={(format) => onChange({ ...change, format })}
      />
      {change.format === 'prefix' && (
        <TextField
          label="First prefix"
          accessibilityHint="Its number counts up"
          placeholder="First prefix, such as Exhibit 1:"
          value={change.firstPrefix}
          maxLength={MAX_PREFIX_LENGTH}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(firstPrefix) => onChange({ ...change, firstPrefix })}
        />
      )}
      {change.format !== 'none' && isNumbered && (
        <ChoiceRow
          role="checkbox"
          label="Replace the existing numbering"
          isChecked={change.replacesNumbering}
          onPress={() => onChange({ ...change, replacesNumbering: !change.replacesNumbering })}
        />
      )}
    </>
  );
}
