import type {
  BillingOutcome,
  BillingProduct,
  PaywallReason,
} from '../../types/services/billing';

export type BillingOperation = 'purchase' | 'restore';

export interface PremiumState {
  isPremium: boolean;
  /** The product that grants premium. */
  productId: string | null;
  /** Also true after a failed flag read. */
  isFreeRunUsed: boolean;
  /** The last flag read failed, and no local record shows a used run. */
  isFreeRunUnverified: boolean;
  activeOperation: BillingOperation | null;
  /** Reads the stored entitlement and repairs the flag; does not wait for the store. */
  loadEntitlement(): Promise<void>;
  /** The one check before any run starts. */
  checkRunAllowance(): Promise<'premium' | 'free' | 'denied'>;
  /** Call it after storing a completed run with `countsTowardFree`. Never rejects. */
  consumeFreeRun(): Promise<void>;
  /** Resolves null, without calling the store, while another operation is active. */
  purchaseProduct(product: BillingProduct): Promise<BillingOutcome | null>;
  /** Resolves null, without calling the store, while another operation is active. */
  restorePurchase(): Promise<BillingOutcome | null>;
  trackPaywallOpened(reason: PaywallReason): void;
  /** Removes the subscriptions that `loadEntitlement` added. */
  dispose(): void;
}
