import type { BenchmarkPlan } from '../../types/plan';
import type { BenchmarkRun } from '../../types/run';
import type { ThermalState } from '../../types/thermal';
import type { RunDetail } from '../history/historyState';

export type StartRunOutcome =
  | { status: 'started' }
  /** A run is starting, in progress or still releasing its model. */
  | { status: 'busy' }
  | { status: 'paywall' }
  | { status: 'noTargets' }
  /** The device is serious or critical, or in low-power mode. */
  | { status: 'warning'; thermalState: ThermalState; isLowPowerMode: boolean };

export interface RunState {
  /** Non-null from the start of a run until its last model is released. */
  activeRun: BenchmarkRun | null;
  /** The run that the previous process left unfinished. */
  interruptedRun: BenchmarkRun | null;
  /** A finished run whose latest state is not in storage. */
  unsavedRun: RunDetail | null;
  recoverInterruptedRun(): Promise<void>;
  dismissInterruptedRun(): void;
  /** Resolves when the run has started or has been declined, not when it ends. */
  startRun(
    plan: BenchmarkPlan,
    options?: { ignoreWarning?: boolean },
  ): Promise<StartRunOutcome>;
  cancelRun(): void;
  retrySave(): Promise<void>;
}
