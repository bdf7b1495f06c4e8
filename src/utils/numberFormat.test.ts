import * as fc from 'fast-check';
import { formatNumber } from './numberFormat';

test('formatNumber agrees with the en-US locale', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e12, max: 1e12 }),
      fc.integer({ min: 0, max: 8 }),
      (digits, decimalCount) => {
        const value = Number(`${digits}e-${decimalCount}`);
        const expectedText = value.toLocaleString('en-US', { minimumFractionDigits: decimalCount });
        expect(formatNumber(value, decimalCount)).toBe(expectedText.replace('-', '−'));
      },
    ),
  );
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.001, 2)).toBe('0.00');
});
