import { createHash } from 'node:crypto';
import {
  createArrayValue,
  createFloat32Value,
  createStringValue,
  encodeGguf,
} from '../../dev/models/ggufWriter';

const VERSION_OFFSET = 4;

interface GgufOptions {
  /** Files with different seeds have different hashes. */
  seed?: string;
  sizeBytes?: number;
  version?: number;
  tensorShapes?: number[][];
  tokenCount?: number;
}

/** Builds a well-formed GGUF header followed by pseudo-random bytes. No engine can load it. */
export function buildGgufBytes({
  seed = 'model',
  sizeBytes = 4096,
  version = 3,
  tensorShapes = [[32, 16], [32]],
  tokenCount = 3,
}: GgufOptions = {}): Buffer {
  const tokens = Array.from(
    { length: tokenCount },
    (_, index) => `tök${index}`,
  );
  const header = encodeGguf(
    {
      'general.architecture': createStringValue('llama'),
      'tokenizer.ggml.tokens': createArrayValue(tokens.map(createStringValue)),
      'tokenizer.ggml.scores': createArrayValue(
        tokens.map(() => createFloat32Value(0)),
      ),
    },
    tensorShapes.map((dimensions, index) => ({
      name: `blk.${index}.weight`,
      dimensions,
      type: 'F32',
      data: Buffer.alloc(0),
    })),
  );
  header.writeUInt32LE(version, VERSION_OFFSET);
  const outputLength = Math.max(sizeBytes - header.length, 32);
  const data = createHash('shake128', { outputLength }).update(seed).digest();
  return Buffer.concat([header, data]);
}
