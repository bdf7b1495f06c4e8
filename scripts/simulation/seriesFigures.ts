import type { Candle } from '../../src/utils/candle';
import { DIRECTIONS, type Direction, type Threshold } from '../../src/utils/grading';
import { isSessionOpen, type MeasuredBar } from './measuredBars';
import { computeShare, computeStd } from './statistics';

export interface Spreads {
  /** From close to close. Weekly bars count from open to close. */
  return: number;
  /** On the first bar of a trading day. */
  gap: number;
  weekendGap: number;
  bounce: number;
}

const PRICE_TOLERANCE = 1e-8;

const OPPOSITE_DIRECTIONS: Record<Direction, Direction> = {
  bull: 'bear',
  flat: 'flat',
  bear: 'bull',
};

/** Returns standard deviations, which are 0 where no bar qualifies. */
export function computeSpreads(bars: readonly MeasuredBar[]): Spreads {
  const computeGapStd = (predicate: (bar: MeasuredBar) => boolean): number =>
    computeStd(bars.filter(predicate).map(({ gap }) => gap));
  return {
    return: computeStd(bars.map(({ gap, body }) => gap + body)),
    gap: computeGapStd(isSessionOpen),
    weekendGap: computeGapStd(({ openKind }) => openKind === 'weekend'),
    bounce: computeGapStd(({ openKind }) => openKind === 'intraday'),
  };
}

export interface GradeFigures {
  /** The share of each of DIRECTIONS, which is also the accuracy of always calling it. */
  shares: number[];
  /** The accuracy of repeating or reversing the last grade, and following or fading its body. */
  ruleAccuracies: number[];
}

/** Matches gradeCandle, whose exact decimals are too slow for the millions of bars in a fit. */
export function gradeBar({ o, h, l }: Candle, threshold: Threshold): Direction {
  const runUp = h - o;
  const runDown = o - l;
  if (runUp > 0 && runUp + PRICE_TOLERANCE >= threshold * runDown) return 'bull';
  if (runDown > 0 && runDown + PRICE_TOLERANCE >= threshold * runUp) return 'bear';
  return 'flat';
}

export function computeGradeFigures(
  bars: readonly MeasuredBar[],
  threshold: Threshold,
): GradeFigures {
  const grades = bars.map((bar) => gradeBar(bar, threshold));
  const bodyDirections = bars.map(({ body }): Direction => (body >= 0 ? 'bull' : 'bear'));
  const nextGrades = grades.slice(1);
  const computeAccuracies = (signals: readonly Direction[]): number[] => [
    computeShare(nextGrades, (grade, index) => grade === signals[index]),
    computeShare(nextGrades, (grade, index) => OPPOSITE_DIRECTIONS[grade] === signals[index]),
  ];
  return {
    shares: DIRECTIONS.map((direction) => computeShare(grades, (grade) => grade === direction)),
    ruleAccuracies: [...computeAccuracies(grades), ...computeAccuracies(bodyDirections)],
  };
}
