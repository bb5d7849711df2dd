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

/** Aborts `controller` when `signal` aborts. Returns the function that unlinks them. */
export function forwardAbort(
  signal: AbortSignal,
  controller: AbortController,
): () => void {
  return subscribeToAbort(signal, () => controller.abort());
}
