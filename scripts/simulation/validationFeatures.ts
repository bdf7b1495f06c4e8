import { max, min, quantile, sum } from 'd3-array';
import { splitIntoChunks } from '../../src/utils/arrays';
import type { MeasuredBar } from './measuredBars';
import {
  computeCorrelation,
  computeLaggedCorrelation,
  computeMean,
  computeShare,
  computeStd,
} from './statistics';

function computeQuantile(values: readonly number[], probability: number): number {
  return quantile(values, probability) ?? 0;
}

/** Compares the variance of 4-bar returns with that of single bars. A random walk gives about 1. */
function computeVarianceRatio(returns: readonly number[]): number {
  const chunkReturns = splitIntoChunks(returns, 4).map((chunk) => sum(chunk));
  return computeStd(chunkReturns) ** 2 / (4 * computeStd(returns) ** 2);
}

/** The statistics of one window that the fit never sees: quantiles, counts and path shapes. */
export function computeValidationFeatures(bars: readonly MeasuredBar[]): number[] {
  const returns = bars.map(({ gap, body }) => gap + body);
  const returnSizes = returns.map(Math.abs);
  const ranges = bars.map(({ range }) => range);
  const medianRange = computeQuantile(ranges, 0.5);
  const upperWicks = bars.map(({ upperWick }) => upperWick);
  const lowerWicks = bars.map(({ lowerWick }) => lowerWick);
  const bodyShares = bars.map(({ body, range }) => Math.abs(body) / range);
  const gapBars = bars.filter(({ openKind }) => openKind !== 'continuous');
  const gapSizes = gapBars.map(({ gap }) => Math.abs(gap) / medianRange);
  const windowRange = Math.log((max(bars, ({ h }) => h) ?? 1) / (min(bars, ({ l }) => l) ?? 1));
  const halfLength = bars.length / 2;

  return [
    Math.log(computeStd(returns)),
    computeQuantile(returnSizes, 0.5) / computeStd(returns),
    Math.log(computeQuantile(returnSizes, 1) / computeStd(returns)),
    computeShare(returns, (value) => value > 0),
    computeShare(bars, ({ body, previous }) => body > 0 === previous.c > previous.o),
    computeVarianceRatio(returns),
    Math.abs(sum(returns)) / sum(returnSizes),
    Math.log(windowRange / medianRange),

    ...[0, 0.1, 0.9, 1].map((level) => Math.log(computeQuantile(ranges, level) / medianRange)),
    Math.abs(Math.log(sum(ranges.slice(0, halfLength)) / sum(ranges.slice(halfLength)))),
    ...[1, 5].map((lag) => computeLaggedCorrelation(returnSizes, returnSizes, lag)),
    computeLaggedCorrelation(ranges, ranges, 3),
    computeLaggedCorrelation(returns, returnSizes, 1),

    computeQuantile(bodyShares, 0.5),
    computeShare(bodyShares, (share) => share < 0.1),
    computeShare(bodyShares, (share) => share > 0.8),
    Math.log(sum(upperWicks) / sum(lowerWicks)),
    computeCorrelation(upperWicks, lowerWicks),
    computeShare(bars, ({ lowerWick, range }) => lowerWick > 0.6 * range),
    computeShare(bars, ({ upperWick, range }) => upperWick > 0.6 * range),
    computeShare(bars, (bar) => Math.min(bar.upperWick, bar.lowerWick) < 0.02 * bar.range),
    computeMean(bars.map(({ h, l, c }) => (h > l ? (c - l) / (h - l) : 0.5))),
    computeShare(bars, ({ h, previous }) => h > previous.h),

    ...[0.5, 0.9, 1].map((level) => computeQuantile(gapSizes, level)),
    computeShare(gapBars, ({ gap }) => gap === 0),
    computeCorrelation(
      gapBars.map(({ gap }) => gap),
      gapBars.map(({ body }) => body),
    ),
  ];
}
