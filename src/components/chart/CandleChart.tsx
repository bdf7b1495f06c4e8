import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChartGeometry } from '../../hooks/useChartGeometry';
import type { DrillSeries } from '../../hooks/useDrill';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useOverlayMarks } from '../../hooks/useOverlayMarks';
import { useAppState } from '../../hooks/useRuntime';
import type { Candle, CandleOpen } from '../../utils/candle';
import { describeChart } from '../../utils/chart/chartSummary';
import type { OverlayMark } from '../../utils/chart/overlayMark';
import { convertPriceToY } from '../../utils/chart/priceScale';
import type { Size } from '../../utils/layout';
import { CandleLayer } from './CandleLayer';
import { Crosshair } from './Crosshair';
import { DateAxis } from './DateAxis';
import { HiddenSlot } from './HiddenSlot';
import { OverlayLayer } from './OverlayLayer';
import { PriceAxis } from './PriceAxis';
import { RevealedCandle } from './RevealedCandle';

interface CandleChartProps {
  series: DrillSeries;
  contextLength: number;
  /** Only the time and open before the call, and the whole candle after it. */
  slotCandle: CandleOpen | Candle;
}

interface ChartLayersProps extends Omit<CandleChartProps, 'contextLength'> {
  size: Size;
  visibleCandles: Candle[];
  marks: OverlayMark[];
}

function ChartLayers({
  size,
  series,
  visibleCandles,
  slotCandle,
  marks,
}: ChartLayersProps): ReactElement {
  const { priceDecimals, timeframe, isSimulated } = series;
  const hasDateAxis = useAppState((state) => state.settings.showDates);
  const { frame, scale } = useChartGeometry({
    size,
    visibleCandles,
    slotCandle,
    priceDecimals,
    hasDateAxis,
  });
  return (
    <>
      <PriceAxis frame={frame} scale={scale} open={slotCandle.o} priceDecimals={priceDecimals} />
      {marks.length > 0 && (
        <OverlayLayer
          marks={marks}
          visibleCandles={visibleCandles}
          firstVisibleIndex={series.closedCandles.length - visibleCandles.length}
          frame={frame}
          scale={scale}
        />
      )}
      <CandleLayer candles={visibleCandles} frame={frame} scale={scale} />
      {'c' in slotCandle && (
        <RevealedCandle key={slotCandle.t} candle={slotCandle} frame={frame} scale={scale} />
      )}
      <HiddenSlot
        frame={frame}
        openY={convertPriceToY(scale, slotCandle.o)}
        isRevealed={'c' in slotCandle}
      />
      {hasDateAxis && (
        <DateAxis
          candles={visibleCandles}
          frame={frame}
          timeframe={timeframe}
          showsYear={!isSimulated}
        />
      )}
      <Crosshair
        series={series}
        visibleCandles={visibleCandles}
        slotCandle={slotCandle}
        frame={frame}
        scale={scale}
        showsDate={hasDateAxis}
      />
    </>
  );
}

/** Fills its parent with the last `contextLength` closed candles and the slot of the next one. */
export function CandleChart({ series, contextLength, slotCandle }: CandleChartProps): ReactElement {
  const { closedCandles, priceDecimals } = series;
  const { size, onLayout } = useMeasuredSize();
  const visibleCandles = useMemo(
    () => closedCandles.slice(-contextLength),
    [closedCandles, contextLength],
  );
  const marks = useOverlayMarks(closedCandles, slotCandle);
  const summary = useMemo(
    () => describeChart(visibleCandles, slotCandle.o, marks, priceDecimals),
    [visibleCandles, slotCandle.o, marks, priceDecimals],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID="candle-chart"
      onLayout={onLayout}
      style={styles.chart}
    >
      {size && (
        <ChartLayers
          size={size}
          series={series}
          visibleCandles={visibleCandles}
          slotCandle={slotCandle}
          marks={marks}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
});
