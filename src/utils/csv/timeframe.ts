import { quickselect } from 'd3-array';
import { getElement } from '../arrays';
import { TIMEFRAMES, type Timeframe } from '../candle';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import type { Bar } from './parseBars';
import { RejectionError } from './rejection';
import { visitInBatches, type Task } from './task';

/** The tolerances cover a Monday holiday, a daylight saving change and rounded times. */
const PERIODS: Record<Timeframe, { durationMs: number; toleranceMs: number }> = {
  W: { durationMs: 7 * DAY_MS, toleranceMs: DAY_MS },
  D: { durationMs: DAY_MS, toleranceMs: HOUR_MS },
  H4: { durationMs: 4 * HOUR_MS, toleranceMs: MINUTE_MS },
};

/** With fewer bars, one weekend can be the only gap. */
const MINIMUM_SPACING_BAR_COUNT = 4;
const MAXIMUM_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Uses the lower-quartile gap, because the median gap of regular-hours 4H bars is the night. */
export function* detectTimeframe(sortedBars: readonly Bar[]): Task<Timeframe> {
  if (sortedBars.length < MINIMUM_SPACING_BAR_COUNT)
    throw new RejectionError({ cause: 'too-few-bars', candleCount: sortedBars.length });

  const gaps: number[] = [];
  let previous: Bar | undefined;
  yield* visitInBatches(sortedBars, (bar) => {
    if (previous) gaps.push(bar.timeMs - previous.timeMs);
    previous = bar;
  });
  const quartileIndex = Math.floor(gaps.length / 4);
  const gapMs = getElement(quickselect(gaps, quartileIndex), quartileIndex);

  const timeframe = TIMEFRAMES.find(
    (key) => Math.abs(gapMs - PERIODS[key].durationMs) <= PERIODS[key].toleranceMs,
  );
  if (!timeframe) throw new RejectionError({ cause: 'unsupported-timeframe', gapMs });
  return timeframe;
}

export interface ImportTimes {
  nowMs: number;
  /** The file's modification time, or null if it is unknown. */
  modifiedAtMs: number | null;
}

/** Returns true if the period of `bar` ends after the file was written, or after `nowMs`. */
export function isForming(
  bar: Bar,
  timeframe: Timeframe,
  { nowMs, modifiedAtMs }: ImportTimes,
): boolean {
  // A file cannot be older than its last bar, but a time without a zone can be ahead of UTC.
  const earliestStartMs = bar.timeMs - (bar.offsetMs === null ? MAXIMUM_UTC_OFFSET_MS : 0);
  const writtenAtMs =
    modifiedAtMs !== null && modifiedAtMs >= earliestStartMs ? modifiedAtMs : nowMs;
  return bar.timeMs + PERIODS[timeframe].durationMs > Math.min(writtenAtMs, nowMs);
}
