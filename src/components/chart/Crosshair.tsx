import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useCrosshair } from '../../hooks/useCrosshair';
import type { DrillSeries } from '../../hooks/useDrill';
import { createStylesHook } from '../../hooks/useTheme';
import type { Candle, CandleOpen } from '../../utils/candle';
import { convertIndexToX, type ChartFrame } from '../../utils/chart/chartFrame';
import { convertPriceToY, type PriceScale } from '../../utils/chart/priceScale';
import { formatCandleDate } from '../../utils/dateFormat';
import { applyOpacity } from '../../utils/theme';
import { CrosshairReadout } from './CrosshairReadout';

interface CrosshairProps {
  series: DrillSeries;
  visibleCandles: readonly Candle[];
  slotCandle: CandleOpen | Candle;
  frame: ChartFrame;
  scale: PriceScale;
  showsDate: boolean;
}

// GestureDetector sends its configuration to the native side on every render.
const TouchSurface = memo(function TouchSurface({ gesture }: { gesture: PanGesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

function CrosshairMarks({
  series: { timeframe, isSimulated, priceDecimals },
  visibleCandles,
  slotCandle,
  frame,
  scale,
  showsDate,
  snappedIndex,
}: CrosshairProps & { snappedIndex: number }): ReactElement {
  const styles = useStyles();
  const candle: CandleOpen & Partial<Candle> = visibleCandles[snappedIndex] ?? slotCandle;
  const x = convertIndexToX(frame, snappedIndex);
  const y = convertPriceToY(scale, candle.c ?? candle.o);
  return (
    <>
      <View style={[styles.line, { left: x - 0.5, width: 1, height: frame.plotHeight }]} />
      <View style={[styles.line, { top: y - 0.5, width: frame.plotWidth, height: 1 }]} />
      <CrosshairReadout
        candle={candle}
        dateText={showsDate ? formatCandleDate(candle.t, timeframe, isSimulated) : undefined}
        priceDecimals={priceDecimals}
        crosshairX={x}
        chartWidth={frame.plotWidth + frame.axisWidth}
      />
    </>
  );
}

/** Holds the state of the drag, so that moving the finger renders no other layer of the chart. */
export function Crosshair(props: CrosshairProps): ReactElement {
  const { gesture, snappedIndex } = useCrosshair(props.frame);
  return (
    <>
      {snappedIndex !== null && <CrosshairMarks {...props} snappedIndex={snappedIndex} />}
      <TouchSurface gesture={gesture} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { position: 'absolute', backgroundColor: applyOpacity(colors.text, 0.45) },
}));
