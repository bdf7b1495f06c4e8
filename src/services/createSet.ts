import type { Timeframe } from '../utils/candle';
import { getInitialCursor, type CandleSet } from '../utils/candleSet';
import { findRealHistory } from '../utils/realHistory';
import { isMarketKey } from '../utils/simulation/marketKeys';
import type { AppRuntime, SeededSeries } from './appState';
import { generateId } from './random';
import { takeSeries } from './simulatedSeries';

type SeriesDescription = Pick<CandleSet, 'seed' | 'candleCount' | 'priceDecimals'>;

function describeFiniteSeries({ store }: AppRuntime, sourceId: string): SeriesDescription {
  const history = findRealHistory(sourceId);
  if (history)
    return {
      seed: null,
      candleCount: history.candles.length,
      priceDecimals: history.priceDecimals,
    };
  const file = store.getState().files.find(({ id }) => id === sourceId);
  if (file) return { seed: null, candleCount: file.candleCount, priceDecimals: file.priceDecimals };
  throw new Error(`sourceId ${sourceId} is neither real history nor an imported file`);
}

/** The candles are stored, because a seed can give other candles on another engine or version. */
function storeSimulatedSeries(
  runtime: AppRuntime,
  setId: string,
  { seed, candles, priceDecimals }: SeededSeries,
): SeriesDescription {
  runtime.candles.writeSetCandles(setId, candles);
  return { seed, candleCount: candles.length, priceDecimals };
}

/** Creates a set at its initial cursor. For a simulated source it also stores new candles. */
export function createSet(runtime: AppRuntime, sourceId: string, timeframe: Timeframe): CandleSet {
  const id = generateId(runtime.services.secureRandom);
  const series = isMarketKey(sourceId)
    ? storeSimulatedSeries(runtime, id, takeSeries(runtime, sourceId, timeframe))
    : describeFiniteSeries(runtime, sourceId);
  return {
    id,
    sourceId,
    timeframe,
    ...series,
    cursor: getInitialCursor(series.candleCount),
    revealedCall: null,
    calledRanges: [],
    createdAt: new Date().toISOString(),
  };
}
