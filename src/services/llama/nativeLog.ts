import { Mutex } from 'async-mutex';
import type { LlamaLibrary } from './llamaLibrary';

export interface NativeLog {
  /** Runs `task`, whose argument returns the text logged since it started. */
  capture<Value>(
    task: (getLogText: () => string) => Promise<Value>,
  ): Promise<Value>;
}

/**
 * llama.rn has one log for all contexts, so captures run one at a time.
 * llama.cpp logs nothing per token, so the log stays enabled.
 */
export function createNativeLog(library: LlamaLibrary): NativeLog {
  const mutex = new Mutex();
  let isEnabled = false;

  return {
    capture: task =>
      mutex.runExclusive(async () => {
        if (!isEnabled) {
          await library.toggleNativeLog(true);
          isEnabled = true;
        }
        let logText = '';
        const subscription = library.addNativeLogListener((_level, text) => {
          logText += text;
        });
        try {
          return await task(() => logText);
        } finally {
          subscription.remove();
        }
      }),
  };
}
