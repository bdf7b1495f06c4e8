import type { CandleOpen, Timeframe } from '../candle';
import { DAY_MS, HOUR_MS } from '../durations';

/** Where one candle falls in its market's calendar, as far as it and earlier candles show. */
export interface CalendarPosition {
  /** The finest timeframe that the spacing of the candles has shown. */
  timeframe: Timeframe;
  /** Each is true only if the candle's time proves it. */
  opensDay: boolean;
  opensWeek: boolean;
  closesDay: boolean;
  closesWeek: boolean;
}

const INTRADAY_CANDLE_MS = 4 * HOUR_MS;
const FIRST_MONDAY_MS = -3 * DAY_MS;
const MINIMUM_WEEKLY_SPACING_MS = 5 * DAY_MS;
const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = [0, 4, 5, 6];

// A candle that starts at or after the rollover time belongs to the next day. 21:00 UTC is the
// earliest start of a forex or futures day in either New York season, and is after the start of
// the last candle of a day that begins at midnight.
const DEFAULT_ROLLOVER_MS = 21 * HOUR_MS;
// The after-hours candle of a US stock starts as late as 21:00 UTC.
const STOCK_ROLLOVER_MS = 21.5 * HOUR_MS;
const EARLIEST_STOCK_OPEN_MS = 6 * HOUR_MS;
const EARLIEST_EVENING_OPEN_MS = 15 * HOUR_MS;

/** Infers the rollover from the first candle after a weekend, or returns undefined. */
function inferRolloverMs(weekday: number, timeOfDayMs: number): number | undefined {
  if (timeOfDayMs >= EARLIEST_EVENING_OPEN_MS) {
    // A file in exchange time opens at 18:00, for example. Candles aligned to midnight do not.
    const isSessionOpen = weekday === SUNDAY && timeOfDayMs % INTRADAY_CANDLE_MS !== 0;
    return isSessionOpen ? Math.min(timeOfDayMs, DEFAULT_ROLLOVER_MS) : undefined;
  }
  return weekday === MONDAY && timeOfDayMs >= EARLIEST_STOCK_OPEN_MS
    ? STOCK_ROLLOVER_MS
    : undefined;
}

function refineTimeframe(timeframe: Timeframe, spacingMs: number): Timeframe {
  if (timeframe === 'H4' || spacingMs % DAY_MS !== 0) return 'H4';
  return spacingMs < MINIMUM_WEEKLY_SPACING_MS ? 'D' : timeframe;
}

function getWeekday(day: number): number {
  return day - 7 * Math.floor(day / 7);
}

/** Locates each candle from its own time and earlier times, so appending changes no position. */
export function locateCandles(candles: readonly CandleOpen[]): CalendarPosition[] {
  let timeframe: Timeframe = 'W';
  let rolloverMs = DEFAULT_ROLLOVER_MS;
  let hasTradedSaturday = false;
  let hasSkippedSaturday = false;
  let previousTimeMs = NaN;
  let previousDay = NaN;

  return candles.map(({ t }, index) => {
    const timeMs = Date.parse(t) - FIRST_MONDAY_MS;
    const date = Math.floor(timeMs / DAY_MS);
    const timeOfDayMs = timeMs - date * DAY_MS;
    const spacingMs = timeMs - previousTimeMs;
    if (index > 0) timeframe = refineTimeframe(timeframe, spacingMs);
    if (spacingMs > DAY_MS) {
      rolloverMs = inferRolloverMs(getWeekday(date), timeOfDayMs) ?? rolloverMs;
    }

    let day = timeOfDayMs >= rolloverMs ? date + 1 : date;
    // In a market that closes on Saturday, Sunday's trading belongs to Monday.
    if (getWeekday(day) === SUNDAY && (previousDay < day - 1 || previousDay > day)) day += 1;
    const weekday = getWeekday(day);
    const monday = day - weekday;
    hasTradedSaturday ||= getWeekday(date) === SATURDAY;
    hasSkippedSaturday ||= previousTimeMs < (monday - 7 + SATURDAY) * DAY_MS;

    const opensDay = index === 0 ? day > date || timeOfDayMs === 0 : day > previousDay;
    const opensWeek = index === 0 ? opensDay && weekday === MONDAY : previousDay < monday;
    const endMs = timeMs + (timeframe === 'H4' ? INTRADAY_CANDLE_MS : DAY_MS);
    // One candle alone does not show its duration.
    const closesDay = index > 0 && endMs >= day * DAY_MS + rolloverMs;
    const lastWeekday = hasSkippedSaturday && !hasTradedSaturday ? FRIDAY : SUNDAY;
    const closesWeek = timeframe === 'W' ? index > 0 : closesDay && weekday === lastWeekday;

    previousTimeMs = timeMs;
    previousDay = day;
    return { timeframe, opensDay, opensWeek, closesDay, closesWeek };
  });
}
