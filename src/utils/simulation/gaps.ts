import type { ModelParameters } from './modelParameters';
import type { RandomSource } from './randomSource';
import type { OpenKind } from './tradingCalendar';

/** Draws the log return from the previous close to the open. */
export type GapSampler = (openKind: OpenKind, relativeVolatility: number) => number;

/** The limit of a shock, in standard deviations. */
const MAXIMUM_SHOCK = 10;

/** Draws a normal number with a lognormal scale, which has variance 1 and heavy tails. */
function drawHeavyTailedShock(tail: number, relativeScale: number, random: RandomSource): number {
  const scale = relativeScale * Math.exp(tail * (random.drawNormal() - tail));
  return Math.max(-MAXIMUM_SHOCK, Math.min(scale * random.drawNormal(), MAXIMUM_SHOCK));
}

/**
 * The sampler's number of draws depends on `openKind` alone, so that the fit compares parameter
 * values on the same random numbers.
 */
export function createGapSampler(parameters: ModelParameters, random: RandomSource): GapSampler {
  const { gapMean, gapStd, gapTail, zeroGapShare, weekendGapRatio, gapScaleRange } = parameters;
  const { bounceStd, bounceTail, zeroBounceShare } = parameters;
  // The divisor gives the uniform scale a mean square of 1.
  const setScale =
    (1 + gapScaleRange * (2 * random.drawUniform() - 1)) / Math.sqrt(1 + gapScaleRange ** 2 / 3);

  return (openKind, relativeVolatility) => {
    if (openKind === 'continuous') return 0;

    if (openKind === 'intraday') {
      const shock = drawHeavyTailedShock(bounceTail, setScale, random);
      return random.drawUniform() < zeroBounceShare ? 0 : bounceStd * shock;
    }

    const std = openKind === 'weekend' ? gapStd * weekendGapRatio : gapStd;
    const shock = drawHeavyTailedShock(gapTail, setScale * relativeVolatility, random);
    return random.drawUniform() < zeroGapShare ? 0 : gapMean + std * shock;
  };
}
