import type { Candle } from '../candle';
import {
  createFeature,
  filterActiveFeatures,
  mirrorCandle,
  type PriceActionFeature,
} from './feature';
import { areLevelsEqual, isSweepOfHigh } from './rules';

const SWING_CONFIRMATION_DELAY = 2;

/** A comparison with a high outside `highs` is false, so a swing needs two candles on each side. */
function isSwingHigh(highs: readonly number[], index: number): boolean {
  const high = highs[index] ?? NaN;
  return (
    high > (highs[index - 1] ?? NaN) &&
    high > (highs[index - 2] ?? NaN) &&
    high >= (highs[index + 1] ?? NaN) &&
    high >= (highs[index + 2] ?? NaN)
  );
}

/** Returns the swing highs, and one sweep for each swing high that a candle swept. */
export function detectLiquidityAtHighs(
  candles: readonly Candle[],
  atrs: readonly number[],
): { swings: PriceActionFeature[]; sweeps: PriceActionFeature[] } {
  const highs = candles.map((candle) => candle.h);
  const swings: PriceActionFeature[] = [];
  const sweeps: PriceActionFeature[] = [];
  // A swing has exceeded every lower one before it, so the last of this stack is the lowest.
  const restingSwings: PriceActionFeature[] = [];

  candles.forEach((candle, index) => {
    let nearestSwing = restingSwings.at(-1);
    while (nearestSwing && candle.h > nearestSwing.topPrice) {
      nearestSwing.endIndex = index;
      if (isSweepOfHigh(candle, nearestSwing.topPrice)) {
        const sweep = createFeature('sweep', 'up', index, index, nearestSwing.topPrice, candle.h);
        sweep.relatedSwingIndex = nearestSwing.originIndex;
        sweeps.push(sweep);
      }
      restingSwings.pop();
      nearestSwing = restingSwings.at(-1);
    }

    const originIndex = index - SWING_CONFIRMATION_DELAY;
    if (originIndex < 0 || !isSwingHigh(highs, originIndex)) return;
    const level = highs[originIndex] ?? NaN;
    const swing = createFeature('swing', 'up', originIndex, index, level, level);
    if (nearestSwing && areLevelsEqual(nearestSwing.topPrice, level, atrs[index] ?? NaN)) {
      swing.relatedSwingIndex = nearestSwing.originIndex;
    }
    swings.push(swing);
    restingSwings.push(swing);
  });
  return { swings, sweeps };
}

/** Returns the oldest resting swing of `features` that the next `candle` sweeps, if any. */
export function findSweptSwing(
  features: readonly PriceActionFeature[],
  candle: Candle,
): PriceActionFeature | undefined {
  const mirroredCandle = mirrorCandle(candle);
  return filterActiveFeatures(features, 'swing').find(({ direction, topPrice }) =>
    direction === 'up' ? isSweepOfHigh(candle, topPrice) : isSweepOfHigh(mirroredCandle, -topPrice),
  );
}
