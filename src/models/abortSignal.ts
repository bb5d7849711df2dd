/** Calls `listener` on abort, or now if that has happened. Returns the unsubscribe function. */
export function subscribeToAbort(
  signal: AbortSignal,
  listener: () => void,
): () => void {
  signal.addEventListener('abort', listener);
  if (signal.aborted) {
    listener();
  }
  return () => signal.removeEventListener('abort', listener);
}
