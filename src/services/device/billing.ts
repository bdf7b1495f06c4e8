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
import { createStoreConnection } from './billingConnection';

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
  const connection = createStoreConnection();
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
    return (await connection.run(getAvailablePurchases)).map(recordPurchase);
  }

  async function isOwned(): Promise<boolean> {
    return (await queryOutcomes()).includes('purchased');
  }

  function getPrice(): Promise<string> {
    return connection.run(fetchPrice);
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
    // Connects and loads the product. The request that follows prompts, so it is never repeated.
    await getPrice();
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
    getPrice,
    isOwned,
    buyUnlock() {
      // A second request fails while the payment sheet is open, so a retry joins the first.
      purchaseFlow ??= runPurchaseFlow().finally(() => {
        purchaseFlow = null;
      });
      return purchaseFlow;
    },
    async restore() {
      // Connects, and avoids the sign-in prompt if the device already has the purchase.
      if (await isOwned()) return 'restored';
      await restorePurchases();
      if (await isOwned()) return 'restored';
      // Rejects while offline, when the store answers a purchase query from its cache.
      await getPrice();
      return 'nothing';
    },
    subscribeToOwnership(listener) {
      ownershipListeners.add(listener);
      return () => ownershipListeners.delete(listener);
    },
    async finishPurchases() {
      // A failed acknowledgement can resolve as a success. The next query records it again.
      for (const purchase of unfinishedPurchasesById.values()) {
        unfinishedPurchasesById.delete(purchase.id);
        await connection.run(() => finishTransaction({ purchase, isConsumable: false }));
      }
    },
  };
}
