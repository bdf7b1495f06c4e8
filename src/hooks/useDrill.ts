import { useShallow } from 'zustand/react/shallow';
import { selectCurrentSet } from '../services/appState';
import type { Call } from '../utils/call';
import type { Candle, CandleOpen, Timeframe } from '../utils/candle';
import { hasSetEnded } from '../utils/candleSet';
import { describeCandleFact } from '../utils/priceAction/candleFact';
import { getSourceKind } from '../utils/sources';
import { useAppState } from './useRuntime';

export interface DrillSeries {
  closedCandles: Candle[];
  timeframe: Timeframe;
  priceDecimals: number;
  isSimulated: boolean;
}

export type Drill =
  | { phase: 'call'; series: DrillSeries; candle: CandleOpen }
  | { phase: 'reveal'; series: DrillSeries; candle: Candle; call: Call; fact: string | undefined }
  | { phase: 'ended'; series: DrillSeries; candle: Candle };

/** The only path from the hidden candle to the UI. Before the call it passes the time and open. */
export function useDrill(): Drill | { phase: 'unreadable' } {
  const { set, candleWindow } = useAppState(
    useShallow((state) => ({ set: selectCurrentSet(state), candleWindow: state.candleWindow })),
  );
  if (!set || !candleWindow) return { phase: 'unreadable' };

  const { closedCandles, hiddenCandle } = candleWindow;
  const series = {
    closedCandles,
    timeframe: set.timeframe,
    priceDecimals: set.priceDecimals,
    isSimulated: getSourceKind(set.sourceId) === 'simulated',
  };
  if (hasSetEnded(set)) return { phase: 'ended', series, candle: hiddenCandle };
  if (set.revealedCall) {
    const fact = describeCandleFact(closedCandles, hiddenCandle);
    return { phase: 'reveal', series, candle: hiddenCandle, call: set.revealedCall, fact };
  }
  return { phase: 'call', series, candle: { t: hiddenCandle.t, o: hiddenCandle.o } };
}
