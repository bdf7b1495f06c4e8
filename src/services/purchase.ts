import type { AppRuntime, AppState, PurchaseStatus } from './appState';
import { dismissToast, showToast } from './notices';
import { grantUnlock } from './ownership';
import { reportStoreUnavailable } from './storeNotices';
import { applyStoreTimeout } from './storeTimeout';

export function selectIsStoreBusy({ purchaseStatus }: AppState): boolean {
  return purchaseStatus === 'buying' || purchaseStatus === 'restoring';
}

function isUnlocked({ store }: AppRuntime): boolean {
  return store.getState().entitlement.unlocked;
}

/** Does nothing once unlocked: an ownership check can unlock while a request is still running. */
function setPurchaseStatus(runtime: AppRuntime, purchaseStatus: PurchaseStatus): void {
  if (!isUnlocked(runtime)) runtime.store.setState({ purchaseStatus });
}

/** Shows `busyStatus` while `sendRequest` runs, and `errorStatus` if it rejects or times out. */
async function runStoreRequest(
  runtime: AppRuntime,
  { busyStatus, errorStatus }: Record<'busyStatus' | 'errorStatus', PurchaseStatus>,
  sendRequest: () => Promise<void>,
): Promise<void> {
  if (isUnlocked(runtime) || selectIsStoreBusy(runtime.store.getState())) return;
  dismissToast(runtime);
  setPurchaseStatus(runtime, busyStatus);
  try {
    await applyStoreTimeout(sendRequest(), runtime.services.lifecycle);
  } catch {
    setPurchaseStatus(runtime, errorStatus);
    if (!isUnlocked(runtime)) reportStoreUnavailable(runtime);
  }
}

/** Never rejects. An outcome that arrives after the timeout still takes effect. */
export function buyUnlock(runtime: AppRuntime): Promise<void> {
  return runStoreRequest(runtime, { busyStatus: 'buying', errorStatus: 'failed' }, async () => {
    const outcome = await runtime.services.billing.buyUnlock();
    if (outcome === 'failed') throw new Error('billing.buyUnlock resolved to "failed"');
    if (outcome === 'purchased') await grantUnlock(runtime);
    else setPurchaseStatus(runtime, outcome);
  });
}

/** Never rejects. An outcome that arrives after the timeout still takes effect. */
export function restoreUnlock(runtime: AppRuntime): Promise<void> {
  // A payment that awaits approval is still pending after a restore that finds nothing.
  const finalStatus = runtime.store.getState().purchaseStatus === 'pending' ? 'pending' : 'idle';
  return runStoreRequest(
    runtime,
    { busyStatus: 'restoring', errorStatus: finalStatus },
    async () => {
      const outcome = await runtime.services.billing.restore();
      if (outcome === 'restored') {
        await grantUnlock(runtime);
      } else if (runtime.store.getState().purchaseStatus === 'restoring') {
        setPurchaseStatus(runtime, finalStatus);
        showToast(runtime, 'info', 'Nothing to restore on this store account');
      }
    },
  );
}

/** Clears a cancelled or failed status, so that the next paywall does not repeat its notice. */
export function clearPurchaseNotice(runtime: AppRuntime): void {
  const { purchaseStatus } = runtime.store.getState();
  if (purchaseStatus === 'cancelled' || purchaseStatus === 'failed') {
    setPurchaseStatus(runtime, 'idle');
  }
}
