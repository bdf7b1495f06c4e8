import type { Candle } from '../candle';
import { createFeature, type PriceActionFeature } from './feature';
import { isBullishDisplacement } from './rules';

export function detectBullishDisplacements(
  candles: readonly Candle[],
  atrs: readonly number[],
): PriceActionFeature[] {
  const displacements: PriceActionFeature[] = [];
  candles.forEach((candle, index) => {
    if (isBullishDisplacement(candle, atrs[index - 1] ?? NaN)) {
      displacements.push(createFeature('displacement', 'up', index, index, candle.o, candle.c));
    }
  });
  return displacements;
}
