import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { SpringPressable } from '@/components/controls/SpringPressable';
import { Icon } from '@/components/display/Icon';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { BookmarkStyle } from '@/core/outline/bookmark';
import { isSameColor } from '@/core/outline/bookmarkStyle';
import type { StyleChange } from '@/core/outline/titleChanges/changeTitles';
import { useTheme } from '@/hooks/useTheme';
import { getLegibleColor } from '@/utils/getLegibleColor';

import type { FieldsProps } from './fieldsProps';

const FLAGS = [
  { name: 'isBold', label: 'Bold', icon: 'format-bold' },
  { name: 'isItalic', label: 'Italic', icon: 'format-italic' },
] as const;
/** These are written to the PDF, whose reader may have a light or a dark sidebar. */
const COLORS: { label: string; color: BookmarkStyle['color'] }[] = [
  { label: 'No colour', color: undefined },
  { label: 'Red', color: [0.85, 0.15, 0.15] },
  { label: 'Orange', color: [0.8, 0.4, 0] },
  { label: 'Green', color: [0.1, 0.55, 0.25] },
  { label: 'Blue', color: [0.15, 0.4, 0.9] },
  { label: 'Purple', color: [0.6, 0.25, 0.85] },
];
const PLAIN_PATCH = { isBold: undefined, isItalic: undefined, color: undefined };
const SWATCH_SIZE = 32;

/** A control is on if every title in the scope would have its attribute. */
export function StyleFields({
  outline,
  itemIds,
  change,
  onChange,
}: FieldsProps<StyleChange>): ReactElement {
  const theme = useTheme();
  const currentStyles = new Set(
    outline.filter(({ id }) => itemIds.has(id)).map(({ style }) => style),
  );
  const newStyles = Array.from(currentStyles, (style) => ({ ...style, ...change.patch }));

  function extendPatch(patch: BookmarkStyle): void {
    onChange({ ...change, patch: { ...change.patch, ...patch } });
  }

  return (
    <>
      <View style={[styles.row, styles.chipRow]}>
        {FLAGS.map(({ name, label, icon }) => {
          const isOn = newStyles.every((style) => style[name]);
          return (
            <Chip
              key={name}
              role="checkbox"
              icon={icon}
              label={label}
              isSelected={isOn}
              onPress={() => extendPatch({ [name]: isOn ? undefined : true })}
            />
          );
        })}
        <Chip icon="format-clear" label="Plain" onPress={() => extendPatch(PLAIN_PATCH)} />
      </View>
      <View role="radiogroup" style={styles.row}>
        {COLORS.map(({ label, color }) => {
          const isOn = newStyles.every((style) => isSameColor(style.color, color));
          const backgroundColor = color ? getLegibleColor(color, theme) : theme.colors.text;
          return (
            <SpringPressable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isOn}
              onPress={() => extendPatch({ color })}
              style={styles.swatchTarget}
            >
              <View style={[styles.swatch, { backgroundColor }]}>
                {isOn && <Icon name="check" color="card" size={20} />}
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  chipRow: { columnGap: SPACING.sm },
  swatchTarget: { padding: (MIN_TARGET_SIZE - SWATCH_SIZE) / 2 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
