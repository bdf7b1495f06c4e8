import type { Candle } from '../candle';
import { createFeature, type PriceActionFeature } from './feature';
import { dequeueFeature, enqueueFeature, getMinimumKey, type PriceQueue } from './priceQueue';
import { isBullishGap } from './rules';

export function detectBullishGaps(
  candles: readonly Candle[],
  atrs: readonly number[],
): PriceActionFeature[] {
  const gaps: PriceActionFeature[] = [];
  // The key is the negated bottom, so that the highest gap is first.
  const unfilledGaps: PriceQueue = [];
  let first: Candle | undefined;
  let middle: Candle | undefined;

  candles.forEach((candle, index) => {
    while (getMinimumKey(unfilledGaps) <= -candle.l) dequeueFeature(unfilledGaps).endIndex = index;
    if (first && middle && isBullishGap(first, middle, candle, atrs[index - 1] ?? NaN)) {
      const gap = createFeature('fairValueGap', 'up', index - 1, index, first.h, candle.l);
      gaps.push(gap);
      enqueueFeature(unfilledGaps, -gap.bottomPrice, gap);
    }
    first = middle;
    middle = candle;
  });
  return gaps;
}
