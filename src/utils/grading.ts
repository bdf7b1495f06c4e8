import { Big } from 'big.js';
import * as z from 'zod';
import type { Candle } from './candle';

export const DIRECTIONS = ['bull', 'flat', 'bear'] as const;
export const directionSchema = z.enum(DIRECTIONS);
export type Direction = z.infer<typeof directionSchema>;

export const THRESHOLDS = [1.5, 2, 2.5] as const;
export const thresholdSchema = z.literal(THRESHOLDS);
export type Threshold = z.infer<typeof thresholdSchema>;

type GradedPrices = Pick<Candle, 'o' | 'h' | 'l'>;

/**
 * Returns the distances from the open to the high and to the low, each at least 0. They are exact
 * decimals, because binary floating point misgrades candles that are exactly on the threshold.
 */
export function measureRuns({ o, h, l }: GradedPrices): { runUp: Big; runDown: Big } {
  return {
    runUp: new Big(Math.max(h, o)).minus(o),
    runDown: new Big(o).minus(Math.min(l, o)),
  };
}

/** Grades a candle by its runs off the open. The close has no effect. */
export function gradeCandle(candle: GradedPrices, threshold: number): Direction {
  const { runUp, runDown } = measureRuns(candle);
  if (runUp.gt(0) && runUp.gte(runDown.times(threshold))) return 'bull';
  if (runDown.gt(0) && runDown.gte(runUp.times(threshold))) return 'bear';
  return 'flat';
}
