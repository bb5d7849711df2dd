/** Uses the global `setTimeout`, so Jest's fake timers control it. */
export function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
