import { max } from 'd3-array';
import { DAY_MS, MINUTE_MS } from '../durations';
import type { TimeParser } from './barTime';
import { holdsForMajority } from './sampling';

const SERIAL_DATE = /^[1-7]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

/** A spreadsheet counts days, and the time of day is a rounded fraction. */
export const parseSerialDate: TimeParser = (text) => {
  if (!SERIAL_DATE.test(text)) return undefined;
  const minuteCount = Math.round((Number(text.replace(',', '.')) * DAY_MS) / MINUTE_MS);
  return { timeMs: SERIAL_DATE_EPOCH_MS + minuteCount * MINUTE_MS, offsetMs: null };
};

const UNIX_TIME = /^-?\d{1,19}([.,]\d+)?$/;
/** A spreadsheet's number format adds thousands separators. */
const GROUPED_UNIX_TIME = /^\d{1,3}([.,\s]\d{3}){2,5}(?=([.,]0)?$)/;
/** Smaller integers are row numbers or times of day. */
const MINIMUM_TYPICAL_VALUE = 1e6;
/** The year 2286. A larger value is in milliseconds, microseconds or nanoseconds. */
const MAXIMUM_SECONDS = 1e10;
/** March 1973. Near 1970, the magnitude of a value does not show its unit. */
const MINIMUM_MIXED_UNIT_SECONDS = 1e8;

function parseUnixValue(text: string): number {
  if (UNIX_TIME.test(text)) return parseInt(text, 10);
  return Number(GROUPED_UNIX_TIME.exec(text)?.[0].replace(/\D/g, ''));
}

function inferUnitsPerSecond(value: number): number {
  let unitCount = 1;
  while (Math.abs(value) >= MAXIMUM_SECONDS * unitCount) unitCount *= 1000;
  return unitCount;
}

/** Returns undefined unless `sampleCells` look like Unix times. Recent ones may mix units. */
export function createUnixParser(sampleCells: readonly string[]): TimeParser | undefined {
  const values = sampleCells.map(parseUnixValue);
  if (!holdsForMajority(values, (value) => Math.abs(value) >= MINIMUM_TYPICAL_VALUE))
    return undefined;
  const hasSingleUnit = values.some(
    (value) => value / inferUnitsPerSecond(value) < MINIMUM_MIXED_UNIT_SECONDS,
  );
  const largestValue = max(values, Math.abs) ?? 0;

  return (text) => {
    const value = parseUnixValue(text);
    const seconds = value / inferUnitsPerSecond(hasSingleUnit ? largestValue : value);
    return Math.abs(seconds) < MAXIMUM_SECONDS
      ? { timeMs: Math.round(seconds * 1000), offsetMs: 0 }
      : undefined;
  };
}
