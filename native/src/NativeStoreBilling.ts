import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StorePurchase = {
  productId: string;
  /** `unverified` means that StoreKit rejected the transaction's signature. */
  state: 'purchased' | 'pending' | 'unverified';
};

/**
 * A rejection's `code` is `userCancelled` or `networkError` on iOS and the
 * decimal `BillingResponseCode` on Android, or `unknown` for any other error.
 * Every purchased transaction is finished or acknowledged natively.
 */
export interface Spec extends TurboModule {
  /** Resolves null when the store does not offer `productId`. */
  getDisplayPrice(
    productId: string,
    isSubscription: boolean,
  ): Promise<string | null>;
  /** Presents the store's payment sheet and resolves the resulting purchases. */
  purchaseProduct(
    productId: string,
    isSubscription: boolean,
  ): Promise<StorePurchase[]>;
  /** Excludes refunded purchases and expired subscriptions. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Prompts for sign-in on iOS. Google Play has no equivalent and resolves at once. */
  syncPurchases(): Promise<void>;
  /** Starts `onPurchasesChanged` events. Idempotent. */
  startObservingPurchases(): void;
  /** Emitted for a change that is not the result of `purchaseProduct`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeStoreBilling =
  TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
