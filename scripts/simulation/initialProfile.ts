import { group, sort } from 'd3-array';
import { SIMULATED_CANDLE_COUNT } from '../../src/utils/simulation/generateCandles';
import type { PresetKey } from '../../src/utils/simulation/instruments';
import type { ModelParameters } from '../../src/utils/simulation/modelParameters';
import type { FittedProfile } from '../../src/utils/simulation/profiles';
import { isSessionOpen, type MeasuredBar } from './measuredBars';
import { computeSpreads } from './seriesFigures';
import { computeMean, computeStd } from './statistics';

export type ParameterBounds = Partial<Record<keyof ModelParameters, [number, number]>>;

/** The level at which a median set ends: each market's price in late 2024, rounded. */
const END_PRICES: Record<PresetKey, number> = {
  nq: 21_000,
  es: 5_800,
  btc: 60_000,
  spy: 580,
  gc: 2_600,
};

/** Returns the typical range of each bar of the week, scaled to a mean square of 1. */
function measureSeasonality(bars: readonly MeasuredBar[]): number[] {
  const groups = sort(
    group(bars, ({ barOfWeek }) => barOfWeek),
    ([barOfWeek]) => barOfWeek,
  );
  const missingBarOfWeek = groups.findIndex(([barOfWeek], index) => barOfWeek !== index);
  if (missingBarOfWeek >= 0) throw new Error(`bars has no bar with barOfWeek ${missingBarOfWeek}`);

  const typicalRanges = groups.map(([, groupBars]) =>
    Math.exp(computeMean(groupBars.map(({ range }) => Math.log(range)))),
  );
  const rootMeanSquare = Math.sqrt(computeMean(typicalRanges.map((range) => range ** 2)));
  return typicalRanges.map((range) => range / rootMeanSquare);
}

/** Measures what can be read directly from `bars`, and sets the rest to common starting values. */
export function createInitialProfile(
  presetKey: PresetKey,
  bars: readonly MeasuredBar[],
): FittedProfile {
  const gaps = bars.filter(isSessionOpen).map(({ gap }) => gap);
  const weekdayGaps = bars.filter(({ openKind }) => openKind === 'overnight').map(({ gap }) => gap);
  const bounces = bars.filter(({ openKind }) => openKind === 'intraday').map(({ gap }) => gap);
  const spreads = computeSpreads(bars);
  const meanReturn = computeMean(bars.map(({ gap, body }) => gap + body));

  return {
    seasonality: measureSeasonality(bars),
    parameters: {
      startPrice: END_PRICES[presetKey] * Math.exp(-meanReturn * SIMULATED_CANDLE_COUNT),
      drift: computeMean(bars.map(({ body }) => body)),
      trendPersistence: 0.4,
      trendStrength: 0,
      skew: 0.05,
      volatility: computeStd(bars.map(({ body }) => body)),
      slowVolatilityStd: 0.3,
      slowVolatilityHalfLife: 80,
      fastVolatilityStd: 0.25,
      fastVolatilityHalfLife: 4,
      barVolatilityStd: 0.2,
      volatilitySkew: 0.1,
      slowLeverage: 0.3,
      fastLeverage: 0.5,
      sizeFeedback: 0.3,
      wickScale: 1.1,
      wickBodySlope: 0,
      lowerWickBias: 0.1,
      openWickBias: 0,
      wickDispersion: 0.9,
      wickCorrelation: -0.55,
      openWickCutoff: 0.01,
      closeWickCutoff: 0.005,
      reflectionShare: 0.15,
      gapMean: computeMean(gaps),
      gapStd: computeStd(weekdayGaps),
      gapTail: gaps.length > 0 ? 0.6 : 0,
      zeroGapShare: gaps.length > 0 ? 0.05 : 0,
      weekendGapRatio: spreads.weekendGap > 0 ? spreads.weekendGap / computeStd(weekdayGaps) : 1,
      gapScaleRange: gaps.length > 0 ? 0.3 : 0,
      bounceStd: spreads.bounce,
      bounceTail: bounces.length > 0 ? 0.6 : 0,
      zeroBounceShare: bounces.length > 0 ? 0.2 : 0,
    },
  };
}

/** Returns the limits of the parameters that the optimizer moves. The others stay as measured. */
export function getParameterBounds(initial: ModelParameters): ParameterBounds {
  const gapBounds: ParameterBounds = {
    gapStd: [initial.gapStd / 3, initial.gapStd * 3],
    gapTail: [0, 1.5],
    zeroGapShare: [0, 0.7],
    gapScaleRange: [0, 1],
  };
  const bounceBounds: ParameterBounds = {
    bounceStd: [initial.bounceStd / 3, initial.bounceStd * 3],
    bounceTail: [0, 1.5],
    zeroBounceShare: [0, 0.7],
  };
  return {
    trendPersistence: [0, 0.95],
    trendStrength: [-0.25, 0.25],
    skew: [-0.1, 0.25],
    volatility: [initial.volatility / 1.5, initial.volatility * 1.5],
    slowVolatilityStd: [0.05, 0.7],
    slowVolatilityHalfLife: [15, 500],
    fastVolatilityStd: [0.02, 0.6],
    fastVolatilityHalfLife: [0.5, 15],
    barVolatilityStd: [0.02, 0.6],
    volatilitySkew: [-0.1, 0.5],
    slowLeverage: [-0.5, 2],
    fastLeverage: [-1, 4],
    sizeFeedback: [-0.5, 3],
    wickBodySlope: [-0.5, 0.5],
    wickScale: [0.5, 2.5],
    lowerWickBias: [-0.4, 0.4],
    openWickBias: [-0.4, 0.4],
    wickDispersion: [0.5, 1.4],
    wickCorrelation: [-0.9, 0.5],
    openWickCutoff: [0, 0.1],
    closeWickCutoff: [0, 0.1],
    reflectionShare: [0, 0.8],
    ...(initial.gapStd > 0 && gapBounds),
    ...(initial.bounceStd > 0 && bounceBounds),
  };
}
