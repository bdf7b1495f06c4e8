import { range } from 'd3-array';
import {
  createIndexSampler,
  createMatrixCalls,
  createUniformMatrix,
} from '../../test/matrixFixtures';
import {
  CONTEXT_RULE,
  findNotableContexts,
  summarizeByContext,
  summarizeByOrigin,
  summarizeBySource,
} from './breakdown';
import { CONTEXT_TAGS } from './call';
import { compareAccuracyWithChance, VERDICT_RULE } from './chance';
import { createMatrix } from './matrix';
import { computeStats } from './stats';

function findNotableTags(calls) {
  const { strength, weakness } = findNotableContexts(
    summarizeByContext(computeStats(calls).groups),
  );
  return { strength: strength?.key, weakness: weakness?.key };
}

const sweepFields = { contextTags: ['afterSweep'] };

test('30 correct calls in a context make it a strength', () => {
  expect(findNotableTags(createMatrixCalls(createUniformMatrix(10, 0), sweepFields)).strength).toBe(
    'afterSweep',
  );
});

test('29 correct calls in a context do not make it a strength', () => {
  const calls = createMatrixCalls(createUniformMatrix(10, 0), sweepFields).slice(1);
  expect(findNotableTags(calls).strength).toBeUndefined();
});

test('a result that is significant alone is no strength among several contexts', () => {
  const matrix = createUniformMatrix(23, 14);
  expect(compareAccuracyWithChance([matrix]).zScore).toBeGreaterThan(VERDICT_RULE.criticalZScore);
  expect(findNotableTags(createMatrixCalls(matrix, sweepFields)).strength).toBeUndefined();
});

test('the contexts furthest above and below chance are named', () => {
  const calls = [
    ...createMatrixCalls(createUniformMatrix(12, 2), sweepFields),
    ...createMatrixCalls(createUniformMatrix(30, 2), { contextTags: ['insideGap'] }),
    ...createMatrixCalls(createUniformMatrix(1, 12), { contextTags: ['premium'] }),
  ];
  expect(findNotableTags(calls)).toEqual({ strength: 'insideGap', weakness: 'premium' });
});

test('at most 5% of random guessers are ever told of a strength within 200 calls a context', () => {
  const sampleIndex = createIndexSampler(11);
  const simulateContext = () => {
    const matrix = createMatrix();
    return range(200).some(() => {
      matrix[sampleIndex([1 / 3, 1 / 3, 1 / 3])][sampleIndex([0.36, 0.28, 0.36])] += 1;
      return compareAccuracyWithChance([matrix], CONTEXT_RULE).significance === 'aboveChance';
    });
  };
  expect(range(500).filter(() => CONTEXT_TAGS.some(simulateContext)).length).toBeLessThanOrEqual(
    25,
  );
});

test('history and imported files count as real prices', () => {
  const calls = ['nq', 'eurusd', 'file-1'].flatMap((sourceId) =>
    createMatrixCalls([[1]], { sourceId }),
  );
  expect(summarizeByOrigin(computeStats(calls).groups)).toMatchObject([
    { key: 'real', callCount: 2 },
    { key: 'simulated', callCount: 1 },
  ]);
});

test('each market has its own count and chance rate', () => {
  const calls = [
    ...createMatrixCalls([[3, 0, 1]], { sourceId: 'wti', sourceName: 'WTI' }),
    ...createMatrixCalls(createUniformMatrix(2, 0)),
  ];
  expect(summarizeBySource(computeStats(calls).groups)).toMatchObject([
    { label: 'Nasdaq-100', callCount: 6, accuracy: 1, chance: expect.closeTo(1 / 3) },
    { label: 'WTI', callCount: 4, accuracy: 0.75, chance: 0.75 },
  ]);
});
