/** Small, because the header is checked after the first chunk. */
export const INITIAL_CHUNK_BYTES = 256 * 1024;

const MIN_CHUNK_BYTES = 64 * 1024;
const MAX_CHUNK_BYTES = 256 * 1024 ** 2;
const MAX_GROWTH_FACTOR = 16;
/** Saves a small file one request. If this overshoots and stalls, the retry grows at the usual factor. */
const MAX_FIRST_GROWTH_FACTOR = 128;
const MIN_DURATION_MS = 2000;
/** iOS reports no progress inside a ranged response, so this bounds the time between updates. */
const MAX_DURATION_MS = 5000;
/** Keeps the wait for each response near 5% of the chunk's duration. */
const DURATION_PER_LATENCY = 20;

export interface ChunkTiming {
  offset: number;
  sizeBytes: number;
  /** From the request to the response head. */
  latencyMs: number;
  /** From the request to the last byte. */
  durationMs: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

export function getNextChunkBytes({
  offset,
  sizeBytes,
  latencyMs,
  durationMs,
}: ChunkTiming): number {
  const targetMs = clampValue(
    latencyMs * DURATION_PER_LATENCY,
    MIN_DURATION_MS,
    MAX_DURATION_MS,
  );
  const bodyMs = Math.max(durationMs - latencyMs, 1);
  const growthFactor = Math.min(
    targetMs / bodyMs,
    offset === 0 ? MAX_FIRST_GROWTH_FACTOR : MAX_GROWTH_FACTOR,
  );
  return Math.round(
    clampValue(sizeBytes * growthFactor, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES),
  );
}
