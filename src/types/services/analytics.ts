import type { ModelTarget } from '../model';
import type { BenchmarkRun } from '../run';
import type { BillingOutcome, BillingProduct, PaywallReason } from './billing';

/** Properties are counts and enum values only, so that no user text can be attached. */
interface AnalyticsEvents {
  model_added: { source: ModelTarget['source']; state: ModelTarget['state'] };
  run_finished: {
    status: BenchmarkRun['status'];
    rowCount: number;
    repeats: number;
  };
  export_shared: { format: 'csv' | 'json'; runCount: number };
  paywall_opened: { reason: PaywallReason };
  purchase_finished: { kind: BillingProduct['kind']; outcome: BillingOutcome };
  restore_finished: { outcome: BillingOutcome };
}

/** What features call. It never throws and is never awaited. */
export interface EventTracker {
  track<Name extends keyof AnalyticsEvents>(
    event: Name,
    props: AnalyticsEvents[Name],
  ): void;
}

/** Delivers one event. */
export interface Analytics {
  track<Name extends keyof AnalyticsEvents>(
    event: Name,
    props: AnalyticsEvents[Name] & { installId: string },
  ): Promise<void>;
}
