import type { FilePicker } from '../../src/types/services/filePicker';
import type { ShareSheet } from '../../src/types/services/platform';
import { FILE_ROUTE } from '../hostProtocol';

async function requestHostFile(path: string, options?: RequestInit) {
  const query = new URLSearchParams({ path });
  const response = await fetch(`${FILE_ROUTE}?${query}`, options);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response;
}

function chooseFiles(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Picks through the browser's file dialog, and copies by uploading to the host. */
export function createBrowserFilePicker(
  cacheDirectory: string,
  killSignal: AbortSignal,
): FilePicker {
  const filesByUri = new Map<string, File>();
  return {
    async pickFiles() {
      return (await chooseFiles()).map(file => {
        const uri = `picked:${crypto.randomUUID()}`;
        filesByUri.set(uri, file);
        return { uri, name: file.name, sizeBytes: file.size };
      });
    },
    async copyToCache({ uri }, fileName) {
      const path = `${cacheDirectory}/${crypto.randomUUID()}/${fileName}`;
      const body = filesByUri.get(uri);
      await requestHostFile(path, { method: 'PUT', body, signal: killSignal });
      return path;
    },
  };
}

/** Shares a file by saving it as a browser download. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const content = await (await requestHostFile(path)).blob();
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
      return 'shared';
    },
  };
}
