import { createUnsupportedError } from '../modelError';
import { getArchitecture, type GgufPairs } from './ggufPairs';

const EMBEDDING_ARCHITECTURE_PATTERN = /bert|embed|t5encoder/;

function findUnsupportedReason(pairs: GgufPairs): string | null {
  const architecture = getArchitecture(pairs);
  const type = pairs['general.type'];
  const shardCount = Number(pairs['split.count']);
  if (shardCount > 1) {
    return `This is one of ${shardCount} parts of a split model. Add a single-file version.`;
  }
  if (architecture === 'clip' || type === 'mmproj') {
    return 'This is a vision projector, which cannot run on its own.';
  }
  if (type === 'adapter' || pairs['adapter.type'] !== undefined) {
    return 'This is a LoRA adapter, which cannot run on its own.';
  }
  if (type === 'imatrix') {
    return 'This is an importance matrix, not a model.';
  }
  if (
    EMBEDDING_ARCHITECTURE_PATTERN.test(architecture) ||
    Number(pairs[`${architecture}.pooling_type`]) > 0
  ) {
    return 'This is an embedding model, which does not generate text.';
  }
  if (pairs[`${architecture}.attention.causal`] === 'false') {
    return 'This model does not generate text one token at a time.';
  }
  return null;
}

/** Throws a `ModelError` for a well-formed GGUF file that cannot generate text alone. */
export function assertStandaloneModel(pairs: GgufPairs): void {
  const reason = findUnsupportedReason(pairs);
  if (reason !== null) {
    throw createUnsupportedError(reason);
  }
}
