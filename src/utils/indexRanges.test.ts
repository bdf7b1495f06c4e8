import { range } from 'd3-array';
import * as fc from 'fast-check';
import { addIndex, containsIndex, selectIndexOutside } from './indexRanges';

const indexesArbitrary = fc.array(fc.integer({ min: 0, max: 29 }), { maxLength: 60, size: 'max' });

function createRanges(indexes) {
  return indexes.reduce((ranges, index) => addIndex(ranges, index), []);
}

test('ranges contain exactly the added indexes', () => {
  fc.assert(
    fc.property(indexesArbitrary, (indexes) => {
      const ranges = createRanges(indexes);
      expect(new Set(range(-1, 31).filter((index) => containsIndex(ranges, index)))).toEqual(
        new Set(indexes),
      );
    }),
  );
});

test('adjacent indexes merge into one range', () => {
  expect(createRanges([3, 5, 4, 9])).toEqual([
    [3, 6],
    [9, 10],
  ]);
});

test('evenly spaced fractions select each index outside the ranges once', () => {
  fc.assert(
    fc.property(indexesArbitrary, (indexes) => {
      const ranges = createRanges(indexes);
      const expectedIndexes = range(5, 25).filter((index) => !indexes.includes(index));
      const fractions = expectedIndexes.map((_, rank) => (rank + 0.5) / expectedIndexes.length);
      expect(fractions.map((fraction) => selectIndexOutside(ranges, [5, 25], fraction))).toEqual(
        expectedIndexes,
      );
    }),
  );
});

test('no index is selected if the ranges cover the bounds', () => {
  expect(selectIndexOutside([[0, 30]], [5, 25], 0.5)).toBeUndefined();
});
