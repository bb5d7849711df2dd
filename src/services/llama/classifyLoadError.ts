import type { FailureKind } from '../../types/result';
import { EngineError } from '../../types/services/engine';
import { getErrorMessage } from '../../utils/errors';

export const GPU_BACKEND_PATTERN = /MTL|Metal|OpenCL/i;

const FILE_PATTERN =
  /unknown model architecture|unsupported model architecture|not within the file bounds|CLIP cannot be used|missing tensor|wrong number of tensors|has wrong shape|error loading model (hyperparameters|vocabulary)|gguf_init_\w+: /;
const MEMORY_PATTERN =
  /(failed|unable) to allocate|mmap failed|insufficient memory|bad_alloc/i;
const FAILURE_PATTERN = /error|failed|requires|does not (divide|support)/i;
/** These lines echo the file's metadata, which can hold any text. */
const METADATA_PATTERN = /^(llama_model_loader: - kv|print_info:)/;

/**
 * llama.rn rejects every failed load with the same message, so the cause comes
 * from `logText`. The error's message is the line that names it.
 */
export function classifyLoadError(
  error: unknown,
  logText: string,
  isGpuRequested: boolean,
): EngineError {
  const lines = logText
    .split('\n')
    .filter(line => !METADATA_PATTERN.test(line));
  const gpuLines = isGpuRequested
    ? lines.filter(line => GPU_BACKEND_PATTERN.test(line))
    : [];

  // A GPU has a lower memory limit than the CPU, so its allocation failure is worth the CPU retry.
  const rules: [FailureKind, string[], RegExp][] = [
    ['invalidFile', lines, FILE_PATTERN],
    ['gpu', gpuLines, MEMORY_PATTERN],
    ['oom', lines, MEMORY_PATTERN],
    ['gpu', gpuLines, FAILURE_PATTERN],
    ['unknown', lines, FAILURE_PATTERN],
  ];
  for (const [kind, candidateLines, pattern] of rules) {
    const line = candidateLines.find(candidate => pattern.test(candidate));
    if (line !== undefined) {
      return new EngineError(kind, line.replace(/^\s*\w+: /, '').trim());
    }
  }
  return new EngineError('unknown', getErrorMessage(error));
}
