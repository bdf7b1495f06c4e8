import { getElement } from '../arrays';
import type { Candle } from '../candle';
import { createGapSampler } from './gaps';
import type { SimProfile } from './profiles';
import type { RandomSource } from './randomSource';
import type { ScheduledBar } from './tradingCalendar';
import { createVolatilityProcess } from './volatility';
import { drawWicks, reflectExtreme } from './wicks';

const START_PRICE_LOG_STD = 0.08;
/** The log price stays within about twice this distance of the path that the drift alone takes. */
const PRICE_LEVEL_SCALE = 0.45;

/** Returns a pull toward that path, which is cubic so that it is negligible near the path. */
function getLevelCorrection(levelDeviation: number, volatility: number): number {
  const distance = levelDeviation / PRICE_LEVEL_SCALE;
  return (-volatility * volatility * distance * distance * distance) / (2 * PRICE_LEVEL_SCALE);
}

/** Simulates one candle for each of `bars`: the gap, the open, the return, then the wicks. */
export function simulateCandles(
  { parameters, seasonality, ticksPerPoint }: SimProfile,
  bars: readonly ScheduledBar[],
  random: RandomSource,
): Candle[] {
  const { drift, trendPersistence, trendStrength, skew, volatility, reflectionShare } = parameters;
  const roundToTick = (price: number): number => Math.round(price * ticksPerPoint) / ticksPerPoint;
  const volatilityProcess = createVolatilityProcess(parameters, random);
  const drawGap = createGapSampler(parameters, random);
  const trendShockWeight = Math.sqrt(1 - trendPersistence ** 2);

  const startPrice = roundToTick(
    parameters.startPrice * Math.exp(START_PRICE_LOG_STD * random.drawNormal()),
  );
  let previous: Omit<Candle, 't' | 'o'> = { h: startPrice, l: startPrice, c: startPrice };
  let trend = 0;
  let levelDeviation = 0;

  return bars.map(({ t, barOfWeek, openKind }) => {
    const relativeVolatility = volatilityProcess.drawRelativeVolatility();
    const gap = previous.c * Math.expm1(drawGap(openKind, relativeVolatility));
    // A gap other than 0 is at least one tick.
    const open = previous.c + Math.sign(gap) * Math.max(Math.abs(gap), 1 / ticksPerPoint);

    // The skew widens falling bars. Adding it to the shock restores a mean of exactly 0.
    const shock = random.drawNormal();
    const barVolatility =
      volatility *
      relativeVolatility *
      getElement(seasonality, barOfWeek) *
      Math.exp(-skew * shock);
    const excessReturn =
      barVolatility * (shock + skew + trendStrength * trend) +
      getLevelCorrection(levelDeviation, volatility);
    const bodyReturn = drift + excessReturn;
    const close = open * Math.exp(bodyReturn);

    const wicks = drawWicks(parameters, bodyReturn / barVolatility, random);
    const bodyTop = Math.max(open, close);
    const bodyBottom = Math.min(open, close);
    const high = bodyTop * Math.exp(barVolatility * wicks.upper);
    const low = bodyBottom * Math.exp(-barVolatility * wicks.lower);
    const isReflected = random.drawUniform() < reflectionShare;
    const candle = {
      t,
      o: roundToTick(open),
      h: roundToTick(isReflected ? reflectExtreme(high, bodyTop, previous.h) : high),
      l: roundToTick(isReflected ? reflectExtreme(low, bodyBottom, previous.l) : low),
      c: roundToTick(close),
    };

    volatilityProcess.advance(shock);
    trend = trendPersistence * trend + trendShockWeight * shock;
    levelDeviation += excessReturn;
    previous = candle;
    return candle;
  });
}
