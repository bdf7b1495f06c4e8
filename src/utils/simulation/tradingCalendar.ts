import { formatCandleTime, type Timeframe } from '../candle';
import { DAY_MS, HOUR_MS } from '../durations';
import type { RandomSource } from './randomSource';

export interface TradingCalendar {
  /** True for a New York exchange: it follows daylight saving time and has non-trading days. */
  isExchange: boolean;
  /** The session open in hours from 00:00 UTC of the trading date, in standard time. */
  sessionOpenHour: number;
  fourHourBarsPerDay: number;
}

export const TRADING_CALENDARS = {
  /** Opens at 18:00 New York on the evening before the trading date. */
  futures: { isExchange: true, sessionOpenHour: -1, fourHourBarsPerDay: 6 },
  /** Opens at 09:30 New York. */
  stocks: { isExchange: true, sessionOpenHour: 14.5, fourHourBarsPerDay: 2 },
  crypto: { isExchange: false, sessionOpenHour: 0, fourHourBarsPerDay: 6 },
} satisfies Record<string, TradingCalendar>;

/** What separates a bar's open from the previous close. */
export type OpenKind = 'continuous' | 'intraday' | 'overnight' | 'weekend';

export interface ScheduledBar {
  t: string;
  /** The bar's index in its trading week, from 0 for Monday's first bar. */
  barOfWeek: number;
  openKind: OpenKind;
}

const WEEK_MS = 7 * DAY_MS;
const EARLIEST_START_MS = Date.UTC(2010, 0, 4);
const START_DAY_COUNT = 5 * 365;
const MONTHS = { january: 0, march: 2, november: 10, december: 11 };
const SATURDAY_INDEX = 5;

/** Returns 0 for Monday through 6 for Sunday. */
function getWeekdayIndex(date: Date): number {
  return (date.getUTCDay() + 6) % 7;
}

/** Applies the US rule since 2007: from the second Sunday of March to the first of November. */
function isDaylightSavingTime(date: Date): boolean {
  const month = date.getUTCMonth();
  const latestSundayDate = date.getUTCDate() - date.getUTCDay();
  if (month === MONTHS.march) return latestSundayDate >= 8;
  if (month === MONTHS.november) return latestSundayDate < 1;
  return month > MONTHS.march && month < MONTHS.november;
}

function isExchangeClosed(date: Date): boolean {
  const month = date.getUTCMonth();
  return (
    getWeekdayIndex(date) >= SATURDAY_INDEX ||
    (month === MONTHS.january && date.getUTCDate() === 1) ||
    (month === MONTHS.december && date.getUTCDate() === 25)
  );
}

function getSessionOpenMs(calendar: TradingCalendar, date: Date): number {
  const daylightSavingHours = calendar.isExchange && isDaylightSavingTime(date) ? 1 : 0;
  return date.getTime() + (calendar.sessionOpenHour - daylightSavingHours) * HOUR_MS;
}

function getBarsPerDay(calendar: TradingCalendar, timeframe: Timeframe): number {
  return timeframe === 'H4' ? calendar.fourHourBarsPerDay : 1;
}

function getOpenKind(calendar: TradingCalendar, weekdayIndex: number, barOfDay: number): OpenKind {
  if (barOfDay > 0) return 'intraday';
  return calendar.isExchange && weekdayIndex === 0 ? 'weekend' : 'overnight';
}

function scheduleWeeks(startMs: number, barCount: number): ScheduledBar[] {
  const mondayMs = startMs - getWeekdayIndex(new Date(startMs)) * DAY_MS;
  return Array.from({ length: barCount }, (_, index) => ({
    t: formatCandleTime(mondayMs + index * WEEK_MS),
    barOfWeek: 0,
    openKind: 'continuous',
  }));
}

/** Lists `barCount` bars from the trading date that starts at `startMs`, 00:00 UTC. */
export function scheduleBars(
  calendar: TradingCalendar,
  timeframe: Timeframe,
  startMs: number,
  barCount: number,
): ScheduledBar[] {
  if (timeframe === 'W') return scheduleWeeks(startMs, barCount);

  const barsPerDay = getBarsPerDay(calendar, timeframe);
  const bars: ScheduledBar[] = [];
  for (let dateMs = startMs; bars.length < barCount; dateMs += DAY_MS) {
    const date = new Date(dateMs);
    if (calendar.isExchange && isExchangeClosed(date)) continue;

    const weekdayIndex = getWeekdayIndex(date);
    const firstBarMs = timeframe === 'H4' ? getSessionOpenMs(calendar, date) : dateMs;
    for (let barOfDay = 0; barOfDay < barsPerDay; barOfDay += 1) {
      bars.push({
        t: formatCandleTime(firstBarMs + barOfDay * 4 * HOUR_MS),
        barOfWeek: weekdayIndex * barsPerDay + barOfDay,
        openKind: getOpenKind(calendar, weekdayIndex, barOfDay),
      });
    }
  }
  return bars.slice(0, barCount);
}

/** The inverse of scheduleBars: finds the position in the trading week of the bar at time `t`. */
export function locateBar(
  calendar: TradingCalendar,
  timeframe: Timeframe,
  t: string,
): ScheduledBar {
  if (timeframe === 'W') return { t, barOfWeek: 0, openKind: 'continuous' };

  // This shift puts a session's open at 00:00 of its trading date in summer and 01:00 in winter.
  const shiftHours = timeframe === 'H4' ? 1 - calendar.sessionOpenHour : 0;
  const date = new Date(Date.parse(t) + shiftHours * HOUR_MS);
  const weekdayIndex = getWeekdayIndex(date);
  const barOfDay = Math.floor(date.getUTCHours() / 4);
  return {
    t,
    barOfWeek: weekdayIndex * getBarsPerDay(calendar, timeframe) + barOfDay,
    openKind: getOpenKind(calendar, weekdayIndex, barOfDay),
  };
}

/** Returns 00:00 UTC of a random date. */
export function drawStartMs(random: RandomSource): number {
  return EARLIEST_START_MS + Math.floor(random.drawUniform() * START_DAY_COUNT) * DAY_MS;
}
