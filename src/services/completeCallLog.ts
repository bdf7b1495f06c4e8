import type { AppRuntime } from './appState';
import { showToast } from './notices';
import { CALL_CHUNK_PREFIX } from './storage/storageKeys';

/** Returns true if every stored call is in the state. Otherwise it shows the reason in a toast. */
export function verifyCallLogIsComplete(runtime: AppRuntime): boolean {
  if (!runtime.store.getState().isCallLogLoaded) {
    showToast(runtime, 'info', 'Your calls are still loading. Try again in a moment.');
    return false;
  }
  if (runtime.records.listUnreadableKeys().some((key) => key.startsWith(CALL_CHUNK_PREFIX))) {
    showToast(runtime, 'error', 'Some calls couldn’t be read. Reopen Wickcall and try again.');
    return false;
  }
  return true;
}
