import type { HubFile } from '../../types/services/hub';
import { getQuantizationFromFileName } from '../quantization';
import { getOtherFormatName, hasGgufExtension } from '../url/fileFormats';

export interface SupportedFile extends HubFile {
  fileName: string;
  quantization: string | null;
}

export interface UnsupportedFile extends HubFile {
  /** User-facing. */
  reason: string;
}

export interface ClassifiedFiles {
  /** Smallest first. */
  supportedFiles: SupportedFile[];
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

function getUnsupportedReason(fileName: string, sizeBytes: number) {
  if (!hasGgufExtension(fileName)) {
    const formatName = getOtherFormatName(fileName);
    return formatName ? `${formatName} format` : 'Not a GGUF file';
  }
  if (sizeBytes === 0) {
    return 'Empty file';
  }
  return UNSUPPORTED_GGUF_NAMES.find(({ pattern }) => pattern.test(fileName))
    ?.reason;
}

export function classifyHubFiles(files: HubFile[]): ClassifiedFiles {
  const supportedFiles: SupportedFile[] = [];
  const unsupportedFiles: UnsupportedFile[] = [];
  for (const file of files) {
    const fileName = file.path.slice(file.path.lastIndexOf('/') + 1);
    const reason = getUnsupportedReason(fileName, file.size);
    if (reason) {
      unsupportedFiles.push({ ...file, reason });
    } else {
      const quantization = getQuantizationFromFileName(fileName);
      supportedFiles.push({ ...file, fileName, quantization });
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
  const words = filterText.toLowerCase().split(/\s+/);
  return files.filter(file => {
    const path = file.path.toLowerCase();
    return words.every(word => path.includes(word));
  });
}
