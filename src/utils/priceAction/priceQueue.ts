import { getElement } from '../arrays';
import type { PriceActionFeature } from './feature';

interface Entry {
  key: number;
  feature: PriceActionFeature;
}

/**
 * A binary min-heap of the features that wait for price to reach them, with the nearest one first.
 * Each candle then examines only the features that it reaches, however many are waiting.
 */
export type PriceQueue = Entry[];

export function enqueueFeature(queue: PriceQueue, key: number, feature: PriceActionFeature): void {
  let index = queue.length;
  while (index > 0) {
    const parentIndex = (index - 1) >> 1;
    const parent = queue[parentIndex];
    if (!parent || parent.key <= key) break;
    queue[index] = parent;
    index = parentIndex;
  }
  queue[index] = { key, feature };
}

/** Removes the first entry, and returns its feature. */
export function dequeueFeature(queue: PriceQueue): PriceActionFeature {
  const { feature } = getElement(queue, 0);
  const last = queue.pop();
  if (!last || queue.length === 0) return feature;
  let index = 0;
  while (true) {
    const leftIndex = 2 * index + 1;
    const childIndex =
      getKey(queue, leftIndex + 1) < getKey(queue, leftIndex) ? leftIndex + 1 : leftIndex;
    if (getKey(queue, childIndex) >= last.key) break;
    queue[index] = getElement(queue, childIndex);
    index = childIndex;
  }
  queue[index] = last;
  return feature;
}

function getKey(queue: PriceQueue, index: number): number {
  return queue[index]?.key ?? Infinity;
}

/** Returns Infinity if `queue` is empty. */
export function getMinimumKey(queue: PriceQueue): number {
  return getKey(queue, 0);
}
