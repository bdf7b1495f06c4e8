import type { Candle } from '../candle';
import type { FeatureDirection, PriceActionFeature } from './feature';
import { isAtLeast } from './rules';

/** The span between the latest swing low and swing high, each extended by any later extreme. */
export interface DealingRange {
  startIndex: number;
  high: number;
  low: number;
}

export const PREMIUM_FRACTION = 0.55;
export const DISCOUNT_FRACTION = 0.45;

/** The range moves with each new candle, so it is derived from `features` and is not one of them. */
export function findDealingRange(
  closedCandles: readonly Candle[],
  features: readonly PriceActionFeature[],
): DealingRange | undefined {
  const swings = features.filter((feature) => feature.kind === 'swing');
  const findLatestSwingIndex = (direction: FeatureDirection): number | undefined =>
    swings.findLast((swing) => swing.direction === direction)?.originIndex;
  const highIndex = findLatestSwingIndex('up');
  const lowIndex = findLatestSwingIndex('down');
  if (highIndex === undefined || lowIndex === undefined) return undefined;
  return {
    startIndex: Math.min(highIndex, lowIndex),
    high: closedCandles.slice(highIndex).reduce((high, { h }) => Math.max(high, h), -Infinity),
    low: closedCandles.slice(lowIndex).reduce((low, { l }) => Math.min(low, l), Infinity),
  };
}

export function classifyPrice(
  { high, low }: DealingRange,
  price: number,
): 'premium' | 'discount' | 'equilibrium' {
  const fraction = (price - low) / (high - low);
  if (!isAtLeast(fraction, DISCOUNT_FRACTION)) return 'discount';
  return isAtLeast(PREMIUM_FRACTION, fraction) ? 'equilibrium' : 'premium';
}
