import type { AppRuntime } from './appState';
import { dismissToast, showToast } from './notices';

const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

export function reportStoreUnavailable(runtime: AppRuntime): void {
  showToast(runtime, 'error', STORE_UNAVAILABLE_MESSAGE);
}

/** Dismisses the toast of reportStoreUnavailable, and no other toast. */
export function dismissStoreError(runtime: AppRuntime): void {
  if (runtime.store.getState().toast?.message === STORE_UNAVAILABLE_MESSAGE) dismissToast(runtime);
}

/** Confirms an unlock that the user is waiting for, unless the paywall shows its confirmation. */
export function reportUnlock(runtime: AppRuntime): void {
  const { purchaseStatus, openSheet } = runtime.store.getState();
  dismissStoreError(runtime);
  if (purchaseStatus !== 'idle' && openSheet !== 'paywall') {
    showToast(runtime, 'success', 'Wickcall is unlocked');
  }
}
