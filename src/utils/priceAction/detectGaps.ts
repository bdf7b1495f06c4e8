import type { Candle } from '../candle';
import { createFeature, type PriceActionFeature } from './feature';
import { enqueueBelowPrice } from './priceQueue';
import { isBullishGap } from './rules';

export function detectBullishGaps(
  candles: readonly Candle[],
  atrs: readonly number[],
): PriceActionFeature[] {
  const gaps: PriceActionFeature[] = [];
  const unfilledGaps: PriceActionFeature[] = [];
  let first: Candle | undefined;
  let middle: Candle | undefined;

  candles.forEach((candle, index) => {
    let nearestGap = unfilledGaps.at(-1);
    while (nearestGap && candle.l <= nearestGap.bottomPrice) {
      nearestGap.endIndex = index;
      unfilledGaps.pop();
      nearestGap = unfilledGaps.at(-1);
    }
    if (first && middle && isBullishGap(first, middle, candle, atrs[index - 1] ?? NaN)) {
      const gap = createFeature('fairValueGap', 'up', index - 1, index, first.h, candle.l);
      gaps.push(gap);
      enqueueBelowPrice(unfilledGaps, gap);
    }
    first = middle;
    middle = candle;
  });
  return gaps;
}
