import { getElement } from '../arrays';
import type { Candle } from '../candle';
import { createFeature, type PriceActionFeature } from './feature';
import { locateCandles, type CalendarPosition } from './tradingCalendar';

/** One trading day or week. */
export interface Period {
  startIndex: number;
  high: number;
  low: number;
  /** False for a first period whose earlier candles may be outside the series. */
  hasStart: boolean;
  /** The candle that showed the period to be complete, or null. */
  confirmedIndex: number | null;
}

function groupCandles(
  candles: readonly Candle[],
  positions: readonly CalendarPosition[],
  opensKey: 'opensDay' | 'opensWeek',
  closesKey: 'closesDay' | 'closesWeek',
): Period[] {
  const periods: Period[] = [];
  let period: Period | undefined;
  positions.forEach((position, index) => {
    const { h, l } = getElement(candles, index);
    const hasStart = position[opensKey];
    if (!period || hasStart) {
      // A holiday or an early close ends a period sooner than its last candle's time shows.
      if (period) period.confirmedIndex ??= index;
      period = { startIndex: index, high: h, low: l, hasStart, confirmedIndex: null };
      periods.push(period);
    }
    if (period.confirmedIndex !== null) return;
    if (h > period.high) period.high = h;
    if (l < period.low) period.low = l;
    if (position[closesKey]) period.confirmedIndex = index;
  });
  return periods;
}

/** Groups `candles` into trading days and weeks, oldest first. Weekly candles have no days. */
export function splitIntoPeriods(candles: readonly Candle[]): { days: Period[]; weeks: Period[] } {
  const positions = locateCandles(candles);
  const days = groupCandles(candles, positions, 'opensDay', 'closesDay');
  return {
    days: days.filter(
      ({ startIndex, confirmedIndex }) =>
        getElement(positions, confirmedIndex ?? startIndex).timeframe !== 'W',
    ),
    weeks: groupCandles(candles, positions, 'opensWeek', 'closesWeek'),
  };
}

export function detectCompletePeriods(candles: readonly Candle[]): PriceActionFeature[] {
  const { days, weeks } = splitIntoPeriods(candles);
  const features: PriceActionFeature[] = [];
  for (const [kind, periods] of [
    ['previousDay', days],
    ['previousWeek', weeks],
  ] as const) {
    for (const { startIndex, confirmedIndex, low, high, hasStart } of periods) {
      if (hasStart && confirmedIndex !== null) {
        features.push(createFeature(kind, null, startIndex, confirmedIndex, low, high));
      }
    }
  }
  return features;
}
