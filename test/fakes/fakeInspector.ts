import type { ModelInspector } from '../../src/types/services/engine';

interface FakeInspector extends ModelInspector {
  /** What `readMetadata` resolves for every file. */
  metadata: Record<string, string>;
  /** When set, `validateModel` rejects with it. */
  validationError: Error | null;
  validatedPaths: string[];
}

export function createFakeInspector(): FakeInspector {
  const inspector: FakeInspector = {
    metadata: {
      'general.architecture': 'llama',
      'general.file_type': '7',
      'llama.context_length': '8192',
      'llama.block_count': '8',
      'llama.embedding_length': '512',
      'llama.attention.head_count': '8',
      'llama.attention.head_count_kv': '4',
      'tokenizer.chat_template': '{{ messages[0].content }}',
    },
    validationError: null,
    validatedPaths: [],
    readMetadata: async () => inspector.metadata,
    async validateModel(path) {
      inspector.validatedPaths.push(path);
      if (inspector.validationError) {
        throw inspector.validationError;
      }
    },
  };
  return inspector;
}
