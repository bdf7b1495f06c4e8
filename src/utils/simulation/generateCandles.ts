import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { formatCandleTime, type Candle, type Timeframe } from '../candle';
import type { MarketKey } from './marketKeys';
import profiles from './profiles.json';

export const SIMULATED_CANDLE_COUNT = 520;

export interface SimulatedSeries {
  candles: Candle[];
  priceDecimals: number;
}

type Profile = (typeof profiles)['nq'];

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const FIRST_MONDAY_MS = Date.UTC(2024, 0, 1);

function drawRandomProfile(drawUniform: () => number): Profile {
  const drawInRange = (getValue: (profile: Profile) => number): number => {
    const values = Object.values(profiles).map(getValue);
    return Math.min(...values) + drawUniform() * (Math.max(...values) - Math.min(...values));
  };
  return {
    startPrice: drawInRange((profile) => profile.startPrice),
    tickSize: 0.01,
    volatility: {
      W: drawInRange((profile) => profile.volatility.W),
      D: drawInRange((profile) => profile.volatility.D),
      H4: drawInRange((profile) => profile.volatility.H4),
    },
    gapMean: drawInRange((profile) => profile.gapMean),
    gapStd: drawInRange((profile) => profile.gapStd),
  };
}

function getBarsPerDay(marketKey: MarketKey, timeframe: Timeframe): number {
  if (timeframe !== 'H4') return 1;
  return marketKey === 'spy' ? 2 : 6;
}

function getBarTimeMs(marketKey: MarketKey, timeframe: Timeframe, index: number): number {
  if (timeframe === 'W') return FIRST_MONDAY_MS + index * 7 * DAY_MS;
  const barsPerDay = getBarsPerDay(marketKey, timeframe);
  const dayIndex = Math.floor(index / barsPerDay);
  const weekendDayCount = marketKey === 'btc' ? 0 : 2 * Math.floor(dayIndex / 5);
  return (
    FIRST_MONDAY_MS + (dayIndex + weekendDayCount) * DAY_MS + (index % barsPerDay) * 4 * HOUR_MS
  );
}

/** Generates SIMULATED_CANDLE_COUNT candles, deterministically from the hex `seed`. */
export function generateCandles(
  marketKey: MarketKey,
  timeframe: Timeframe,
  seed: string,
): SimulatedSeries {
  const generator = xoroshiro128plus(parseInt(seed.slice(0, 8), 16) | 0);
  const drawUniform = (): number => 1 - uniformFloat64(generator);
  const drawNormal = (): number =>
    Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
  const profile = marketKey === 'random' ? drawRandomProfile(drawUniform) : profiles[marketKey];
  const priceDecimals = profile.tickSize === 0.1 ? 1 : 2;
  const roundToTick = (price: number): number =>
    Number((Math.round(price / profile.tickSize) * profile.tickSize).toFixed(priceDecimals));
  const volatility = profile.volatility[timeframe];

  const candles: Candle[] = [];
  let previousClose = profile.startPrice;
  for (let index = 0; index < SIMULATED_CANDLE_COUNT; index += 1) {
    const hasGap = timeframe !== 'W' && index % getBarsPerDay(marketKey, timeframe) === 0;
    const open =
      previousClose * (1 + (hasGap ? profile.gapMean + profile.gapStd * drawNormal() : 0));
    const close = open * Math.exp(volatility * drawNormal());
    candles.push({
      t: formatCandleTime(getBarTimeMs(marketKey, timeframe, index)),
      o: roundToTick(open),
      h: roundToTick(Math.max(open, close) * Math.exp(0.5 * volatility * Math.abs(drawNormal()))),
      l: roundToTick(Math.min(open, close) * Math.exp(-0.5 * volatility * Math.abs(drawNormal()))),
      c: roundToTick(close),
    });
    previousClose = close;
  }
  return { candles, priceDecimals };
}
