import { CONTEXT_TAGS, type ContextTag } from '../call';
import type { Candle } from '../candle';
import type { Direction } from '../grading';
import { classifyPrice, findDealingRange } from './dealingRange';
import { getCachedFeatures } from './detectPriceActionFeatures';
import { filterActiveFeatures } from './feature';

const SIGNS_BY_GUESS: Record<Direction, number> = { bull: 1, flat: 0, bear: -1 };

/** Tags a call with what was known when it was made: `closedCandles` and the hidden `open`. */
export function findContextTags(
  closedCandles: readonly Candle[],
  open: number,
  guess: Direction,
): ContextTag[] {
  const features = getCachedFeatures(closedCandles);
  const dealingRange = findDealingRange(closedCandles, features);
  const openPosition = dealingRange && classifyPrice(dealingRange, open);
  const lastIndex = closedCandles.length - 1;
  const lastCandle = closedCandles[lastIndex];
  const lastCandleKinds = features
    .filter((feature) => feature.originIndex === lastIndex)
    .map((feature) => feature.kind);
  const agreement = lastCandle ? SIGNS_BY_GUESS[guess] * (lastCandle.c - lastCandle.o) : 0;

  const conditions: Record<ContextTag, boolean> = {
    premium: openPosition === 'premium',
    discount: openPosition === 'discount',
    afterSweep: lastCandleKinds.includes('sweep'),
    afterDisplacement: lastCandleKinds.includes('displacement'),
    insideGap: filterActiveFeatures(features, 'fairValueGap').some(
      (gap) => gap.bottomPrice <= open && open <= gap.topPrice,
    ),
    withLastCandle: agreement > 0,
    againstLastCandle: agreement < 0,
  };
  return CONTEXT_TAGS.filter((tag) => conditions[tag]);
}
