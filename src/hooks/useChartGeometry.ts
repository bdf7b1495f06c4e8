import { useMemo } from 'react';
import type { Candle, CandleOpen } from '../utils/candle';
import { computeChartFrame, type ChartFrame } from '../utils/chart/chartFrame';
import { computePriceRange, extendPriceRange, type PriceScale } from '../utils/chart/priceScale';
import type { Size } from '../utils/layout';

interface ChartGeometryInput {
  size: Size;
  visibleCandles: readonly Candle[];
  slotCandle: CandleOpen | Candle;
  priceDecimals: number;
  hasDateAxis: boolean;
}

/** Both results keep their identity through a reveal, unless the revealed candle does not fit. */
export function useChartGeometry({
  size,
  visibleCandles,
  slotCandle,
  priceDecimals,
  hasDateAxis,
}: ChartGeometryInput): {
  frame: ChartFrame;
  scale: PriceScale;
} {
  const open = slotCandle.o;
  const priceRange = useMemo(
    () => computePriceRange(visibleCandles, open, priceDecimals),
    [visibleCandles, open, priceDecimals],
  );
  const frame = useMemo(
    () =>
      computeChartFrame({
        size,
        candleCount: visibleCandles.length,
        priceRange,
        priceDecimals,
        hasDateAxis,
      }),
    [size, visibleCandles.length, priceRange, priceDecimals, hasDateAxis],
  );
  const { minimum, maximum } =
    'c' in slotCandle ? extendPriceRange(priceRange, slotCandle) : priceRange;
  const scale = useMemo(
    () => ({ minimum, maximum, height: frame.plotHeight }),
    [minimum, maximum, frame.plotHeight],
  );
  return { frame, scale };
}
