import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { RowText } from '../display/RowText';
import { CheckMark } from './CheckMark';
import { SpringPressable } from './SpringPressable';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A labelled checkbox or radio button. */
export function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <SpringPressable
      isRow
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark role={role} isChecked={isChecked} />
      <RowText label={label} description={description} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
});
