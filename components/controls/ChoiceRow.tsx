import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { AppText } from '../display/AppText';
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
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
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
  texts: { flex: 1, gap: 2 },
});
