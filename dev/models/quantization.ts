import { createCipheriv, createHash } from 'node:crypto';

/** A Q8_0 block is one float16 scale followed by 32 int8 values. */
const BLOCK_VALUE_COUNT = 32;
const SCALE_BYTES = 2;
const BLOCK_BYTES = SCALE_BYTES + BLOCK_VALUE_COUNT;
const INT8_MAX = 127;
const UNIFORM_INT8_DEVIATION = 256 / Math.sqrt(12);

export function getQuantizedSize(valueCount: number): number {
  return (valueCount / BLOCK_VALUE_COUNT) * BLOCK_BYTES;
}

/** Returns the float16 bit pattern of a non-negative `value`. */
function encodeFloat16(value: number): number {
  const exponent = Math.max(Math.floor(Math.log2(value)), -14);
  return (exponent + 14) * 1024 + Math.round(value * 2 ** (10 - exponent));
}

/** Encodes `values`, whose length is a multiple of 32, as Q8_0. */
export function quantizeValues(values: number[]): Buffer {
  const data = Buffer.alloc(getQuantizedSize(values.length));
  for (let start = 0; start < values.length; start += BLOCK_VALUE_COUNT) {
    const block = values.slice(start, start + BLOCK_VALUE_COUNT);
    const scale = Math.max(...block.map(Math.abs)) / INT8_MAX;
    const offset = getQuantizedSize(start);
    data.writeUInt16LE(encodeFloat16(scale), offset);
    data.set(
      block.map(value => (scale === 0 ? 0 : Math.round(value / scale))),
      offset + SCALE_BYTES,
    );
  }
  return data;
}

/** Returns uniform random Q8_0 values that depend only on the arguments. */
export function createRandomValues(
  valueCount: number,
  standardDeviation: number,
  seedText: string,
): Buffer {
  // The AES-CTR keystream serves as a fast seeded generator.
  const key = createHash('sha256').update(seedText).digest();
  const data = createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(
    Buffer.alloc(getQuantizedSize(valueCount)),
  );
  const scaleBits = encodeFloat16(standardDeviation / UNIFORM_INT8_DEVIATION);
  for (let offset = 0; offset < data.length; offset += BLOCK_BYTES) {
    data.writeUInt16LE(scaleBits, offset);
  }
  return data;
}
