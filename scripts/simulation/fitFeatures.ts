import { isSessionOpen, type MeasuredBar } from './measuredBars';
import { computePatternShares } from './patterns';
import {
  computeCorrelation,
  computeLaggedCorrelation,
  computeMean,
  computeShare,
  computeStandardizedMoment,
  computeStd,
} from './statistics';

/** Keeps the logarithm of a gap of 0 finite. The unit is the window's mean range. */
const GAP_FLOOR = 0.002;
/** The same for a body or a wick. The unit is the bar's range. */
const SHARE_FLOOR = 0.02;

function describeGaps(bars: readonly MeasuredBar[], meanRange: number): number[] {
  if (bars.length === 0) return [];
  const sizes = bars.map(({ gap }) => Math.abs(gap) / meanRange);
  return [
    computeShare(sizes, (size) => size === 0),
    computeMean(sizes),
    computeMean(sizes.map((size) => Math.log(size + GAP_FLOOR))),
    Math.log(computeStd(sizes) + GAP_FLOOR),
  ];
}

/** The statistics of one window that the fit matches. */
export function computeFitFeatures(bars: readonly MeasuredBar[]): number[] {
  const bodies = bars.map(({ body }) => body);
  const meanRange = computeMean(bars.map(({ range }) => range));
  const logRanges = bars.map(({ range }) => Math.log(range));
  const directions = bars.map(({ body, range }) => body / range);
  const bodyShares = directions.map(Math.abs);
  const upperWickShares = bars.map(({ upperWick, range }) => upperWick / range);
  const lowerWickShares = bars.map(({ lowerWick, range }) => lowerWick / range);
  const openWickShares = bars.map(
    (bar) => (bar.body > 0 ? bar.lowerWick : bar.upperWick) / bar.range,
  );
  const closeWickShares = bars.map(
    (bar) => (bar.body > 0 ? bar.upperWick : bar.lowerWick) / bar.range,
  );

  return [
    Math.log(meanRange),
    computeStd(bodies) / meanRange,
    computeMean(directions),
    computeStandardizedMoment(bodies, 3),
    Math.log(computeStandardizedMoment(bodies, 4)),
    ...[1, 2, 3].map((lag) => computeLaggedCorrelation(directions, directions, lag)),

    computeStd(logRanges),
    computeStandardizedMoment(logRanges, 3),
    ...[1, 2, 6, 12].map((lag) => computeLaggedCorrelation(logRanges, logRanges, lag)),
    computeCorrelation(directions, logRanges),
    ...[1, 4].map((lag) => computeLaggedCorrelation(directions, logRanges, lag)),

    computeMean(upperWickShares),
    computeMean(lowerWickShares),
    computeStd(bodyShares),
    computeStd(upperWickShares),
    computeStd(lowerWickShares),
    computeCorrelation(bodyShares, logRanges),
    // Logarithms weight the shortest bodies and wicks.
    ...[bodyShares, openWickShares, closeWickShares].map((shares) =>
      computeMean(shares.map((share) => Math.log(share + SHARE_FLOOR))),
    ),
    computeShare(bars, ({ o, h, l }) => o === h || o === l),
    computeShare(bars, ({ c, h, l }) => c === h || c === l),
    ...Object.values(computePatternShares(bars)),

    ...describeGaps(bars.filter(isSessionOpen), meanRange),
    ...describeGaps(
      bars.filter(({ openKind }) => openKind === 'intraday'),
      meanRange,
    ),
  ];
}
