import { getSetKey, type CandleSet } from '../utils/candleSet';
import type { Settings } from '../utils/settings';
import type { AppRuntime } from './appState';
import { removeUnusedSetCandles } from './cleanup';
import { createSetRecord, createSettingsRecord } from './storage/records';

/** Returns `settings` itself if `set` is already current. */
function pointSettingsAtSet(settings: Settings, { sourceId, timeframe }: CandleSet): Settings {
  if (settings.currentSourceId === sourceId && settings.currentTimeframe === timeframe)
    return settings;
  return {
    ...settings,
    currentSourceId: sourceId,
    currentTimeframe: timeframe,
    lastSourceIdByTimeframe: {
      ...settings.lastSourceIdByTimeframe,
      [settings.currentTimeframe]: settings.currentSourceId,
    },
  };
}

/** Reads the candles at the cursor of `set`, then stores `set` and makes it current. */
export async function openSet(runtime: AppRuntime, set: CandleSet): Promise<void> {
  const { store, records, candles } = runtime;
  store.setState({ pendingSet: set });
  const candleWindow = await candles.readWindow({
    sourceId: set.sourceId,
    setId: set.id,
    candleIndex: Math.min(set.cursor, set.candleCount - 1),
  });

  const state = store.getState();
  if (state.pendingSet !== set) return;
  const setKey = getSetKey(set.sourceId, set.timeframe);
  const previousSet = state.sets[setKey];
  const settings = pointSettingsAtSet(state.settings, set);
  store.setState({
    pendingSet: null,
    candleWindow: candleWindow ?? null,
    sets: { ...state.sets, [setKey]: set },
    settings,
  });

  if (set !== previousSet) void records.write(createSetRecord(set));
  if (settings !== state.settings) void records.write(createSettingsRecord(settings));
  if (set.id !== previousSet?.id) removeUnusedSetCandles(runtime);
}
