import type { Candle } from '../candle';

export interface PriceRange {
  minimum: number;
  maximum: number;
}

/** A linear map from prices to y coordinates in points. y is 0 at `maximum`. */
export interface PriceScale extends PriceRange {
  height: number;
}

const EDGE_PADDING_FRACTION = 0.05;
const OPEN_MARGIN_FRACTION = 0.2;
const MINIMUM_SPAN_IN_PRICE_UNITS = 10;

/**
 * Returns a range that contains `closedCandles` and a margin on both sides of `open`, so that the
 * free space suggests no direction.
 */
export function computePriceRange(
  closedCandles: readonly Candle[],
  open: number,
  priceDecimals: number,
): PriceRange {
  let lowestPrice = open;
  let highestPrice = open;
  for (const candle of closedCandles) {
    if (candle.l < lowestPrice) lowestPrice = candle.l;
    if (candle.h > highestPrice) highestPrice = candle.h;
  }
  const span = Math.max(
    highestPrice - lowestPrice,
    MINIMUM_SPAN_IN_PRICE_UNITS * 10 ** -priceDecimals,
  );
  return {
    minimum: Math.min(
      lowestPrice - span * EDGE_PADDING_FRACTION,
      open - span * OPEN_MARGIN_FRACTION,
    ),
    maximum: Math.max(
      highestPrice + span * EDGE_PADDING_FRACTION,
      open + span * OPEN_MARGIN_FRACTION,
    ),
  };
}

/** Returns `range` itself if `candle` fits in it, and otherwise a range extended to fit it. */
export function extendPriceRange(range: PriceRange, candle: Candle): PriceRange {
  if (candle.l >= range.minimum && candle.h <= range.maximum) return range;
  const span = Math.max(range.maximum, candle.h) - Math.min(range.minimum, candle.l);
  const padding = span * EDGE_PADDING_FRACTION;
  return {
    minimum: candle.l < range.minimum ? candle.l - padding : range.minimum,
    maximum: candle.h > range.maximum ? candle.h + padding : range.maximum,
  };
}

export function convertPriceToY({ minimum, maximum, height }: PriceScale, price: number): number {
  return ((maximum - price) / (maximum - minimum)) * height;
}
