import type { Billing, PurchaseOutcome } from '../src/services/billing';

type StoreRequestName = Exclude<keyof Billing, 'subscribeToOwnership'>;

export interface BillingScript {
  price: string;
  purchaseOutcome: PurchaseOutcome;
  /** Whether the store account owns the unlock. A purchase sets it. */
  isOwned: boolean;
  /** If true, every request rejects after its delay. */
  isUnreachable: boolean;
  /** A request without a delay settles in a microtask. */
  delaysMs: Partial<Record<StoreRequestName, number>>;
}

export interface FakeBilling extends Billing {
  /** Assign to its fields to change the outcome of later requests. */
  script: BillingScript;
  /** True once finishPurchases has succeeded for an owned unlock. */
  isAcknowledged: boolean;
  /** Completes a purchase outside a request, as the approval of a pending payment does. */
  completePurchase(): void;
}

const DEFAULT_SCRIPT: BillingScript = {
  price: '$9.99',
  purchaseOutcome: 'purchased',
  isOwned: false,
  isUnreachable: false,
  delaysMs: {},
};

/** Long enough to show the loading and busy states in `npm run dev`. */
export const DEVELOPMENT_BILLING_SCRIPT: Partial<BillingScript> = {
  delaysMs: { getPrice: 400, buyUnlock: 1200, restore: 1200 },
};

/** A store that returns scripted outcomes after scripted delays. By default it sells the unlock. */
export function createFakeBilling(overrides: Partial<BillingScript> = {}): FakeBilling {
  const script = { ...DEFAULT_SCRIPT, ...overrides };
  const ownershipListeners = new Set<() => void>();

  async function waitForResponse(requestName: StoreRequestName): Promise<void> {
    const delayMs = script.delaysMs[requestName];
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (script.isUnreachable) throw new Error(`${requestName} failed: isUnreachable is true`);
  }

  const billing: FakeBilling = {
    script,
    isAcknowledged: false,
    completePurchase() {
      script.isOwned = true;
      ownershipListeners.forEach((listener) => listener());
    },
    async getPrice() {
      await waitForResponse('getPrice');
      return script.price;
    },
    async buyUnlock() {
      await waitForResponse('buyUnlock');
      if (script.purchaseOutcome === 'purchased') script.isOwned = true;
      return script.purchaseOutcome;
    },
    async restore() {
      await waitForResponse('restore');
      return script.isOwned ? 'restored' : 'nothing';
    },
    async isOwned() {
      await waitForResponse('isOwned');
      return script.isOwned;
    },
    subscribeToOwnership(listener) {
      ownershipListeners.add(listener);
      return () => ownershipListeners.delete(listener);
    },
    async finishPurchases() {
      await waitForResponse('finishPurchases');
      billing.isAcknowledged = script.isOwned;
    },
  };
  return billing;
}
