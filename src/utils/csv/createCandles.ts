import { formatCandleTime, type Candle, type Timeframe } from '../candle';
import { DAY_MS, HOUR_MS } from '../durations';
import type { Bar } from './parseBars';
import { visitInBatches, type Task } from './task';

const SUNDAY = 0;
const FRIDAY = 5;
const SATURDAY = 6;

// In UTC: from midnight in Tokyo, which is after the New York open, to before a 23:59 close stamp.
const EVENING_START_MS = 15 * HOUR_MS;
const EVENING_END_MS = 23.5 * HOUR_MS;
const EVENING_SAMPLE_BAR_COUNT = 500;

function floorToDay(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS) * DAY_MS;
}

function getWeekday(timeMs: number): number {
  return new Date(timeMs).getUTCDay();
}

function isEvening(timeMs: number): boolean {
  const timeOfDayMs = timeMs - floorToDay(timeMs);
  return timeOfDayMs >= EVENING_START_MS && timeOfDayMs < EVENING_END_MS;
}

/** A session that opens on the previous evening has Sunday stamps. A closing time has Fridays. */
function opensOnPreviousEvening(bars: readonly Bar[]): boolean {
  const weekdays = bars
    .slice(-EVENING_SAMPLE_BAR_COUNT)
    .filter(({ timeMs }) => isEvening(timeMs))
    .map(({ timeMs }) => getWeekday(timeMs));
  const countBars = (weekday: number): number => weekdays.filter((day) => day === weekday).length;
  return countBars(SUNDAY) > countBars(FRIDAY) / 2;
}

function getTradingDate({ timeMs, offsetMs }: Bar, isEveningNextDay: boolean): number {
  const writtenTimeMs = timeMs + (offsetMs ?? 0);
  if (writtenTimeMs % DAY_MS === 0) return writtenTimeMs;
  return floorToDay(timeMs) + (isEveningNextDay && isEvening(timeMs) ? DAY_MS : 0);
}

/** Some platforms fill the closed weekend with flat bars that have no volume. */
function isWeekendFiller(bar: Bar, startMs: number): boolean {
  return (
    bar.volume === 'zero' &&
    bar.high === bar.low &&
    [SATURDAY, SUNDAY].includes(getWeekday(startMs))
  );
}

export interface CandleSeries {
  candles: Candle[];
  /** The bar that each candle was created from. */
  bars: Bar[];
}

/** Stamps daily and weekly bars with their trading date. Skips fillers and repeated dates. */
export function* createCandles(
  sortedBars: readonly Bar[],
  timeframe: Timeframe,
): Task<CandleSeries> {
  const isEveningNextDay = opensOnPreviousEvening(sortedBars);
  const candles: Candle[] = [];
  const bars: Bar[] = [];
  let previousStartMs = -Infinity;

  yield* visitInBatches(sortedBars, (bar) => {
    const startMs = timeframe === 'H4' ? bar.timeMs : getTradingDate(bar, isEveningNextDay);
    if (startMs <= previousStartMs || (timeframe !== 'W' && isWeekendFiller(bar, startMs))) return;
    previousStartMs = startMs;
    bars.push(bar);
    candles.push({
      t: formatCandleTime(startMs),
      o: bar.open,
      h: bar.high,
      l: bar.low,
      c: bar.close,
    });
  });
  return { candles, bars };
}
