import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import type { Timeframe } from './candle';
import { MINUTE_MS } from './durations';

/** Formats an ISO time with a date-fns `pattern` in UTC, whatever the device's time zone. */
export function formatUtc(isoTime: string, pattern: string): string {
  return format(new UTCDateMini(isoTime), pattern);
}

/** Formats the time from `isoTime` to `nowMs`, such as "5 min ago". */
export function formatElapsedTime(isoTime: string, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - Date.parse(isoTime)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${hourCount} h ago`;
  return `${Math.floor(hourCount / 24)} d ago`;
}

/** Formats the start of a candle. A simulated date has no year. */
export function formatCandleDate(
  isoTime: string,
  timeframe: Timeframe,
  isSimulated: boolean,
): string {
  const datePattern = isSimulated ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return formatUtc(isoTime, timeframe === 'H4' ? `${datePattern}, HH:mm 'UTC'` : datePattern);
}
