import { EngineError, type ModelInspector } from '../../types/services/engine';
import { classifyLoadError } from './classifyLoadError';
import type { LlamaLibrary } from './llamaLibrary';
import { CPU_ONLY_PARAMS } from './llamaParams';
import type { NativeLog } from './nativeLog';

/** A vocabulary-only model has no trained context length to default to. */
const VALIDATION_CONTEXT_LENGTH = 512;

export function createModelInspector(
  library: LlamaLibrary,
  nativeLog: NativeLog,
): ModelInspector {
  /** `read` loads no weights, so the file is the cause of any failure. */
  function inspectFile<Value>(read: () => Promise<Value>): Promise<Value> {
    return nativeLog.capture(getLogText =>
      read().catch(error => {
        const { message } = classifyLoadError(error, getLogText(), false);
        throw new EngineError('invalidFile', message);
      }),
    );
  }

  return {
    async readMetadata(path) {
      const info = await inspectFile(() => library.loadLlamaModelInfo(path));
      return Object.fromEntries(
        Object.entries(info).map(([key, value]) => [key, String(value)]),
      );
    },

    async validateModel(path) {
      const context = await inspectFile(() =>
        library.initLlama({
          ...CPU_ONLY_PARAMS,
          model: path,
          vocab_only: true,
          n_ctx: VALIDATION_CONTEXT_LENGTH,
        }),
      );
      await context.release();
    },
  };
}
