import type { MeasuredBar } from './measuredBars';
import { computeShare } from './statistics';

export type PatternName = 'inside' | 'outside' | 'highSweep' | 'lowSweep' | 'fairValueGap';

export function computePatternShares(bars: readonly MeasuredBar[]): Record<PatternName, number> {
  return {
    inside: computeShare(bars, ({ h, l, previous }) => h <= previous.h && l >= previous.l),
    outside: computeShare(bars, ({ h, l, previous }) => h > previous.h && l < previous.l),
    highSweep: computeShare(bars, ({ h, c, previous }) => h > previous.h && c < previous.h),
    lowSweep: computeShare(bars, ({ l, c, previous }) => l < previous.l && c > previous.l),
    fairValueGap: computeShare(bars.slice(1), ({ h, l }, previousIndex) => {
      const first = bars[previousIndex]?.previous;
      return first !== undefined && (l > first.h || h < first.l);
    }),
  };
}
