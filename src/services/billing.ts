/** `pending` means that the payment awaits an approval, such as Ask to Buy or a cash payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export type RestoreOutcome = 'restored' | 'nothing';

/** Sells the one-time unlock. Every asynchronous method rejects if the store is unreachable. */
export interface Billing {
  /** Resolves to the store's localized price. */
  getPrice(): Promise<string>;
  buyUnlock(): Promise<PurchaseOutcome>;
  /** Can prompt for a store sign-in, so only a user action may call it. */
  restore(): Promise<RestoreOutcome>;
  /** Reads the store's ownership record without a prompt. */
  isOwned(): Promise<boolean>;
  /** Calls `listener` when the store reports a completed purchase. Returns the unsubscriber. */
  subscribeToOwnership(listener: () => void): () => void;
  /** Acknowledges the purchases reported so far. Call it only after the unlock is in storage. */
  finishPurchases(): Promise<void>;
}
