/** A half-open interval of indexes: `start` is included and `end` is excluded. */
export type IndexRange = [start: number, end: number];

export function containsIndex(ranges: readonly IndexRange[], index: number): boolean {
  return ranges.some(([start, end]) => start <= index && index < end);
}

/** Adds `index` to sorted, disjoint `ranges`, and merges the ranges that become adjacent. */
export function addIndex(ranges: readonly IndexRange[], index: number): IndexRange[] {
  const rangesBefore = ranges.filter(([, end]) => end < index);
  const rangesAfter = ranges.filter(([start]) => start > index + 1);
  const adjacentBounds = ranges
    .slice(rangesBefore.length, ranges.length - rangesAfter.length)
    .flat();
  const mergedRange: IndexRange = [
    Math.min(index, ...adjacentBounds),
    Math.max(index + 1, ...adjacentBounds),
  ];
  return [...rangesBefore, mergedRange, ...rangesAfter];
}

/**
 * Maps `fraction` in [0, 1) uniformly to an index in `bounds` that is outside `excludedRanges`.
 * `excludedRanges` are sorted and disjoint. Returns undefined if they cover `bounds`.
 */
export function selectIndexOutside(
  excludedRanges: readonly IndexRange[],
  [firstIndex, endIndex]: IndexRange,
  fraction: number,
): number | undefined {
  const clampIndex = (index: number): number => Math.min(Math.max(index, firstIndex), endIndex);
  const clippedRanges = excludedRanges.map(([start, end]): IndexRange => [
    clampIndex(start),
    clampIndex(end),
  ]);
  const excludedCount = clippedRanges.reduce((count, [start, end]) => count + end - start, 0);
  const availableCount = endIndex - firstIndex - excludedCount;
  if (availableCount === 0) return undefined;

  let index = firstIndex + Math.floor(fraction * availableCount);
  for (const [start, end] of clippedRanges) {
    if (start <= index) index += end - start;
  }
  return index;
}
