const TICK_MS = 5000;

interface StallTimer {
  /** Allows `timeoutMs` from now. It sets no timer, so it can be called for every token. */
  reset(timeoutMs: number): void;
  stop(): void;
}

/** Counts ticks instead of reading a clock, so that time spent suspended counts as one tick. */
export function startStallTimer(
  initialTimeoutMs: number,
  onStall: () => void,
): StallTimer {
  let remainingMs = initialTimeoutMs;
  const intervalId = setInterval(() => {
    remainingMs -= TICK_MS;
    if (remainingMs < 0) {
      clearInterval(intervalId);
      onStall();
    }
  }, TICK_MS);

  return {
    reset(timeoutMs) {
      remainingMs = timeoutMs;
    },
    stop: () => clearInterval(intervalId),
  };
}
