import { CholeskyDecomposition, covariance, inverse, Matrix } from 'ml-matrix';
import { getElement } from '../../src/utils/arrays';
import { THRESHOLDS } from '../../src/utils/grading';
import { computeFitFeatures } from './fitFeatures';
import { listWindows, WINDOW_LENGTH, type MeasuredBar } from './measuredBars';
import { computePatternShares } from './patterns';
import { computeGradeFigures, computeSpreads } from './seriesFigures';

const REAL_WINDOW_STRIDE = 4;
/** Keeps a feature that never varies in the real windows from getting an infinite weight. */
const MINIMUM_FEATURE_STD = 0.005;
/** Added to the diagonal of the features' correlations, which few real windows estimate poorly. */
const SHRINKAGE = 0.25;
const FEATURE_STD_WEIGHT = 0.3;
const GRADE_SHARE_WEIGHT = 34;
const RULE_ACCURACY_WEIGHT = 16;
const PATTERN_SHARE_WEIGHT = 22;
const SPREAD_WEIGHT = 6;
const BOUNCE_SPREAD_WEIGHT = 1;

/** Lists the weighted figures of a whole series, as opposed to those of its windows. */
function listSeriesMoments(bars: readonly MeasuredBar[]): number[] {
  const spreads = computeSpreads(bars);
  const gradeFigures = THRESHOLDS.map((threshold) => computeGradeFigures(bars, threshold));
  const weightSpread = (spread: number, weight: number): number =>
    spread > 0 ? weight * Math.log(spread) : 0;
  return [
    weightSpread(spreads.return, SPREAD_WEIGHT),
    weightSpread(spreads.gap, SPREAD_WEIGHT),
    weightSpread(spreads.bounce, BOUNCE_SPREAD_WEIGHT),
    ...gradeFigures.flatMap(({ shares, ruleAccuracies }) => [
      ...shares.map((share) => GRADE_SHARE_WEIGHT * share),
      ...ruleAccuracies.map((accuracy) => RULE_ACCURACY_WEIGHT * accuracy),
    ]),
    ...Object.values(computePatternShares(bars)).map((share) => PATTERN_SHARE_WEIGHT * share),
  ];
}

function computeFeatureStds(features: Matrix): number[] {
  return features.standardDeviation('column').map((std) => Math.hypot(std, MINIMUM_FEATURE_STD));
}

/**
 * Returns a function that lists the weighted differences of simulated sets from `realBars`. The
 * window features' means are whitened, so that their sum of squares is the Mahalanobis distance
 * that a linear classifier would find. The features' spreads and the series' moments follow.
 */
export function createResidualFunction(
  realBars: readonly MeasuredBar[],
): (simulatedSets: readonly MeasuredBar[][]) => number[] {
  const realFeatures = new Matrix(
    listWindows(realBars, REAL_WINDOW_STRIDE).map(computeFitFeatures),
  );
  const realMeans = realFeatures.mean('column');
  const realStds = computeFeatureStds(realFeatures);
  const correlations = covariance(realFeatures.clone().divRowVector(realStds));
  realStds.forEach((_, index) => correlations.set(index, index, 1 + SHRINKAGE));
  const whitening = inverse(new CholeskyDecomposition(correlations).lowerTriangularMatrix);
  const realMoments = listSeriesMoments(realBars);

  return (simulatedSets) => {
    // A set has 519 measured bars, which this stride covers with ten windows.
    const windows = simulatedSets.flatMap((bars) => listWindows(bars, WINDOW_LENGTH - 1));
    const features = new Matrix(windows.map(computeFitFeatures));
    const meanDifferences = Matrix.rowVector(features.mean('column'))
      .subRowVector(realMeans)
      .divRowVector(realStds);
    // concat is much faster than flat on arrays of this size.
    const allBars = ([] as MeasuredBar[]).concat(...simulatedSets);
    return [
      ...whitening.mmul(meanDifferences.transpose()).to1DArray(),
      ...computeFeatureStds(features).map(
        (std, index) => FEATURE_STD_WEIGHT * Math.log(std / getElement(realStds, index)),
      ),
      ...listSeriesMoments(allBars).map((moment, index) => moment - getElement(realMoments, index)),
    ];
  };
}
