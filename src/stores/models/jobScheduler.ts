import { Mutex } from 'async-mutex';

/** One download and one copy or validation can run at the same time. */
type QueueName = 'network' | 'disk';

export const RESUMED_STEP_PRIORITY = 1;
const SUSPENSION_PRIORITY = 2;

export interface Job {
  modelId: string;
  /** Aborts when the job is cancelled. */
  signal: AbortSignal;
  /** Runs `step` in its turn. Resolves undefined without running it once the job is cancelled. */
  runStep<Result>(
    queue: QueueName,
    step: () => Promise<Result>,
    priority?: number,
  ): Promise<Result | undefined>;
}

export interface JobScheduler {
  /** `runJob` must not reject. */
  startJob(modelId: string, runJob: (job: Job) => Promise<void>): void;
  /** Resolves when the job's running step, if any, has ended. */
  cancelJob(modelId: string): Promise<void>;
  /** Returns the signal that the next, or the current, suspension aborts. */
  getSuspensionSignal(): AbortSignal;
  /** Resolves when no step is running. None starts until `resumeJobs`. */
  suspendJobs(): Promise<void>;
  resumeJobs(): void;
}

interface JobState {
  controller: AbortController;
  latestStep?: Promise<unknown>;
}

export function createJobScheduler(): JobScheduler {
  const queues: Record<QueueName, Mutex> = {
    network: new Mutex(),
    disk: new Mutex(),
  };
  const stateByModelId = new Map<string, JobState>();
  let suspension = new AbortController();
  let heldLocks: Promise<() => void>[] = [];

  return {
    startJob(modelId, runJob) {
      const state: JobState = { controller: new AbortController() };
      const { signal } = state.controller;
      stateByModelId.set(modelId, state);
      runJob({
        modelId,
        signal,
        runStep: (queue, step, priority) =>
          queues[queue].runExclusive(() => {
            const result = signal.aborted ? undefined : step();
            state.latestStep = result;
            return result;
          }, priority),
      });
    },
    async cancelJob(modelId) {
      const state = stateByModelId.get(modelId);
      stateByModelId.delete(modelId);
      state?.controller.abort();
      await state?.latestStep;
    },
    getSuspensionSignal: () => suspension.signal,
    async suspendJobs() {
      if (!suspension.signal.aborted) {
        heldLocks = Object.values(queues).map(queue =>
          queue.acquire(SUSPENSION_PRIORITY),
        );
        suspension.abort();
      }
      await Promise.all(heldLocks);
    },
    resumeJobs() {
      if (suspension.signal.aborted) {
        suspension = new AbortController();
        heldLocks.splice(0).forEach(lock => lock.then(release => release()));
      }
    },
  };
}
