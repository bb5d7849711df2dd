import type { ModelTarget } from '../../types/model';
import type { AppServices } from '../../types/services';
import { EngineError } from '../../types/services/engine';
import { countParameters } from '../gguf/countParameters';
import { checkFileHeader } from '../gguf/fileHeader';
import { parseMetadata, parseQuantization } from '../gguf/metadata';
import { assertStandaloneModel } from '../gguf/modelKind';
import {
  createDamagedFileError,
  createUnloadableFileError,
  createUnsupportedError,
  type ModelError,
} from '../modelError';
import { getModelPath, getPartialPath } from '../modelPaths';
import { assertNoFailedLoad, assertUniqueFile } from './duplicates';

type Services = Pick<AppServices, 'files' | 'inspector'>;
type FileFacts = Pick<
  ModelTarget,
  'sizeBytes' | 'sha256' | 'metadata' | 'quantization'
>;

function describeEngineRefusal(log: string): ModelError {
  const architecture = /unknown model architecture: '([\w.-]+)'/.exec(log)?.[1];
  if (architecture) {
    return createUnsupportedError(
      `This version of the app cannot run the “${architecture}” architecture.`,
    );
  }
  return /not within the file bounds/.test(log)
    ? createDamagedFileError(
        'It is incomplete: it ends before its last weights.',
      )
    : createUnloadableFileError(
        'It is damaged or incomplete, or needs a newer engine than this app has.',
      );
}

async function inspectModel(
  { files, inspector }: Services,
  path: string,
  sizeBytes: number,
) {
  try {
    const pairs = await inspector.readMetadata(path);
    assertStandaloneModel(pairs);
    const parameterCount = await countParameters(files, path, sizeBytes);
    // A vocabulary-only load accepts a file without tensors.
    if (parameterCount === 0) {
      throw createUnsupportedError('This file has no model weights.');
    }
    await inspector.validateModel(path);
    return {
      metadata: parseMetadata(pairs, parameterCount),
      quantization: parseQuantization(pairs),
    };
  } catch (error) {
    throw error instanceof EngineError && error.kind === 'invalidFile'
      ? describeEngineRefusal(error.message)
      : error;
  }
}

/**
 * Validates the complete partial file of an import or a download, and gives it
 * its final name just before the engine reads it. A record that is not Ready
 * but has a file under the final name therefore marks a crash in the engine.
 */
export async function validateModelFile(
  services: Services,
  model: ModelTarget,
  getModels: () => ModelTarget[],
): Promise<FileFacts> {
  const { files } = services;
  const partialPath = getPartialPath(files, model);
  await checkFileHeader(files, partialPath);

  const sha256 = await files.hashFile(partialPath);
  const expectedSha256 = model.download?.expectedSha256;
  if (expectedSha256 && sha256 !== expectedSha256) {
    throw createDamagedFileError(
      'Its SHA-256 differs from the one that the hub lists. Retry, or add it again if the hub has a new version.',
    );
  }
  assertUniqueFile(sha256, getModels());
  assertNoFailedLoad(sha256, getModels());

  const sizeBytes = (await files.getFileSize(partialPath)) ?? 0;
  const path = getModelPath(files, model);
  await files.moveFile(partialPath, path);
  const { metadata, quantization } = await inspectModel(
    services,
    path,
    sizeBytes,
  );
  return {
    sizeBytes,
    sha256,
    metadata,
    quantization: quantization ?? model.quantization,
  };
}
