import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildModelBytes } from './buildModelBytes';
import { DEFAULT_MODEL_OPTIONS, type ModelOptions } from './modelOptions';

/** Hashes the generator's source, so that a change to it invalidates the cache. */
function getGeneratorHash(): string {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(__dirname).sort()) {
    hash.update(readFileSync(path.join(__dirname, fileName)));
  }
  return hash.digest('hex').slice(0, 8);
}

const CACHE_DIRECTORY = path.resolve(
  __dirname,
  '../../.cache/models',
  getGeneratorHash(),
);

/** Holds the models that differ from the defaults only in size. */
export const SAMPLE_MODELS_DIRECTORY = path.join(CACHE_DIRECTORY, 'samples');

function getCachePath({ size, ...variant }: ModelOptions): string {
  const defaults: Record<string, unknown> = { ...DEFAULT_MODEL_OPTIONS };
  const labels = Object.entries(variant)
    .filter(([key, value]) => value !== defaults[key])
    .map(([key, value]) => `${key}_${value}`);
  return path.join(
    labels.length === 0 ? SAMPLE_MODELS_DIRECTORY : CACHE_DIRECTORY,
    ['sample', size, ...labels, 'Q8_0.gguf'].join('-'),
  );
}

/** Resolves the path of a cached model, building it when absent. The file is shared: do not modify it. */
export async function generateModel(
  overrides: Partial<ModelOptions> = {},
): Promise<string> {
  const modelPath = getCachePath({ ...DEFAULT_MODEL_OPTIONS, ...overrides });
  if (!existsSync(modelPath)) {
    // The rename is atomic, so a concurrent process never reads a partial file.
    const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.tmp`);
    await mkdir(path.dirname(modelPath), { recursive: true });
    await writeFile(temporaryPath, buildModelBytes(overrides));
    await rename(temporaryPath, modelPath);
  }
  return modelPath;
}
