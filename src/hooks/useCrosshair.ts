import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { convertXToIndex, type ChartFrame } from '../utils/chart/chartFrame';

/** A touch that starts this close to the chart's left edge is left to the system back swipe. */
const BACK_SWIPE_WIDTH = 24;
/** Until the touch has moved this far sideways, an enclosing scroll view can take it over. */
const ACTIVATION_DISTANCE = 3;

/** Tracks the index of the visible candle, or the slot, under the finger until its release. */
export function useCrosshair({ candlesLeft, candleSpacing, candleCount }: ChartFrame): {
  gesture: PanGesture;
  snappedIndex: number | null;
} {
  const [snappedIndex, setSnappedIndex] = useState<number | null>(null);
  const gesture = useMemo(() => {
    const snapToCandle = ({ x }: { x: number }): void =>
      setSnappedIndex(convertXToIndex({ candlesLeft, candleSpacing, candleCount }, x));
    return Gesture.Pan()
      .withTestId('crosshair')
      .runOnJS(true)
      .hitSlop({ left: -BACK_SWIPE_WIDTH })
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(snapToCandle)
      .onStart(snapToCandle)
      .onUpdate(snapToCandle)
      .onFinalize(() => setSnappedIndex(null));
  }, [candlesLeft, candleSpacing, candleCount]);
  return { gesture, snappedIndex };
}
