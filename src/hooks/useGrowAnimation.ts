import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const GROW_ANIMATION = {
  duration: 200,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** Scales a view vertically from 0 to 1 on mounting. With Reduce Motion on, it appears at once. */
export function useGrowAnimation(): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, GROW_ANIMATION)), [progress]);
  return useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
}
