import type { ModelTarget } from '../types/model';
import type { FileSystem } from '../types/services/fileSystem';

type Directories = Pick<FileSystem, 'documentDirectory'>;
type StoredModel = Pick<ModelTarget, 'localPath'>;

export function getModelsDirectory(files: Directories): string {
  return `${files.documentDirectory}/models`;
}

export function getModelPath(files: Directories, model: StoredModel): string {
  return `${getModelsDirectory(files)}/${model.localPath}`;
}

/** The name of a model's file until its size and hash have been verified. */
export function getPartialFileName(model: StoredModel): string {
  return `${model.localPath}.part`;
}

export function getPartialPath(files: Directories, model: StoredModel): string {
  return `${getModelsDirectory(files)}/${getPartialFileName(model)}`;
}
