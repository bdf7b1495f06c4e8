import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createPurchase, installFakeIapModule } from '../../../test/fakeIapModule';
import { createDeviceBilling, UNLOCK_PRODUCT_ID } from './billing';

let store, billing, ownershipListener;

beforeEach(() => {
  store = installFakeIapModule();
  billing = createDeviceBilling();
  ownershipListener = jest.fn();
  billing.subscribeToOwnership(ownershipListener);
});

function createUnlockPurchase(fields = {}) {
  return createPurchase(UNLOCK_PRODUCT_ID, fields);
}

/** Buys the unlock, and runs `respond` once the payment sheet is open. */
async function buyWithResponse(respond) {
  const outcome = billing.buyUnlock();
  await setImmediate();
  respond();
  return outcome;
}

describe('connection', () => {
  test('concurrent requests share one connection', async () => {
    await Promise.all([billing.getPrice(), billing.isOwned()]);
    expect(store.connectionCount).toBe(1);
  });

  test.each(['getPrice', 'buyUnlock', 'restore', 'isOwned'])(
    '%s rejects if the connection fails',
    async (methodName) => {
      store.canConnect = false;
      await expect(billing[methodName]()).rejects.toThrow();
    },
  );

  test('a failed connection is retried by the next request', async () => {
    store.canConnect = false;
    await expect(billing.getPrice()).rejects.toThrow();
    store.canConnect = true;
    await expect(billing.getPrice()).resolves.toBe('9,99 €');
  });

  test('a request reconnects after a disconnection', async () => {
    await billing.getPrice();
    store.isConnected = false;
    await expect(billing.getPrice()).resolves.toBe('9,99 €');
  });
});

describe('getPrice', () => {
  test('resolves to the localized price', async () => {
    await expect(billing.getPrice()).resolves.toBe('9,99 €');
  });

  test('rejects if the store lacks the product', async () => {
    store.displayPrice = null;
    await expect(billing.getPrice()).rejects.toThrow(/no price/);
  });
});

describe('buyUnlock', () => {
  test('a completed payment is purchased', async () => {
    expect(await buyWithResponse(() => store.completePayment())).toBe('purchased');
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['purchase-error', 'failed'],
    ['already-owned', 'purchased'],
  ])('the error %s is %s', async (errorCode, expectedOutcome) => {
    expect(await buyWithResponse(() => store.failPayment(errorCode))).toBe(expectedOutcome);
  });

  test('a network error rejects without a second payment sheet', async () => {
    await expect(buyWithResponse(() => store.failPayment('network-error'))).rejects.toMatchObject({
      code: 'network-error',
    });
    expect(store.paymentSheetCount).toBe(1);
  });

  test('a deferred payment is pending and reports no ownership', async () => {
    expect(await buyWithResponse(() => store.deferPayment())).toBe('pending');
    expect(ownershipListener).not.toHaveBeenCalled();
  });

  test('an approved payment reports ownership', async () => {
    await buyWithResponse(() => store.deferPayment());
    store.emit('purchase-updated', createUnlockPurchase());
    expect(ownershipListener).toHaveBeenCalledTimes(1);
  });

  test('already-owned is pending while the listed purchase is unpaid', async () => {
    store.purchases = [createUnlockPurchase({ purchaseState: 'pending' })];
    expect(await buyWithResponse(() => store.failPayment('already-owned'))).toBe('pending');
  });

  test('a transaction that was emitted before is still purchased', async () => {
    const purchase = createUnlockPurchase();
    store.emit('purchase-updated', purchase);
    expect(await buyWithResponse(() => store.completePayment(purchase))).toBe('purchased');
  });

  test('a second request joins the open payment sheet', async () => {
    const firstOutcome = billing.buyUnlock();
    const secondOutcome = await buyWithResponse(() => store.completePayment());
    expect([await firstOutcome, secondOutcome]).toEqual(['purchased', 'purchased']);
    expect(store.paymentSheetCount).toBe(1);
  });

  test('a purchase can follow a cancellation', async () => {
    await buyWithResponse(() => store.failPayment('user-cancelled'));
    expect(await buyWithResponse(() => store.completePayment())).toBe('purchased');
  });

  test('a failed price request does not end the open payment sheet', async () => {
    const outcome = billing.buyUnlock();
    await setImmediate();
    store.isOffline = true;
    await expect(billing.getPrice()).rejects.toThrow();
    store.completePayment();
    expect(await outcome).toBe('purchased');
  });
});

describe('isOwned', () => {
  test('finds a purchase made while the app was closed, without a sign-in prompt', async () => {
    store.purchases = [createUnlockPurchase()];
    expect(await billing.isOwned()).toBe(true);
    expect(store.signInPromptCount).toBe(0);
  });

  test.each([
    ['pending', { purchaseState: 'pending' }],
    ['in an unknown state', { purchaseState: 'unknown' }],
    ['refunded', { revocationDateIOS: 1 }],
    ['of another product', { productId: 'other' }],
  ])('a purchase that is %s is neither owned nor finished', async (_, fields) => {
    store.purchases = [createUnlockPurchase(fields)];
    expect(await billing.isOwned()).toBe(false);
    await billing.finishPurchases();
    expect(store.finishedPurchaseIds).toEqual([]);
  });
});

describe('restore', () => {
  test('restores an owned purchase', async () => {
    store.purchases = [createUnlockPurchase()];
    expect(await billing.restore()).toBe('restored');
  });

  if (Platform.OS === 'ios') {
    test('restores a purchase that only a synchronization finds', async () => {
      store.unsynchronizedPurchases = [createUnlockPurchase()];
      expect(await billing.restore()).toBe('restored');
    });
  }

  test('finds nothing after it has synchronized with the store', async () => {
    expect(await billing.restore()).toBe('nothing');
    expect(store.signInPromptCount).toBe(Platform.OS === 'ios' ? 1 : 0);
  });

  test('rejects while offline instead of finding nothing', async () => {
    store.isOffline = true;
    await expect(billing.restore()).rejects.toThrow();
  });
});

describe('finishPurchases', () => {
  test('is the only call that finishes a purchase', async () => {
    await buyWithResponse(() => store.completePayment());
    await billing.isOwned();
    expect(store.finishedPurchaseIds).toEqual([]);
    await billing.finishPurchases();
    expect(store.finishedPurchaseIds).toEqual([store.purchases[0].id]);
  });

  test('finishes the purchase behind already-owned', async () => {
    store.purchases = [createUnlockPurchase()];
    await buyWithResponse(() => store.failPayment('already-owned'));
    await billing.finishPurchases();
    expect(store.finishedPurchaseIds).toEqual([store.purchases[0].id]);
  });

  if (Platform.OS === 'android') {
    test('repeats an acknowledgement after each query until Google has recorded it', async () => {
      store.purchases = [createUnlockPurchase()];
      for (const ignoresAcknowledgements of [true, false, false]) {
        store.ignoresAcknowledgements = ignoresAcknowledgements;
        await billing.isOwned();
        await billing.finishPurchases();
      }
      expect(store.finishedPurchaseIds).toEqual([store.purchases[0].id]);
    });
  }
});
