import type { LoadSettings } from '../../types/loadSettings';
import type { LoadReport } from '../../types/services/engine';
import { GPU_BACKEND_PATTERN } from './classifyLoadError';
import { NO_GPU_REASON } from './engineInfo';
import type { ContextDetails } from './llamaLibrary';

const BUFFER_PATTERN =
  /(\S+) +(model|KV|RS|compute|output) buffer size = +([\d.]+) MiB/g;

function matchNumber(text: string, pattern: RegExp): number | null {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

function sumGpuBuffersMB(logText: string): number {
  let totalMB = 0;
  let computeMB = 0;
  for (const [, device = '', kind, size] of logText.matchAll(BUFFER_PATTERN)) {
    if (!GPU_BACKEND_PATTERN.test(device)) {
      continue;
    }
    // The compute buffer is logged again each time it is reserved.
    if (kind === 'compute') {
      computeMB = Number(size);
    } else {
      totalMB += Number(size);
    }
  }
  return Math.round(totalMB + computeMB);
}

function resolveFlashAttention(
  logText: string,
  requestedMode: LoadSettings['flashAttention'],
): LoadSettings['flashAttention'] {
  if (logText.includes('Flash Attention not supported')) {
    return 'off';
  }
  return /Flash Attention enabled|enabling flash_attn/.test(logText)
    ? 'on'
    : requestedMode;
}

function getCpuReason(isGpuAttached: boolean, gpuLayers: number): string {
  if (gpuLayers === 0) {
    return 'The GPU is turned off in the load settings.';
  }
  return isGpuAttached
    ? 'The engine put none of the model’s layers on the GPU.'
    : NO_GPU_REASON;
}

/** Describes what a successful load did, from its context and its log. */
export function buildLoadReport(
  context: ContextDetails,
  logText: string,
  requested: LoadSettings,
): LoadReport {
  // `context.gpu` says only that a GPU is attached, even with no layers on it.
  const gpuLayers = context.gpu
    ? (matchNumber(logText, /offloaded (\d+)\/\d+ layers to GPU/) ?? 0)
    : 0;
  const usedGpu = gpuLayers > 0;

  return {
    usedGpu,
    cpuReason: usedGpu ? null : getCpuReason(context.gpu, requested.gpuLayers),
    effectiveSettings: {
      contextLength:
        matchNumber(logText, /: n_ctx += (\d+)/) ?? requested.contextLength,
      gpuLayers,
      threadCount:
        matchNumber(context.systemInfo, /n_threads = (\d+)/) ??
        requested.threadCount,
      kvCacheType: requested.kvCacheType,
      flashAttention: resolveFlashAttention(logText, requested.flashAttention),
    },
    gpuBufferMB: usedGpu ? sumGpuBuffersMB(logText) : null,
    systemInfo: [context.systemInfo, context.androidLib].join(' ').trim(),
  };
}
