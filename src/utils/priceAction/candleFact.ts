import type { Candle } from '../candle';
import { getCachedFeatures } from './detectPriceActionFeatures';
import {
  mirrorCandle,
  mirrorFeature,
  type FeatureDirection,
  type FeatureKind,
  type PriceActionFeature,
} from './feature';
import { computeLatestAtr, isBullishDisplacement, isBullishGap, isSweepOfHigh } from './rules';

/** The inputs of the rules. For the direction `down`, the candles and features are mirrored. */
interface FactInput {
  candle: Candle;
  /** The last two closed candles, oldest first. */
  previousCandles: Candle[];
  previousAtr: number;
  activeFeatures: PriceActionFeature[];
}

interface FactRule extends Record<FeatureDirection, string> {
  applies: (input: FactInput) => boolean;
}

function matchActiveFeature(
  kind: FeatureKind,
  predicate: (candle: Candle, feature: PriceActionFeature) => boolean,
): FactRule['applies'] {
  return ({ candle, activeFeatures }) =>
    activeFeatures.some((feature) => feature.kind === kind && predicate(candle, feature));
}

function entersFromAbove({ o, l }: Candle, { topPrice }: PriceActionFeature): boolean {
  return o > topPrice && l < topPrice;
}

/** In order of priority. */
const FACT_RULES: FactRule[] = [
  {
    applies: matchActiveFeature('swing', (candle, swing) => isSweepOfHigh(candle, swing.topPrice)),
    up: 'Swept the previous high, then closed back below it.',
    down: 'Swept the previous low, then closed back above it.',
  },
  {
    applies: ({ candle, previousAtr }) => isBullishDisplacement(candle, previousAtr),
    up: 'Displaced upward with a large body.',
    down: 'Displaced downward with a large body.',
  },
  {
    applies: matchActiveFeature('swing', ({ c }, swing) => c > swing.topPrice),
    up: 'Took out the previous high and closed above it.',
    down: 'Took out the previous low and closed below it.',
  },
  {
    applies: matchActiveFeature('fairValueGap', ({ l }, gap) => l <= gap.bottomPrice),
    up: 'Filled a bullish fair value gap.',
    down: 'Filled a bearish fair value gap.',
  },
  {
    applies: matchActiveFeature('orderBlock', ({ c }, block) => c < block.bottomPrice),
    up: 'Closed below a bullish order block.',
    down: 'Closed above a bearish order block.',
  },
  {
    applies: ({ candle, previousCandles: [first, middle], previousAtr }) =>
      !!first && !!middle && isBullishGap(first, middle, candle, previousAtr),
    up: 'Left a bullish fair value gap below it.',
    down: 'Left a bearish fair value gap above it.',
  },
  {
    applies: matchActiveFeature('fairValueGap', entersFromAbove),
    up: 'Traded down into a bullish fair value gap.',
    down: 'Traded up into a bearish fair value gap.',
  },
  {
    applies: matchActiveFeature('orderBlock', entersFromAbove),
    up: 'Traded down into a bullish order block.',
    down: 'Traded up into a bearish order block.',
  },
];

/** States what `candle` did to the features of `closedCandles`, or returns undefined. */
export function describeCandleFact(
  closedCandles: readonly Candle[],
  candle: Candle,
): string | undefined {
  const activeFeatures = getCachedFeatures(closedCandles).filter(
    (feature) => feature.endIndex === null && feature.direction !== null,
  );
  const previousCandles = closedCandles.slice(-2);
  const previousAtr = computeLatestAtr(closedCandles);
  const upInput = {
    candle,
    previousCandles,
    previousAtr,
    activeFeatures: activeFeatures.filter((feature) => feature.direction === 'up'),
  };
  const downInput = {
    candle: mirrorCandle(candle),
    previousCandles: previousCandles.map(mirrorCandle),
    previousAtr,
    activeFeatures: activeFeatures
      .filter(({ direction }) => direction === 'down')
      .map(mirrorFeature),
  };
  for (const { applies, up, down } of FACT_RULES) {
    if (applies(upInput)) return up;
    if (applies(downInput)) return down;
  }
  return undefined;
}
