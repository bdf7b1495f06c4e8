import type { Candle } from '../candle';
import { detectBullishDisplacements } from './detectDisplacements';
import { detectBullishGaps } from './detectGaps';
import { detectLiquidityAtHighs } from './detectLiquidity';
import { detectBullishOrderBlocks } from './detectOrderBlocks';
import { mirrorCandle, mirrorFeature, type PriceActionFeature } from './feature';
import { detectCompletePeriods } from './periods';
import { computeAverageTrueRanges } from './rules';

function detectUpFeatures(
  candles: readonly Candle[],
  atrs: readonly number[],
): PriceActionFeature[] {
  const { swings, sweeps } = detectLiquidityAtHighs(candles, atrs);
  const displacements = detectBullishDisplacements(candles, atrs);
  const orderBlocks = detectBullishOrderBlocks(candles, swings, displacements);
  return detectBullishGaps(candles, atrs).concat(swings, sweeps, displacements, orderBlocks);
}

/**
 * Returns every feature of `closedCandles`, filled and exceeded ones included. Features of one kind
 * and direction are in order of confirmation. docs/price-action.md has the definitions.
 */
export function detectPriceActionFeatures(closedCandles: readonly Candle[]): PriceActionFeature[] {
  const atrs = computeAverageTrueRanges(closedCandles);
  return detectUpFeatures(closedCandles, atrs).concat(
    detectUpFeatures(closedCandles.map(mirrorCandle), atrs).map(mirrorFeature),
    detectCompletePeriods(closedCandles),
  );
}

const featuresByCandles = new WeakMap<readonly Candle[], PriceActionFeature[]>();

/** Detects once for each `closedCandles` array, which the chart, the tags and the reveal share. */
export function getCachedFeatures(closedCandles: readonly Candle[]): readonly PriceActionFeature[] {
  const features = featuresByCandles.get(closedCandles) ?? detectPriceActionFeatures(closedCandles);
  featuresByCandles.set(closedCandles, features);
  return features;
}
