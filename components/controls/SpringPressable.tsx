import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/constants/theme';

import { useDoubleTapGuard } from './useDoubleTapGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 20, stiffness: 340, mass: 0.8 };

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  ref?: Ref<View>;
  onPress: () => void;
  /** A full-width row shrinks less than a button. */
  isRow?: boolean;
  /** Acts on every tap, however fast, as a stepper must. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that springs to a smaller scale while it is pressed. */
export function SpringPressable({
  isRow = false,
  isRepeatable = false,
  onPress,
  disabled,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const guard = useDoubleTapGuard(onPress, isRepeatable);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={guard.onPress}
      onPressIn={(event) => {
        guard.onPressIn(event);
        scale.set(withSpring(isRow ? 0.98 : 0.96, PRESS_SPRING));
      }}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, animatedStyle]}
    />
  );
}
