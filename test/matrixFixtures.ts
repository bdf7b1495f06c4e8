import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createDemoCall } from '../dev/demoData';
import type { Call } from '../src/utils/call';
import { DIRECTIONS } from '../src/utils/grading';

/** Returns a seeded function that draws an index with the given probabilities. */
export function createIndexSampler(seed: number) {
  const generator = xoroshiro128plus(seed);
  return function sampleIndex(probabilities: number[]) {
    let remainder = uniformFloat64(generator);
    return probabilities.findIndex((probability) => (remainder -= probability) < 0);
  };
}

/** Creates the calls that `matrix` counts, in row-major order. */
export function createMatrixCalls(matrix: number[][], fields: Partial<Call> = {}) {
  return matrix
    .flatMap((row, rowIndex) =>
      row.flatMap((count, columnIndex) =>
        Array(count).fill({ guess: DIRECTIONS[rowIndex], actual: DIRECTIONS[columnIndex] }),
      ),
    )
    .map((directions, callIndex) => createDemoCall(callIndex, { ...directions, ...fields }));
}

/** A matrix with uniform margins. It is at chance if both counts are equal. */
export function createUniformMatrix(diagonalCount: number, offDiagonalCount: number) {
  return DIRECTIONS.map((guess) =>
    DIRECTIONS.map((actual) => (guess === actual ? diagonalCount : offDiagonalCount)),
  );
}
