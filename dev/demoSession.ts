import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getElement } from '../src/utils/arrays';
import type { Call } from '../src/utils/call';
import type { Timeframe } from '../src/utils/candle';
import { advanceCursor, LOOKBACK_CANDLE_COUNT, revealCall } from '../src/utils/candleSet';
import { createCall } from '../src/utils/createCall';
import { DIRECTIONS, gradeCandle } from '../src/utils/grading';
import { DEFAULT_SETTINGS } from '../src/utils/settings';
import { generateCandles } from '../src/utils/simulation/generateCandles';
import type { MarketKey } from '../src/utils/simulation/marketKeys';
import { resolveSource } from '../src/utils/sources';
import { createDemoSet, type DemoSet } from './demoData';

interface DemoSessionOptions {
  /** At most 440, the number of candles after the initial cursor. */
  callCount: number;
  /** The probability that a guess is the right one instead of a uniformly random one. */
  skill?: number;
  marketKey?: MarketKey;
  timeframe?: Timeframe;
  seed?: number;
}

/** Plays `callCount` calls on a simulated set, one a minute up to the present. */
export function playDemoSession({
  callCount,
  skill = 0.3,
  marketKey = 'nq',
  timeframe = 'D',
  seed = 1,
}: DemoSessionOptions): {
  sets: DemoSet[];
  calls: Call[];
} {
  const generator = mersenne(seed);
  const hexSeed = Array.from({ length: 32 }, () => uniformInt(generator, 0, 15).toString(16)).join(
    '',
  );
  const { candles, priceDecimals } = generateCandles(marketKey, timeframe, hexSeed);
  const sourceName = resolveSource([], timeframe, [marketKey]).shortName;
  let { set } = createDemoSet(
    { sourceId: marketKey, timeframe, seed: hexSeed, priceDecimals },
    candles,
  );

  const calls: Call[] = [];
  while (calls.length < callCount) {
    const hiddenCandle = getElement(candles, set.cursor);
    const closedCandles = candles.slice(0, set.cursor).slice(-LOOKBACK_CANDLE_COUNT);
    const randomGuess = getElement(DIRECTIONS, uniformInt(generator, 0, 2));
    const call = createCall({
      guess:
        uniformFloat64(generator) < skill
          ? gradeCandle(hiddenCandle, DEFAULT_SETTINGS.threshold)
          : randomGuess,
      set,
      sourceName,
      candleWindow: { closedCandles, hiddenCandle },
      settings: DEFAULT_SETTINGS,
      calledAt: new Date(Date.now() - (callCount - calls.length) * 60_000),
    });
    calls.push(call);
    set = advanceCursor(revealCall(set, call));
  }
  return { sets: [{ set, candles }], calls };
}
