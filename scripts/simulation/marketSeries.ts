import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import * as z from 'zod';
import type { Candle, Timeframe } from '../../src/utils/candle';
import { INSTRUMENTS, type PresetKey } from '../../src/utils/simulation/instruments';
import { locateBar } from '../../src/utils/simulation/tradingCalendar';
import { measureBars, type MeasuredBar } from './measuredBars';

export interface MarketPair {
  presetKey: PresetKey;
  timeframe: Timeframe;
}

const EXCLUDED_TIMES_FILE_NAME = 'excluded_gap_times.json';

const priceSchema = z.number().positive();
const rowSchema = z.object({
  time: z.iso.datetime(),
  open: priceSchema,
  high: priceSchema,
  low: priceSchema,
  close: priceSchema,
});
const excludedTimesSchema = z.record(z.string(), z.array(z.string()));

/** Measures real or simulated candles. The gaps of the bars at `excludedTimes` are left out. */
export function measureSeries(
  candles: readonly Candle[],
  { presetKey, timeframe }: MarketPair,
  excludedTimes: ReadonlySet<string> = new Set(),
): MeasuredBar[] {
  const scheduledBars = candles.map(({ t }) => {
    const bar = locateBar(INSTRUMENTS[presetKey].calendar, timeframe, t);
    return excludedTimes.has(t) ? { ...bar, openKind: 'continuous' as const } : bar;
  });
  return measureBars(candles, scheduledBars);
}

function readCandles(path: string): Candle[] {
  const { data } = Papa.parse(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: (column) => column !== 'time',
  });
  return data.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`${path}, data row ${index + 1}:\n${z.prettifyError(result.error)}`);
    }
    const { time, open, high, low, close } = result.data;
    return { t: time, o: open, h: high, l: low, c: close };
  });
}

function readExcludedTimes(directory: string, seriesName: string): Set<string> {
  const path = join(directory, EXCLUDED_TIMES_FILE_NAME);
  if (!existsSync(path)) return new Set();
  return new Set(excludedTimesSchema.parse(JSON.parse(readFileSync(path, 'utf8')))[seriesName]);
}

/** Reads `<market>_<timeframe>.csv` from `directory`. */
export function readRealSeries(directory: string, pair: MarketPair): MeasuredBar[] {
  const seriesName = `${pair.presetKey}_${pair.timeframe}`;
  const candles = readCandles(join(directory, `${seriesName}.csv`));
  return measureSeries(candles, pair, readExcludedTimes(directory, seriesName));
}
