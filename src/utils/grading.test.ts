import * as fc from 'fast-check';
import { gradeCandle, THRESHOLDS } from './grading';

test.each([
  [100.12, 100.32, 100.02, 2, 'bull'],
  [1.1885, 1.1905, 1.1845, 2, 'bear'],
  [15.75, 16.08, 15.53, 1.5, 'bull'],
  [64250.1, 64350.3, 63999.6, 2.5, 'bear'],
])(
  'open %f, high %f, low %f is exactly on threshold %f and grades %s',
  (o, h, l, threshold, expectedGrade) => {
    expect(gradeCandle({ o, h, l }, threshold)).toBe(expectedGrade);
  },
);

test('a candle without a run is flat', () => {
  expect(gradeCandle({ o: 5, h: 5, l: 5 }, 2)).toBe('flat');
});

test('a negative run is clamped to 0', () => {
  expect(gradeCandle({ o: 5, h: 4, l: 6 }, 2)).toBe('flat');
});

test('the grade equals that of integer tick arithmetic, at any price level and precision', () => {
  const runArbitrary = fc.integer({ min: 0, max: 20 });
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      runArbitrary,
      runArbitrary,
      fc.integer({ min: 0, max: 8 }),
      fc.constantFrom(...THRESHOLDS),
      (open, up, down, decimalCount, threshold) => {
        const [o, h, l] = [open, open + up, open - down].map((ticks) =>
          Number(`${ticks}e-${decimalCount}`),
        );
        const grade = gradeCandle({ o, h, l }, threshold);
        expect(grade === 'bull').toBe(up > 0 && up >= threshold * down);
        expect(grade === 'bear').toBe(down > 0 && down >= threshold * up);
      },
    ),
    { numRuns: 1000 },
  );
});
