import type { AppRuntime } from './appState';
import { removeCalls } from './callLog';
import { removeUnusedSetCandles } from './cleanup';
import { verifyCallLogIsComplete } from './completeCallLog';

/**
 * Removes the calls on `sourceId`, or all calls if it is null. The entitlement and the sets are
 * unchanged. Removes nothing if the call log is incomplete.
 */
export function resetScore(runtime: AppRuntime, sourceId: string | null): void {
  if (!verifyCallLogIsComplete(runtime)) return;
  removeCalls(runtime, (call) => sourceId === null || call.sourceId === sourceId);
  removeUnusedSetCandles(runtime);
}
