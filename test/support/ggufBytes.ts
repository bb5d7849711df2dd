import { createHash } from 'node:crypto';

const STRING_TYPE = 8;
const ARRAY_TYPE = 9;
const FLOAT32_TYPE = 6;

interface GgufOptions {
  /** Files with different seeds have different hashes. */
  seed?: string;
  sizeBytes?: number;
  version?: number;
  tensorShapes?: number[][];
  tokenCount?: number;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

function encodeUint64(value: number): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes;
}

function encodeString(text: string): Buffer {
  const bytes = Buffer.from(text);
  return Buffer.concat([encodeUint64(bytes.length), bytes]);
}

function encodeArray(key: string, itemType: number, items: Buffer[]): Buffer {
  return Buffer.concat([
    encodeString(key),
    encodeUint32(ARRAY_TYPE),
    encodeUint32(itemType),
    encodeUint64(items.length),
    ...items,
  ]);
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
  const pairs = [
    Buffer.concat([
      encodeString('general.architecture'),
      encodeUint32(STRING_TYPE),
      encodeString('llama'),
    ]),
    encodeArray('tokenizer.ggml.tokens', STRING_TYPE, tokens.map(encodeString)),
    encodeArray(
      'tokenizer.ggml.scores',
      FLOAT32_TYPE,
      tokens.map(() => encodeUint32(0)),
    ),
  ];
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    encodeUint32(version),
    encodeUint64(tensorShapes.length),
    encodeUint64(pairs.length),
    ...pairs,
    ...tensorShapes.flatMap((shape, index) => [
      encodeString(`blk.${index}.weight`),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(0),
      encodeUint64(0),
    ]),
  ]);
  const outputLength = Math.max(sizeBytes - header.length, 32);
  const data = createHash('shake128', { outputLength }).update(seed).digest();
  return Buffer.concat([header, data]);
}
