export interface BillingProduct {
  id: string;
  kind: 'lifetime' | 'yearly';
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export type BillingErrorCode = 'cancelled' | 'network' | 'refused';

export type BillingResult<Value> =
  { ok: true; value: Value } | { ok: false; error: BillingErrorCode };

/** A definite answer from the store. */
export interface StoreEntitlement {
  premium: boolean;
  productId: string | null;
}

export type PurchaseOutcome =
  { status: 'purchased'; productId: string } | { status: 'pending' };

/** How a purchase or a restore ended. */
export type BillingOutcome =
  'unlocked' | 'pending' | 'nothingToRestore' | BillingErrorCode;

/** The action that opened the Paywall. */
export type PaywallReason = 'run' | 'history' | 'export' | 'unlock';

export interface Billing {
  getProducts(): Promise<BillingResult<BillingProduct[]>>;
  purchase(productId: string): Promise<BillingResult<PurchaseOutcome>>;
  restore(): Promise<BillingResult<StoreEntitlement>>;
  currentEntitlement(): Promise<BillingResult<StoreEntitlement>>;
  /** Reports a change made outside `purchase`, such as a refund. Returns the unsubscribe function. */
  subscribeToUpdates(listener: () => void): () => void;
}
