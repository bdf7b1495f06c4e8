import { Platform } from 'react-native';

// A stand-in for expo-iap's Swift and Kotlin modules, written from their source. The library's
// JavaScript runs unchanged on top of it.

const isAndroid = Platform.OS === 'android';

// The library remembers iOS transaction IDs for the lifetime of the process.
let nextTransactionId = 1;

export function createPurchase(productId: string, fields = {}) {
  const id = String(nextTransactionId++);
  return {
    id,
    productId,
    purchaseState: 'purchased',
    purchaseToken: `token-${id}`,
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: false,
    ...(isAndroid
      ? { store: 'google', isAcknowledgedAndroid: false }
      : { store: 'apple', transactionId: id }),
    ...fields,
  };
}

function createError(code: string) {
  return Object.assign(new Error(`native error ${code}`), { code });
}

function createFakeStore() {
  const listeners = [];
  let paymentSheet = null;

  const store = {
    displayPrice: '9,99 €' as string | null,
    purchases: [],
    /** Purchases that iOS lists only after a synchronization. */
    unsynchronizedPurchases: [],
    finishedPurchaseIds: [],
    canConnect: true,
    isConnected: false,
    /** Purchase queries still succeed while offline, because both stores cache them. */
    isOffline: false,
    ignoresAcknowledgements: false,
    connectionCount: 0,
    paymentSheetCount: 0,
    signInPromptCount: 0,

    emit(eventName: string, payload: object) {
      listeners.filter(([name]) => name === eventName).forEach(([, notify]) => notify(payload));
    },
    completePayment(purchase = createPurchase(paymentSheet.productId)) {
      store.purchases = [purchase];
      store.emit('purchase-updated', purchase);
      closePaymentSheet().resolve(isAndroid ? [purchase] : purchase);
    },
    /** Android resolves before it emits the error. iOS emits and rejects. */
    failPayment(code: string) {
      const { resolve, reject } = closePaymentSheet();
      if (isAndroid) resolve([]);
      else reject(createError(code));
      setImmediate(() => store.emit('purchase-error', { code, message: code }));
    },
    deferPayment() {
      if (!isAndroid) return store.failPayment('deferred-payment');
      store.completePayment(createPurchase(paymentSheet.productId, { purchaseState: 'pending' }));
    },
  };

  function closePaymentSheet() {
    const closedSheet = paymentSheet;
    paymentSheet = null;
    return closedSheet;
  }

  function requireConnection(errorCode = 'not-prepared') {
    if (!store.isConnected) throw createError(errorCode);
  }

  const nativeModule = {
    addListener(eventName, listener) {
      listeners.push([eventName, listener]);
    },
    async initConnection() {
      store.connectionCount += 1;
      store.isConnected = store.canConnect;
      if (isAndroid) requireConnection('init-connection');
      return store.isConnected;
    },
    async fetchProducts(iosRequest, androidSkus) {
      requireConnection();
      if (store.isOffline) {
        if (!isAndroid) store.emit('purchase-error', { code: 'query-product' });
        throw createError('query-product');
      }
      if (store.displayPrice === null && !isAndroid) return [];
      const [id] = isAndroid ? androidSkus : iosRequest.skus;
      return [{ id, platform: Platform.OS, displayPrice: store.displayPrice ?? '' }];
    },
    async getAvailableItems() {
      requireConnection('service-error');
      return store.purchases.map((purchase) => ({ ...purchase }));
    },
    async requestPurchase(parameters) {
      requireConnection();
      if (paymentSheet) throw createError('developer-error');
      store.paymentSheetCount += 1;
      const productId = isAndroid ? parameters.skus[0] : parameters.request.apple.sku;
      return new Promise((resolve, reject) => (paymentSheet = { productId, resolve, reject }));
    },
    async syncIOS() {
      store.signInPromptCount += 1;
      if (store.isOffline) throw createError('sync-error');
      store.purchases.push(...store.unsynchronizedPurchases.splice(0));
      return true;
    },
    async finishTransaction(purchase) {
      store.finishedPurchaseIds.push(purchase.id);
    },
    async acknowledgePurchaseAndroid(purchaseToken) {
      if (store.ignoresAcknowledgements) return;
      const purchase = store.purchases.find((owned) => owned.purchaseToken === purchaseToken);
      purchase.isAcknowledgedAndroid = true;
      store.finishedPurchaseIds.push(purchase.id);
    },
  };
  return { store, nativeModule };
}

let currentModule = createFakeStore().nativeModule;

// The library resolves its native module once, so this one forwards to the current stand-in.
globalThis.expo.modules.ExpoIap = Object.fromEntries(
  Object.keys(currentModule).map((name) => [name, (...values) => currentModule[name](...values)]),
);

/** Replaces the native module with a new store, and returns that store's state and controls. */
export function installFakeIapModule() {
  const { store, nativeModule } = createFakeStore();
  currentModule = nativeModule;
  return store;
}
