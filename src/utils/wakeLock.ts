import type { ScreenLock } from '../types/services/platform';

export interface WakeLock {
  /** Keeps the screen awake until `task` and every other held task have settled. */
  holdDuring<Value>(task: () => Promise<Value>): Promise<Value>;
}

export function createWakeLock(screenLock: ScreenLock): WakeLock {
  let holderCount = 0;
  return {
    async holdDuring(task) {
      try {
        holderCount += 1;
        screenLock.setKeepAwake(true);
        return await task();
      } finally {
        holderCount -= 1;
        screenLock.setKeepAwake(holderCount > 0);
      }
    },
  };
}
