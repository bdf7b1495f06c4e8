import { range } from 'd3-array';
import { createRandomSource } from '../../src/utils/simulation/randomSource';
import { computeAuc, crossValidateAuc } from './classifier';

function createFolds(meanDifference) {
  const random = createRandomSource('1');
  const drawSamples = (mean) =>
    range(400).map(() => [mean + random.drawNormal(), 100 * random.drawNormal(), 0]);
  return range(5).map(() => ({ real: drawSamples(meanDifference), simulated: drawSamples(0) }));
}

test('the AUC counts a tie as one half', () => {
  expect(computeAuc([1, 2], [0, 1])).toBe(0.875);
});

test('samples of one distribution score an AUC of 0.5', () => {
  expect(Math.abs(crossValidateAuc(createFolds(0)) - 0.5)).toBeLessThan(0.03);
});

test('normal samples one standard deviation apart score the theoretical AUC of 0.76', () => {
  expect(Math.abs(crossValidateAuc(createFolds(1)) - 0.76)).toBeLessThan(0.03);
});
