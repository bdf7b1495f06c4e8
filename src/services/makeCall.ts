import { getSetKey, hasSetEnded, revealCall } from '../utils/candleSet';
import { createCall } from '../utils/createCall';
import { canMakeCall } from '../utils/entitlement';
import type { Direction } from '../utils/grading';
import { selectCurrentSet, selectCurrentSource, type AppRuntime } from './appState';
import { createChunkWithCall } from './callLog';
import { showSheet } from './notices';
import { createCallChunkRecord, createEntitlementRecord, createSetRecord } from './storage/records';

/** Grades `guess` and reveals the hidden candle. Does nothing unless a candle is hidden. */
export function makeCall(runtime: AppRuntime, guess: Direction): void {
  const { store, records, services } = runtime;
  const state = store.getState();
  const { candleWindow, settings, entitlement } = state;
  const set = selectCurrentSet(state);
  if (!set || !candleWindow || state.pendingSet || set.revealedCall || hasSetEnded(set)) return;
  if (!canMakeCall(entitlement)) {
    showSheet(runtime, 'paywall');
    return;
  }

  const sourceName = selectCurrentSource(state).shortName;
  const call = createCall({ guess, set, sourceName, candleWindow, settings, calledAt: new Date() });
  const chunk = createChunkWithCall(runtime, call);
  const revealedSet = revealCall(set, call);
  const updatedEntitlement = entitlement.unlocked
    ? entitlement
    : { ...entitlement, freeCallsUsed: entitlement.freeCallsUsed + 1 };
  const earlierChunks = chunk.calls.length === 1 ? state.callChunks : state.callChunks.slice(0, -1);

  store.setState({
    callChunks: [...earlierChunks, chunk],
    sets: { ...state.sets, [getSetKey(set.sourceId, set.timeframe)]: revealedSet },
    entitlement: updatedEntitlement,
  });
  services.haptics.signalResult(call.correct);

  // The call is the commit point: launchApp restores the reveal from it if the set was not written.
  void records.write(
    createCallChunkRecord(chunk),
    createSetRecord(revealedSet),
    ...(entitlement.unlocked ? [] : [createEntitlementRecord(updatedEntitlement)]),
  );
}
