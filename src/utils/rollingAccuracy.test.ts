import * as fc from 'fast-check';
import { createDemoCall } from '../../dev/demoData';
import { computeRollingAccuracy } from './rollingAccuracy';

function createCalls(results) {
  return results.map((isCorrect, index) =>
    createDemoCall(index, { guess: isCorrect ? 'bull' : 'bear' }),
  );
}

test('there is no trend below 10 calls', () => {
  expect(computeRollingAccuracy(createCalls(Array(9).fill(true)))).toBeUndefined();
});

test('five correct calls after five misses raise the line from 0 to 1', () => {
  const calls = createCalls([...Array(5).fill(false), ...Array(5).fill(true)]);
  expect(computeRollingAccuracy(calls).accuracies).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
});

test('the last point is the accuracy of the latest window', () => {
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { minLength: 10, maxLength: 300, size: 'max' }),
      (results) => {
        const { accuracies, windowLength } = computeRollingAccuracy(createCalls(results));
        expect(accuracies.at(-1)).toBe(
          results.slice(-windowLength).filter(Boolean).length / windowLength,
        );
      },
    ),
  );
});
