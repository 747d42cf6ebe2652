import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { BORDER_WIDTH, BRAND, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatCount, formatTitle } from '@/utils/formatText';

import type { Drag } from '../hooks/useOutlineDrag';
import { getTitleOffset } from '../rowMetrics';

/** The card is above the pointer, so that it covers neither the thumb nor the insertion line. */
const CARD_OFFSET_Y = 76;
const MESSAGE_BY_REFUSAL = { outsideList: 'Release to cancel', tooDeep: 'Too deep here' };

interface DragOverlayProps {
  drag: Drag;
  pointerY: SharedValue<number>;
  lineY: SharedValue<number>;
}

/** The dragged subtree as a card, and the insertion line at the level where it would drop. */
export function DragOverlay({ drag, pointerY, lineY }: DragOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { node, range, dropLevel } = drag;
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: lineY.get() }] }));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(SPACING.xs, pointerY.get() - CARD_OFFSET_Y) }],
  }));
  const isRefused = typeof dropLevel === 'string';
  const color = isRefused ? 'error' : 'primary';

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {!isRefused && (
        <Animated.View
          style={[
            styles.line,
            { left: getTitleOffset(dropLevel), backgroundColor: colors.primary },
            lineStyle,
          ]}
        />
      )}
      <Animated.View
        style={[
          styles.card,
          { backgroundColor: colors.card, borderColor: colors[color] },
          cardStyle,
        ]}
      >
        <Icon name={isRefused ? 'block' : 'drag-indicator'} color={color} size={20} />
        <AppText variant="bodyBold" numberOfLines={1} style={styles.title}>
          {formatTitle(node.title)}
        </AppText>
        <AppText variant="captionStrong" color={color}>
          {isRefused
            ? MESSAGE_BY_REFUSAL[dropLevel]
            : `${formatCount(range.end - range.start, 'bookmark')} · level ${dropLevel}`}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  line: { position: 'absolute', zIndex: 1, top: -1, right: SPACING.md, height: 3, borderRadius: 2 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.xl,
    padding: 10,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    boxShadow: BRAND.floatingShadow,
  },
  title: { flex: 1 },
});
