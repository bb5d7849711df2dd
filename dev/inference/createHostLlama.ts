import type { LlamaLibrary } from '../../src/services/llama/llamaLibrary';
import type { ResourceSample } from '../../src/types/services/deviceMonitor';
import { createInferenceHost } from './createInferenceHost';
import { createLlamaClient, type GenerationRecord } from './createLlamaClient';
import type { ProcessMemory } from './workerProtocol';

export interface HostLlama {
  library: LlamaLibrary;
  generations: GenerationRecord[];
  readMemory(): Promise<ProcessMemory>;
  sampleResources(): Promise<ResourceSample>;
  /** Ends every engine process. */
  close(): Promise<void>;
}

/** Real llama.cpp inference behind llama.rn's interface, for code that runs in Node. */
export function createHostLlama(): HostLlama {
  const host = createInferenceHost({
    emitToken: (contextId, token) => events.emitToken(contextId, token),
    emitLog: text => events.emitLog(text),
  });
  const { library, events, generations } = createLlamaClient(host);

  return {
    library,
    generations,
    readMemory: host.readMemory,
    sampleResources: async () => ({
      residentBytes: (await host.readMemory()).residentBytes,
      footprintBytes: null,
      metalBytes: null,
      thermalState: 'nominal',
    }),
    close: host.close,
  };
}
