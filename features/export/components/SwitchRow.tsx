import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SpringPressable } from '@/components/controls/SpringPressable';
import { RowText } from '@/components/display/RowText';
import { BRAND, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the native switch is lower than a touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SpringPressable
      isRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowText label={label} description={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={BRAND.paper}
          trackColor={{ false: colors.textSecondary, true: colors.primary }}
        />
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
    paddingVertical: SPACING.sm,
  },
  indicator: { pointerEvents: 'none' },
});
