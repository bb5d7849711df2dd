import { createHash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

interface Reply {
  status: number;
  headers: Record<string, string | number>;
  body: Buffer;
  /** Sends only `byteCount` bytes of the body, then drops or stalls the connection. */
  interruption?: { byteCount: number; kind: 'drop' | 'stall' };
}

interface ServerRequest {
  path: string;
  range: string | undefined;
  /** The first requested byte. */
  offset: number;
}

export type Responder = (request: ServerRequest) => Reply;

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createReply(
  status: number,
  body: Buffer | string = '',
  headers: Reply['headers'] = {},
): Reply {
  const bytes = Buffer.from(body);
  return {
    status,
    body: bytes,
    headers: { 'Content-Length': bytes.length, ...headers },
  };
}

/** Serves `file` as a server with range support does. */
export function serveRanges(file: Buffer): Responder {
  const ETag = `"${hashBytes(file).slice(0, 8)}"`;
  return ({ range, offset }) => {
    if (range === undefined) {
      return createReply(200, file, { ETag });
    }
    if (offset >= file.length) {
      return createReply(416, '', {
        'Content-Range': `bytes */${file.length}`,
      });
    }
    const end = Math.min(Number(range.split('-')[1]), file.length - 1);
    return createReply(206, file.subarray(offset, end + 1), {
      ETag,
      'Content-Range': `bytes ${offset}-${end}/${file.length}`,
    });
  };
}

/** Interrupts the responses that include the byte at `position`, at most `maxCount` of them. */
export function interruptAt(
  respond: Responder,
  position: number,
  kind: 'drop' | 'stall',
  maxCount = Infinity,
): Responder {
  let interruptionCount = 0;
  return request => {
    const reply = respond(request);
    const byteCount = position - (reply.status === 206 ? request.offset : 0);
    if (
      byteCount < 0 ||
      byteCount >= reply.body.length ||
      interruptionCount >= maxCount
    ) {
      return reply;
    }
    interruptionCount += 1;
    return { ...reply, interruption: { byteCount, kind } };
  };
}

export async function startModelServer() {
  const state = {
    respond: (() => createReply(404)) as Responder,
    requests: [] as ServerRequest[],
    stallCount: 0,
  };
  const server = http.createServer(
    ({ url = '', headers: { range } }, response) => {
      const request = {
        path: url,
        range,
        offset: Number(/\d+/.exec(range ?? '0')?.[0]),
      };
      state.requests.push(request);
      const { status, headers, body, interruption } = state.respond(request);
      response.writeHead(status, headers);
      if (!interruption) {
        response.end(body);
        return;
      }
      state.stallCount += interruption.kind === 'stall' ? 1 : 0;
      response.write(body.subarray(0, interruption.byteCount), () => {
        if (interruption.kind === 'drop') {
          response.socket?.end();
        }
      });
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
