import * as fc from 'fast-check';
import { createDailyCandles } from '../dev/demoData';
import { formatCandleTime } from '../src/utils/candle';

/** Open, high, low and close. */
export type PriceRow = [number, number, number, number];

/** Fourteen candles that have no feature and leave the ATR at 4. */
export const QUIET_ROWS: PriceRow[] = Array(14).fill([100, 102, 98, 100]);

export function createCandles(rows: PriceRow[]) {
  return createDailyCandles(rows.length, (index) => {
    const [o, h, l, c] = rows[index];
    return { o, h, l, c };
  });
}

/** Reflects the prices about 100, which turns each bullish pattern into its bearish one. */
export function reflectRows(rows: PriceRow[]): PriceRow[] {
  return rows.map(([o, h, l, c]) => [200 - o, 200 - l, 200 - h, 200 - c]);
}

const HOUR_MS = 3_600_000;
const wickArbitrary = fc.integer({ min: 0, max: 4 });
const stepArbitrary = fc.record({
  gap: fc.constantFrom(0, 0, 0, 0, -2, 2),
  body: fc.constantFrom(-14, -4, -3, -2, -1, 0, 1, 2, 3, 4, 14),
  upperWick: wickArbitrary,
  lowerWick: wickArbitrary,
  // Most candles follow directly. The others follow a closure, such as a holiday.
  periodCount: fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1, 2, 3, 5, 13),
});

/** A random walk in whole prices, with frequent ties and displacements, on any timeframe. */
export function createWalkArbitrary(minLength: number, maxLength: number) {
  return fc
    .tuple(
      fc.array(stepArbitrary, { minLength, maxLength, size: 'max' }),
      fc.constantFrom(4, 24, 168),
      fc.integer({ min: 0, max: 167 }),
    )
    .map(([steps, periodHours, startHour]) => {
      let timeMs = Date.UTC(2024, 0, 1) + startHour * HOUR_MS;
      let close = 1000;
      return steps.map(({ gap, body, upperWick, lowerWick, periodCount }) => {
        const o = close + gap;
        close = o + body;
        timeMs += periodCount * periodHours * HOUR_MS;
        const h = Math.max(o, close) + upperWick;
        const l = Math.min(o, close) - lowerWick;
        return { t: formatCandleTime(timeMs), o, h, l, c: close };
      });
    });
}
