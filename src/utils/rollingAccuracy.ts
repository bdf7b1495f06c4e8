import { range } from 'd3-array';
import type { Call } from './call';

export const MINIMUM_TREND_CALL_COUNT = 10;
const MAXIMUM_TREND_CALL_COUNT = 200;
const MAXIMUM_POINT_COUNT = 16;
const MINIMUM_WINDOW_LENGTH = 5;
const WINDOW_FRACTION = 0.25;

export interface RollingAccuracy {
  windowLength: number;
  /** The accuracy of evenly spaced windows, oldest first. The last ends at the latest call. */
  accuracies: number[];
}

/** `calls` is ordered oldest first. Returns undefined below MINIMUM_TREND_CALL_COUNT calls. */
export function computeRollingAccuracy(calls: readonly Call[]): RollingAccuracy | undefined {
  if (calls.length < MINIMUM_TREND_CALL_COUNT) return undefined;
  const latestCalls = calls.slice(-MAXIMUM_TREND_CALL_COUNT);
  const windowLength = Math.max(
    MINIMUM_WINDOW_LENGTH,
    Math.floor(latestCalls.length * WINDOW_FRACTION),
  );
  const lastStartIndex = latestCalls.length - windowLength;
  const step = Math.ceil(lastStartIndex / (MAXIMUM_POINT_COUNT - 1));
  const accuracies = range(lastStartIndex % step, lastStartIndex + 1, step).map((startIndex) => {
    const windowCalls = latestCalls.slice(startIndex, startIndex + windowLength);
    return windowCalls.filter((call) => call.correct).length / windowLength;
  });
  return { windowLength, accuracies };
}
