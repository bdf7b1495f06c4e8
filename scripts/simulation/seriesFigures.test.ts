import * as fc from 'fast-check';
import { gradeCandle, THRESHOLDS } from '../../src/utils/grading';
import { gradeBar } from './seriesFigures';

test('gradeBar agrees with gradeCandle, also exactly on the threshold', () => {
  const runArbitrary = fc.integer({ min: 0, max: 10 });
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 20_000_000 }),
      runArbitrary,
      runArbitrary,
      fc.constantFrom(...THRESHOLDS),
      (open, runUp, runDown, threshold) => {
        const candle = { o: open / 100, h: (open + runUp) / 100, l: (open - runDown) / 100 };
        expect(gradeBar(candle, threshold)).toBe(gradeCandle(candle, threshold));
      },
    ),
    { numRuns: 1000 },
  );
});
