import { getElement } from '../arrays';

/** Returns at most `sampleCount` evenly spaced `values`, including the first and the last. */
export function sampleEvenly<Value>(values: readonly Value[], sampleCount: number): Value[] {
  if (values.length <= sampleCount) return [...values];
  const step = (values.length - 1) / (sampleCount - 1);
  return Array.from({ length: sampleCount }, (_, index) =>
    getElement(values, Math.round(index * step)),
  );
}

export function holdsForMajority<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.filter(predicate).length > values.length / 2;
}

/**
 * Returns the upper median. d3's `median` passes an iterator to Float64Array.from, which Hermes
 * 0.12 reads as empty.
 */
export function findMedian(values: readonly number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}
