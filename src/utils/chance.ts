import { countCalls, countCorrectCalls, sumColumn, sumRow, type Matrix } from './matrix';

export type Significance = 'insufficientSample' | 'notSignificant' | 'aboveChance' | 'belowChance';

export interface SignificanceRule {
  minimumCallCount: number;
  criticalZScore: number;
}

/**
 * The user can read the verdict after every call. At the one-look critical value of 1.645, that
 * would report more than a fifth of random guessers as above chance.
 */
export const VERDICT_RULE: SignificanceRule = { minimumCallCount: 100, criticalZScore: 2.6 };

// Below this variance the normal approximation fails: one correct call can exceed criticalZScore.
const MINIMUM_VARIANCE = 1;
const INTERVAL_Z_SCORE = 1.96;

export interface Interval {
  lower: number;
  upper: number;
}

/** `accuracy` and `chance` are in [0, 1], and are 0 if `callCount` is 0. */
export interface ChanceComparison {
  callCount: number;
  accuracy: number;
  chance: number;
  /** The 95% Wilson interval of `accuracy`. */
  interval: Interval;
  zScore: number;
  significance: Significance;
}

/**
 * Returns the exact mean and variance of the correct count over all permutations of the guesses,
 * which hold the row and column totals of `matrix` fixed.
 */
export function computeChanceMoments(matrix: Matrix): { mean: number; variance: number } {
  const callCount = countCalls(matrix);
  if (callCount < 2) return { mean: countCorrectCalls(matrix), variance: 0 };

  let mean = 0;
  let marginTerm = 0;
  for (const index of [0, 1, 2] as const) {
    const rowTotal = sumRow(matrix[index]);
    const columnTotal = sumColumn(matrix, index);
    const expectedCount = (rowTotal * columnTotal) / callCount;
    mean += expectedCount;
    marginTerm += expectedCount * (callCount - rowTotal - columnTotal);
  }
  return { mean, variance: (mean * mean + marginTerm) / (callCount - 1) };
}

function computeWilsonInterval(correctCount: number, callCount: number): Interval {
  if (callCount === 0) return { lower: 0, upper: 1 };
  const zSquared = INTERVAL_Z_SCORE ** 2;
  const center = correctCount + zSquared / 2;
  const margin =
    INTERVAL_Z_SCORE *
    Math.sqrt((correctCount * (callCount - correctCount)) / callCount + zSquared / 4);
  return {
    lower: Math.max(0, (center - margin) / (callCount + zSquared)),
    upper: Math.min(1, (center + margin) / (callCount + zSquared)),
  };
}

function classifyZScore(zScore: number, callCount: number, rule: SignificanceRule): Significance {
  if (callCount < rule.minimumCallCount) return 'insufficientSample';
  if (Math.abs(zScore) <= rule.criticalZScore) return 'notSignificant';
  return zScore > 0 ? 'aboveChance' : 'belowChance';
}

/**
 * Compares the correct count with that of the same guesses permuted within each group. `matrices`
 * has one matrix for each group. The groups are independent, so their means and variances add.
 */
export function compareAccuracyWithChance(
  matrices: readonly Matrix[],
  rule: SignificanceRule = VERDICT_RULE,
): ChanceComparison {
  let callCount = 0;
  let correctCount = 0;
  let expectedCount = 0;
  let variance = 0;
  for (const matrix of matrices) {
    const moments = computeChanceMoments(matrix);
    callCount += countCalls(matrix);
    correctCount += countCorrectCalls(matrix);
    expectedCount += moments.mean;
    variance += moments.variance;
  }

  const zScore =
    variance < MINIMUM_VARIANCE ? 0 : (correctCount - expectedCount) / Math.sqrt(variance);
  return {
    callCount,
    accuracy: callCount === 0 ? 0 : correctCount / callCount,
    chance: callCount === 0 ? 0 : expectedCount / callCount,
    interval: computeWilsonInterval(correctCount, callCount),
    zScore,
    significance: classifyZScore(zScore, callCount, rule),
  };
}
