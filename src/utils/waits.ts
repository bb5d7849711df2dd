import type { AppLifecycle } from '../types/services/platform';

/** Resolves when `subscribe` calls back or `signal` aborts, and then unsubscribes from both. */
function waitForEvent(
  subscribe: (onEvent: () => void) => () => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const finish = () => {
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const unsubscribe = subscribe(finish);
    signal.addEventListener('abort', finish);
  });
}

export function waitForDuration(
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  return waitForEvent(onEvent => {
    const timer = setTimeout(onEvent, durationMs);
    return () => clearTimeout(timer);
  }, signal);
}

export function waitForForeground(
  lifecycle: AppLifecycle,
  signal: AbortSignal,
): Promise<void> {
  return lifecycle.isForeground()
    ? Promise.resolve()
    : waitForEvent(
        onEvent =>
          lifecycle.subscribe(isForeground => isForeground && onEvent()),
        signal,
      );
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return waitForEvent(() => () => {}, signal);
}
