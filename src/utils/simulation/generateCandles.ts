import type { Candle, Timeframe } from '../candle';
import type { MarketKey } from './marketKeys';
import { drawRandomProfile, getPresetProfile } from './profiles';
import { createRandomSource } from './randomSource';
import { simulateCandles } from './simulateCandles';
import { drawStartMs, scheduleBars } from './tradingCalendar';

export const SIMULATED_CANDLE_COUNT = 520;

export interface SimulatedSeries {
  candles: Candle[];
  priceDecimals: number;
}

/** Generates SIMULATED_CANDLE_COUNT candles, deterministically from the 32 hex digits of `seed`. */
export function generateCandles(
  marketKey: MarketKey,
  timeframe: Timeframe,
  seed: string,
): SimulatedSeries {
  const random = createRandomSource(seed);
  const profile =
    marketKey === 'random'
      ? drawRandomProfile(timeframe, random)
      : getPresetProfile(marketKey, timeframe);
  const bars = scheduleBars(
    profile.calendar,
    timeframe,
    drawStartMs(random),
    SIMULATED_CANDLE_COUNT,
  );
  return { candles: simulateCandles(profile, bars, random), priceDecimals: profile.priceDecimals };
}
