import { mkdir, open } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { getErrorMessage } from '../../src/utils/errors';
import { isFromPreview, resolveInside } from './requestGuards';

async function transferFile(
  request: IncomingMessage,
  response: ServerResponse,
  dataDirectory: string,
): Promise<void> {
  const query = new URL(request.url ?? '', 'http://host').searchParams;
  const filePath = resolveInside(dataDirectory, query.get('path') ?? '');
  if (request.method === 'PUT') {
    await mkdir(path.dirname(filePath), { recursive: true });
    await pipeline(request, (await open(filePath, 'w')).createWriteStream());
    response.end();
  } else {
    await pipeline((await open(filePath)).createReadStream(), response);
  }
}

/** Moves a file between the browser and `dataDirectory`, for the file picker and the share sheet. */
export function createFileRoute(dataDirectory: string) {
  return (request: IncomingMessage, response: ServerResponse): void => {
    if (!isFromPreview(request.headers)) {
      response.writeHead(403).end();
      return;
    }
    transferFile(request, response, dataDirectory).catch(error => {
      response.statusCode = 400;
      response.end(getErrorMessage(error));
    });
  };
}
