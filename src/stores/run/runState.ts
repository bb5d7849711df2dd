import type {
  LiveFigures,
  RunProgress,
} from '../../benchmark/runner/runProgress';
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
  /** Outlives `activeRun`, so that the screen keeps its content while it closes. */
  progress: (RunProgress & { run: BenchmarkRun }) | null;
  /** Changes several times a second; select single fields. */
  live: LiveFigures;
  /** The run that the previous process left unfinished. */
  interruptedRun: BenchmarkRun | null;
  /** A finished run whose latest state is not in storage. */
  unsavedRun: RunDetail | null;
  recoverInterruptedRun(): Promise<void>;
  dismissInterruptedRun(): void;
  /**
   * Resolves when the run has started or has been declined, not when it ends.
   * Rejects when the device cannot be read or the run cannot be stored.
   */
  startRun(
    plan: BenchmarkPlan,
    options?: { ignoreWarning?: boolean },
  ): Promise<StartRunOutcome>;
  cancelRun(): void;
  skipCooldown(): void;
  /** Stores `unsavedRun`. Rejects when storage fails again. */
  retrySave(): Promise<void>;
}
