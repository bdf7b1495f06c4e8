import { utc } from '@date-fns/utc';
import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatCandleTime, type Candle } from '../../src/utils/candle';
import { sortByDate, type DailyCloses } from './dailyCloses';

const ISO_FRIDAY = 5;

/** Groups daily closes by ISO week, and drops a last week that ends before its Friday. */
export function buildWeeklyCandles(closes: DailyCloses): Candle[] {
  const candles: Candle[] = [];
  let lastWeekday = ISO_FRIDAY;
  for (const [date, close] of sortByDate(closes)) {
    const time = `${date}T00:00:00Z`;
    const weekStart = formatCandleTime(startOfISOWeek(time, { in: utc }).getTime());
    const candle = candles.at(-1);
    if (candle?.t === weekStart) {
      candle.h = Math.max(candle.h, close);
      candle.l = Math.min(candle.l, close);
      candle.c = close;
    } else {
      candles.push({ t: weekStart, o: close, h: close, l: close, c: close });
    }
    lastWeekday = getISODay(time, { in: utc });
  }
  return lastWeekday < ISO_FRIDAY ? candles.slice(0, -1) : candles;
}
