import { range } from 'd3-array';
import { splitIntoChunks } from '../../src/utils/arrays';
import { THRESHOLDS } from '../../src/utils/grading';
import { generateCandles } from '../../src/utils/simulation/generateCandles';
import { crossValidateAuc } from './classifier';
import { deriveSeed } from './deriveSeed';
import { computeFitFeatures } from './fitFeatures';
import { measureSeries, type MarketPair } from './marketSeries';
import { listWindows, WINDOW_LENGTH, type MeasuredBar } from './measuredBars';
import { computePatternShares, type PatternName } from './patterns';
import {
  computeGradeFigures,
  computeSpreads,
  type GradeFigures,
  type Spreads,
} from './seriesFigures';
import { computeValidationFeatures } from './validationFeatures';

export interface SeriesSummary {
  barCount: number;
  spreads: Spreads;
  /** At each of THRESHOLDS. */
  gradeFigures: GradeFigures[];
  patternShares: Record<PatternName, number>;
}

export interface PairComparison extends MarketPair {
  fitAuc: number;
  validationAuc: number;
  real: SeriesSummary;
  simulated: SeriesSummary;
}

const SET_COUNT = 300;
const FOLD_COUNT = 5;
const REAL_WINDOW_STRIDE = 13;

function summarizeSeries(bars: readonly MeasuredBar[]): SeriesSummary {
  return {
    barCount: bars.length,
    spreads: computeSpreads(bars),
    gradeFigures: THRESHOLDS.map((threshold) => computeGradeFigures(bars, threshold)),
    patternShares: computePatternShares(bars),
  };
}

/** Each fold holds one contiguous block of real bars, so no window shares bars with another fold. */
function computeBlockedAuc(
  realBars: readonly MeasuredBar[],
  simulatedSets: readonly MeasuredBar[][],
  computeFeatures: (bars: readonly MeasuredBar[]) => number[],
): number {
  const realBlocks = splitIntoChunks(realBars, Math.ceil(realBars.length / FOLD_COUNT));
  return crossValidateAuc(
    realBlocks.map((block, foldIndex) => ({
      real: listWindows(block, REAL_WINDOW_STRIDE).map(computeFeatures),
      simulated: simulatedSets
        .filter((_, setIndex) => setIndex % FOLD_COUNT === foldIndex)
        .flatMap((bars) => listWindows(bars, WINDOW_LENGTH))
        .map(computeFeatures),
    })),
  );
}

/** Compares `realBars` with sets from the app's generator, on seeds that the fit did not use. */
export function comparePair(pair: MarketPair, realBars: readonly MeasuredBar[]): PairComparison {
  const simulatedSets = range(SET_COUNT).map((setIndex) => {
    const seed = deriveSeed(`evaluation/${pair.presetKey}/${pair.timeframe}`, setIndex);
    return measureSeries(generateCandles(pair.presetKey, pair.timeframe, seed).candles, pair);
  });
  return {
    ...pair,
    fitAuc: computeBlockedAuc(realBars, simulatedSets, computeFitFeatures),
    validationAuc: computeBlockedAuc(realBars, simulatedSets, computeValidationFeatures),
    real: summarizeSeries(realBars),
    simulated: summarizeSeries(simulatedSets.flat()),
  };
}
