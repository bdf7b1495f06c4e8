import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, PurchaseOutcome } from '../billing';
import { createConnectedRunner } from './billingConnection';

/** The non-consumable product's ID in both stores. */
export const UNLOCK_PRODUCT_ID = 'app.wickcall.unlock';

/** The error codes that describe the payment. Any other code is a fault of the store. */
const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.PurchaseError]: 'failed',
};

/** Returns null for another product, a refunded purchase or an unknown state. */
function getOutcome(purchase: Purchase): 'purchased' | 'pending' | null {
  const isRefunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  if (purchase.productId !== UNLOCK_PRODUCT_ID || isRefunded) return null;
  return purchase.purchaseState === 'unknown' ? null : purchase.purchaseState;
}

async function fetchPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' });
  // For an unavailable product, iOS returns no item and Android an item with an empty price.
  const price = products?.[0]?.displayPrice;
  if (!price) throw new Error(`fetchProducts returned no price for ${UNLOCK_PRODUCT_ID}`);
  return price;
}

/** Bills through the App Store or Google Play. Its listeners last for the app's lifetime. */
export function createDeviceBilling(): Billing {
  const runConnected = createConnectedRunner();
  const ownershipListeners = new Set<() => void>();
  const unfinishedPurchasesById = new Map<string, Purchase>();
  let purchaseFlow: Promise<PurchaseOutcome> | null = null;
  let openRequest: { resolve(outcome: PurchaseOutcome): void; reject(error: Error): void } | null =
    null;

  /** Keeps a completed purchase for finishPurchases, unless Google has its acknowledgement. */
  function recordPurchase(purchase: Purchase): PurchaseOutcome | null {
    const outcome = getOutcome(purchase);
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (outcome === 'purchased' && !isAcknowledged) {
      unfinishedPurchasesById.set(purchase.id, purchase);
    }
    return outcome;
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    const outcome = recordPurchase(purchase);
    if (outcome) openRequest?.resolve(outcome);
    if (outcome === 'purchased') ownershipListeners.forEach((listener) => listener());
  }

  async function queryOutcomes(): Promise<(PurchaseOutcome | null)[]> {
    return (await getAvailablePurchases()).map(recordPurchase);
  }

  function showPaymentSheet(): Promise<PurchaseOutcome> {
    return new Promise<PurchaseOutcome>((resolve, reject) => {
      openRequest = { resolve, reject };
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } },
      })
        // iOS emits each transaction once, so a repeated purchase arrives only as this result.
        .then((result) => [result ?? []].flat().forEach(handlePurchaseUpdate))
        .catch(reject);
    }).finally(() => {
      openRequest = null;
    });
  }

  async function runPurchaseFlow(): Promise<PurchaseOutcome> {
    await fetchPrice();
    return showPaymentSheet().catch(async (error: ExpoPurchaseError) => {
      if (error.code === ErrorCode.AlreadyOwned) {
        // The query finds the purchase to acknowledge, and an unpaid one must not unlock.
        return (await queryOutcomes()).includes('pending') ? 'pending' : 'purchased';
      }
      const outcome = error.code && OUTCOMES_BY_ERROR_CODE[error.code];
      if (!outcome) throw error;
      return outcome;
    });
  }

  purchaseUpdatedListener(handlePurchaseUpdate);
  purchaseErrorListener((error) => {
    // Android reports a failed purchase only here. iOS also rejects the request, and it emits the
    // errors of unrelated calls too.
    if (Platform.OS === 'android') openRequest?.reject(error);
  });

  return {
    getPrice: () => runConnected(fetchPrice),
    isOwned: () => runConnected(async () => (await queryOutcomes()).includes('purchased')),
    buyUnlock() {
      // A second request fails while the payment sheet is open, so a retry joins the first.
      purchaseFlow ??= runConnected(runPurchaseFlow).finally(() => {
        purchaseFlow = null;
      });
      return purchaseFlow;
    },
    restore: () =>
      runConnected(async () => {
        await restorePurchases();
        if ((await queryOutcomes()).includes('purchased')) return 'restored';
        // A purchase query can be answered from the store's cache while the device is offline.
        await fetchPrice();
        return 'nothing';
      }),
    subscribeToOwnership(listener) {
      ownershipListeners.add(listener);
      return () => ownershipListeners.delete(listener);
    },
    finishPurchases: () =>
      runConnected(async () => {
        // A failed acknowledgement can resolve as a success. The next query records it again.
        for (const purchase of unfinishedPurchasesById.values()) {
          unfinishedPurchasesById.delete(purchase.id);
          await finishTransaction({ purchase, isConsumable: false });
        }
      }),
  };
}
