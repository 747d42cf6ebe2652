import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/display/Icon';
import { TextField } from '@/components/fields/TextField';
import { SPACING } from '@/constants/theme';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import type { ReplaceChange } from '@/core/outline/titleChanges/changeTitles';

import type { FieldsProps } from './fieldsProps';

/** The keyboard must not correct a misspelling that the user wants to find. */
const EXACT_TEXT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_TITLE_LENGTH,
} as const;

export function ReplaceFields({ change, onChange }: FieldsProps<ReplaceChange>): ReactElement {
  const replacementRef = useRef<TextInput>(null);
  return (
    <>
      <View style={styles.row}>
        <TextField
          {...EXACT_TEXT_PROPS}
          label="Find"
          placeholder="Find"
          value={change.searchText}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(searchText) => onChange({ ...change, searchText })}
          onSubmitEditing={() => replacementRef.current?.focus()}
          style={styles.field}
        />
        <Icon name="arrow-forward" color="textSecondary" size={20} />
        <TextField
          {...EXACT_TEXT_PROPS}
          ref={replacementRef}
          label="Replace with"
          placeholder="Replace with"
          value={change.replacement}
          returnKeyType="done"
          onChangeText={(replacement) => onChange({ ...change, replacement })}
          style={styles.field}
        />
      </View>
      <ChoiceRow
        role="checkbox"
        label="Match letter case"
        isChecked={change.matchesCase}
        onPress={() => onChange({ ...change, matchesCase: !change.matchesCase })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1, minWidth: 0 },
});
