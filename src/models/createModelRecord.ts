import { v4 as createUuid } from 'uuid';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { DEFAULT_LOAD_SETTINGS } from '../types/loadSettings';
import type { ModelTarget } from '../types/model';
import { truncateName } from '../utils/nameInput';
import { getQuantizationFromFileName } from './quantization';

type ModelOrigin = Pick<
  ModelTarget,
  'source' | 'sourceUrl' | 'repoId' | 'fileName' | 'sizeBytes' | 'download'
>;

/** Returns the file name without directory and extension, numbered when it is in use. */
function createDisplayName(fileName: string, usedNames: string[]): string {
  const baseName =
    fileName
      .replace(/^[^]*[/\\]/, '')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/\.gguf$/i, '') || 'Model';
  let displayName = truncateName(baseName);
  for (let index = 2; usedNames.includes(displayName); index += 1) {
    const suffix = ` (${index})`;
    displayName =
      truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return displayName;
}

export function createModelRecord(
  origin: ModelOrigin,
  existingModels: ModelTarget[],
): ModelTarget {
  const id = createUuid();
  const usedNames = existingModels.map(model => model.displayName);
  return {
    ...DEFAULT_LOAD_SETTINGS,
    ...origin,
    id,
    displayName: createDisplayName(origin.fileName, usedNames),
    format: 'gguf',
    quantization: getQuantizationFromFileName(origin.fileName),
    localPath: `${id}.gguf`,
    sha256: null,
    state: 'pending',
    progress: 0,
    errorMessage: null,
    errorDetail: null,
    metadata: null,
    lastGpuLayers: DEFAULT_LOAD_SETTINGS.gpuLayers,
    ignoreMemoryLimit: false,
    memoryKillSettings: [],
    measuredPeak: null,
    createdAt: new Date().toISOString(),
  };
}
