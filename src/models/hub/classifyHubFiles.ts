import type { HubFile } from '../../types/services/hub';
import { getQuantizationFromFileName } from '../quantization';
import { getOtherFormatName, hasGgufExtension } from '../url/fileFormats';

export interface UnsupportedFile extends HubFile {
  /** User-facing. */
  reason: string;
}

export interface ClassifiedFiles {
  /** Smallest first. */
  supportedFiles: HubFile[];
  unsupportedFiles: UnsupportedFile[];
}

/** Only names that are certain: the header decides every other file after the download. */
const UNSUPPORTED_GGUF_NAMES = [
  {
    pattern: /-\d{5}-of-(?!00001)\d{5}\.gguf$/i,
    reason: 'One part of a split model',
  },
  { pattern: /mmproj/i, reason: 'Vision projector, cannot run alone' },
  {
    pattern: /^imatrix.*\.gguf$|\.imatrix\.gguf$/i,
    reason: 'Quantization data, not a model',
  },
];

export function getHubFileName({ path }: HubFile): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getHubFileQuantization(file: HubFile): string | null {
  return getQuantizationFromFileName(getHubFileName(file));
}

function getUnsupportedReason(file: HubFile) {
  const fileName = getHubFileName(file);
  if (!hasGgufExtension(fileName)) {
    const formatName = getOtherFormatName(fileName);
    return formatName ? `${formatName} format` : 'Not a GGUF file';
  }
  if (file.size === 0) {
    return 'Empty file';
  }
  return UNSUPPORTED_GGUF_NAMES.find(({ pattern }) => pattern.test(fileName))
    ?.reason;
}

export function classifyHubFiles(files: HubFile[]): ClassifiedFiles {
  const supportedFiles: HubFile[] = [];
  const unsupportedFiles: UnsupportedFile[] = [];
  for (const file of files) {
    const reason = getUnsupportedReason(file);
    if (reason) {
      unsupportedFiles.push({ ...file, reason });
    } else {
      supportedFiles.push(file);
    }
  }
  supportedFiles.sort((first, second) => first.size - second.size);
  return { supportedFiles, unsupportedFiles };
}

/** Keeps the files whose path contains every word of `filterText`, in any letter case. */
export function filterFilesByPath<File extends HubFile>(
  files: File[],
  filterText: string,
): File[] {
  if (filterText === '') {
    return files;
  }
  const words = filterText.toLowerCase().split(/\s+/);
  return files.filter(file => {
    const path = file.path.toLowerCase();
    return words.every(word => path.includes(word));
  });
}
