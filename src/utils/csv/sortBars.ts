import { getElement } from '../arrays';
import type { Bar } from './parseBars';
import { BATCH_LENGTH, scaleProgress, type Task } from './task';

const MERGE_BATCH_LENGTH = 10 * BATCH_LENGTH;

function* mergeBars(left: Bar[], right: Bar[]): Task<Bar[]> {
  const getFirstTime = (bars: Bar[]): number => getElement(bars, 0).timeMs;
  const getLastTime = (bars: Bar[]): number => getElement(bars, bars.length - 1).timeMs;
  // Most files are oldest first or newest first, so their halves do not overlap.
  if (getLastTime(left) <= getFirstTime(right)) return left.concat(right);
  if (getLastTime(right) < getFirstTime(left)) return right.concat(left);

  const merged: Bar[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  for (;;) {
    const leftBar = left[leftIndex];
    const rightBar = right[rightIndex];
    if (!leftBar || !rightBar) return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
    if (leftBar.timeMs <= rightBar.timeMs) {
      merged.push(leftBar);
      leftIndex += 1;
    } else {
      merged.push(rightBar);
      rightIndex += 1;
    }
    if (merged.length % MERGE_BATCH_LENGTH === 0)
      yield merged.length / (left.length + right.length);
  }
}

/** A stable merge sort by time. Array.prototype.sort cannot pause, and blocks on a large file. */
export function* sortBars(bars: readonly Bar[]): Task<Bar[]> {
  if (bars.length <= BATCH_LENGTH) {
    yield 0;
    return bars.slice().sort((left, right) => left.timeMs - right.timeMs);
  }
  const middleIndex = Math.floor(bars.length / 2);
  const left = yield* scaleProgress(sortBars(bars.slice(0, middleIndex)), 0, 0.45);
  const right = yield* scaleProgress(sortBars(bars.slice(middleIndex)), 0.45, 0.9);
  return yield* scaleProgress(mergeBars(left, right), 0.9, 1);
}
