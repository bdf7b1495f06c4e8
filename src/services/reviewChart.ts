import type { Call } from '../utils/call';
import type { CandleWindow } from '../utils/candleSet';
import { getSourceKind } from '../utils/sources';
import type { AppRuntime } from './appState';
import { FILE_PREFIX, SET_CANDLES_PREFIX } from './storage/storageKeys';

export type MissingChartReason = 'fileDeleted' | 'setExpired' | 'unreadable';

export type ReviewChart =
  { status: 'loaded'; candleWindow: CandleWindow } | { status: MissingChartReason };

/** Reads the candles that `call` was made on, or finds out why they are missing. */
export async function readReviewChart(
  { candles, records }: AppRuntime,
  call: Call,
): Promise<ReviewChart> {
  const candleWindow = await candles.readWindow(call);
  if (candleWindow) return { status: 'loaded', candleWindow };

  const sourceKind = getSourceKind(call.sourceId);
  if (sourceKind === 'import' && !records.hasKey(FILE_PREFIX + call.sourceId))
    return { status: 'fileDeleted' };
  if (sourceKind === 'simulated' && !records.hasKey(SET_CANDLES_PREFIX + call.setId))
    return { status: 'setExpired' };
  return { status: 'unreadable' };
}
