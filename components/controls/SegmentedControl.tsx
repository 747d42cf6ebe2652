import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../display/AppText';
import { SpringPressable } from './SpringPressable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isActive}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isActive && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant={isActive ? 'bodyBold' : 'bodyStrong'}
              color={isActive ? 'onPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: 10,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
