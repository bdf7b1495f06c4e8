import type { Call } from './call';
import type { CandleSet, CandleWindow } from './candleSet';
import { gradeCandle, measureRuns, type Direction } from './grading';
import { containsIndex } from './indexRanges';
import { findContextTags } from './priceAction/contextTags';
import type { Settings } from './settings';

interface CallInput {
  guess: Direction;
  set: CandleSet;
  sourceName: string;
  candleWindow: CandleWindow;
  settings: Settings;
  calledAt: Date;
}

/** Grades `guess` against the hidden candle of `candleWindow`. */
export function createCall({
  guess,
  set,
  sourceName,
  candleWindow,
  settings,
  calledAt,
}: CallInput): Call {
  const { closedCandles, hiddenCandle } = candleWindow;
  const { runUp, runDown } = measureRuns(hiddenCandle);
  const actual = gradeCandle(hiddenCandle, settings.threshold);
  return {
    id: `${set.id}:${set.cursor}`,
    setId: set.id,
    sourceId: set.sourceId,
    sourceName,
    timeframe: set.timeframe,
    candleIndex: set.cursor,
    candleTime: hiddenCandle.t,
    contextLength: settings.contextLen,
    priceDecimals: set.priceDecimals,
    guess,
    actual,
    runUp: runUp.toNumber(),
    runDown: runDown.toNumber(),
    threshold: settings.threshold,
    correct: guess === actual,
    isRepeat: containsIndex(set.calledRanges, set.cursor),
    contextTags: findContextTags(closedCandles, hiddenCandle.o, guess),
    at: calledAt.toISOString(),
  };
}
