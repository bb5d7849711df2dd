export interface PremiumState {
  isPremium: boolean;
  /** Also true after a failed flag read. */
  isFreeRunUsed: boolean;
  /** Reads the stored entitlement and repairs the flag; does not wait for the store. */
  loadEntitlement(): Promise<void>;
  /** The one check before any run starts. */
  checkRunAllowance(): Promise<'premium' | 'free' | 'denied'>;
  /** Call it after storing a completed run with `countsTowardFree`. Never rejects. */
  consumeFreeRun(): Promise<void>;
}
