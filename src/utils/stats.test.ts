import * as fc from 'fast-check';
import { createDemoCall } from '../../dev/demoData';
import { createMatrixCalls, createUniformMatrix } from '../../test/matrixFixtures';
import { CONTEXT_TAGS } from './call';
import { TIMEFRAMES } from './candle';
import { DIRECTIONS, THRESHOLDS } from './grading';
import { addMatrices } from './matrix';
import { computeStats, countCallsByContext, summarizeAccuracy } from './stats';

const callsArbitrary = fc
  .array(
    fc.record({
      guess: fc.constantFrom(...DIRECTIONS),
      actual: fc.constantFrom(...DIRECTIONS),
      sourceId: fc.constantFrom('nq', 'eurusd'),
      timeframe: fc.constantFrom(...TIMEFRAMES),
      threshold: fc.constantFrom(...THRESHOLDS),
      isRepeat: fc.boolean(),
      contextTags: fc.subarray([...CONTEXT_TAGS]),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((records) => records.map((fields, index) => createDemoCall(index, fields)));

function computeExpectedMatrix(calls) {
  return DIRECTIONS.map((guess) =>
    DIRECTIONS.map(
      (actual) => calls.filter((call) => call.guess === guess && call.actual === actual).length,
    ),
  );
}

test('the matrix counts every call by its guess and its actual direction', () => {
  fc.assert(
    fc.property(callsArbitrary, (calls) => {
      expect(computeStats(calls).matrix).toEqual(computeExpectedMatrix(calls));
    }),
  );
});

test('the streaks are the last and the longest run of correct calls', () => {
  fc.assert(
    fc.property(callsArbitrary, (calls) => {
      const results = calls.map((call) => Number(call.correct)).join('');
      const runLengths = results.split('0').map((run) => run.length);
      expect(computeStats(calls)).toMatchObject({
        streak: runLengths.at(-1),
        bestStreak: Math.max(...runLengths),
      });
    }),
  );
});

test('each source, timeframe and threshold forms one group', () => {
  const getGroupKey = ({ sourceId, timeframe, threshold }) =>
    [sourceId, timeframe, threshold].join();
  fc.assert(
    fc.property(callsArbitrary, (calls) => {
      for (const group of computeStats(calls).groups) {
        expect(group.calls).toEqual(
          calls.filter((call) => getGroupKey(call) === getGroupKey(group)),
        );
      }
    }),
  );
});

test('a call counts in each context that it is tagged with', () => {
  fc.assert(
    fc.property(callsArbitrary, fc.constantFrom(...CONTEXT_TAGS), (calls, tag) => {
      const { firstCallMatrix, repeatedCallMatrix } = countCallsByContext(calls)[tag];
      expect(addMatrices(firstCallMatrix, repeatedCallMatrix)).toEqual(
        computeExpectedMatrix(calls.filter((call) => call.contextTags.includes(tag))),
      );
    }),
  );
});

test('repeated calls count in the totals but not in the verdict', () => {
  const { groups } = computeStats([
    ...createMatrixCalls(createUniformMatrix(12, 12)),
    ...createMatrixCalls(createUniformMatrix(36, 0), { isRepeat: true }),
  ]);
  expect(summarizeAccuracy(groups)).toMatchObject({
    callCount: 216,
    accuracy: 2 / 3,
    verdict: { callCount: 108, significance: 'notSignificant' },
  });
});

test("calling each market's usual direction is not skill", () => {
  const { groups } = computeStats([
    ...createMatrixCalls([[80, 10, 10]], { sourceId: 'nq' }),
    ...createMatrixCalls([[], [], [10, 10, 80]], { sourceId: 'btc' }),
  ]);
  expect(summarizeAccuracy(groups).verdict).toMatchObject({
    accuracy: 0.8,
    chance: 0.8,
    significance: 'notSignificant',
  });
});
