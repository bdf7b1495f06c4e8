import type { AppRuntime } from './appState';
import { createEntitlementRecord } from './storage/records';
import { reportUnlock } from './storeNotices';

/** Unlocks permanently, stores the entitlement, and only then finishes the store's transaction. */
export async function grantUnlock(runtime: AppRuntime): Promise<void> {
  const { store, records, services } = runtime;
  reportUnlock(runtime);
  const entitlement = {
    ...store.getState().entitlement,
    unlocked: true,
    lastVerifiedAt: new Date().toISOString(),
  };
  store.setState({ entitlement, purchaseStatus: 'idle' });

  const isStored = await records.write(createEntitlementRecord(entitlement));
  // The next ownership check retries a failed write or acknowledgement.
  if (isStored) await services.billing.finishPurchases().catch(() => {});
}

/** Runs while unlocked too, because Google refunds a purchase that stays unacknowledged. */
async function checkOwnership(runtime: AppRuntime): Promise<void> {
  // An unreachable store leaves the cached entitlement as it is.
  const isOwned = await runtime.services.billing.isOwned().catch(() => null);
  if (isOwned) await grantUnlock(runtime);
}

/**
 * Checks ownership now and on every return to the foreground, and unlocks whenever the store
 * reports a purchase. Returns the function that stops both.
 */
export function watchOwnership(runtime: AppRuntime): () => void {
  const { billing, lifecycle } = runtime.services;
  const unsubscribeFromStore = billing.subscribeToOwnership(() => void grantUnlock(runtime));
  const unsubscribeFromLifecycle = lifecycle.subscribe(() => {
    if (lifecycle.getState() === 'active') void checkOwnership(runtime);
  });
  void checkOwnership(runtime);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
