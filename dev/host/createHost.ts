import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import type { Duplex } from 'node:stream';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { WebSocketServer } from 'ws';
import { z } from 'zod';
import { FILE_ROUTE, RPC_ROUTE, type SampleUrls } from '../hostProtocol';
import { createFileRoute } from './fileRoute';
import { isFromPreview } from './requestGuards';
import { serveAppProcess, type AppProcess } from './serveAppProcess';

interface Host {
  /** Adds the host's routes to a Vite server. */
  plugin: Plugin;
  close(): Promise<void>;
}

/** Each browser profile is one installation, with a subdirectory of `dataDirectory` and one app process at a time. */
export function createHost(
  dataDirectory: string,
  sampleUrls: SampleUrls,
): Host {
  const socketServer = new WebSocketServer({ noServer: true });
  const appProcesses = new Map<string, AppProcess>();

  function handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ) {
    const url = new URL(request.url ?? '', 'http://host');
    if (url.pathname !== RPC_ROUTE) {
      return;
    }
    const { data: installationId } = z
      .uuid()
      .safeParse(url.searchParams.get('installationId'));
    if (installationId === undefined || !isFromPreview(request.headers)) {
      stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    socketServer.handleUpgrade(request, stream, head, socket => {
      const previousExit = appProcesses.get(installationId)?.terminate();
      const directory = path.join(dataDirectory, installationId);
      appProcesses.set(
        installationId,
        serveAppProcess(socket, directory, sampleUrls, previousExit),
      );
    });
  }

  function addRoutes(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use(FILE_ROUTE, createFileRoute(dataDirectory));
    server.httpServer?.on('upgrade', handleUpgrade);
  }

  return {
    plugin: {
      name: 'preview-host',
      configureServer: addRoutes,
      configurePreviewServer: addRoutes,
    },
    async close() {
      await Promise.all(
        [...appProcesses.values()].map(appProcess => appProcess.terminate()),
      );
    },
  };
}
