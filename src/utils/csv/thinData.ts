import type { ImportedFile } from '../importedFile';
import type { Bar } from './parseBars';
import { visitInBatches, type Task } from './task';

const MAXIMUM_FLAT_BAR_SHARE = 0.2;

export function* findThinReason(bars: readonly Bar[]): Task<ImportedFile['thinReason']> {
  const countsByVolume = { positive: 0, zero: 0, unreported: 0 };
  let flatBarCount = 0;
  yield* visitInBatches(bars, (bar) => {
    countsByVolume[bar.volume] += 1;
    if (bar.high === bar.low) flatBarCount += 1;
  });

  if (flatBarCount > bars.length * MAXIMUM_FLAT_BAR_SHARE) return 'flatBars';
  // The median of the reported volumes is 0 exactly when more than half of them are.
  return countsByVolume.zero > countsByVolume.positive ? 'zeroVolume' : null;
}
