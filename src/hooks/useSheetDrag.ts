import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** Moves a sheet with a downward drag, and calls `onDismiss` after a long or fast one. */
export function useSheetDrag(onDismiss: () => void): {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
} {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}
