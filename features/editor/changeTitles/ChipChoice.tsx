import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { SPACING } from '@/constants/theme';

interface ChipChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipChoice<Value extends string>(props: ChipChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.row}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
