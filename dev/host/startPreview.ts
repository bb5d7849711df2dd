import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build, createServer, preview, type InlineConfig } from 'vite';
import type { SampleUrls } from '../hostProtocol';
import {
  generateModel,
  SAMPLE_MODELS_DIRECTORY,
} from '../models/generateModel';
import { createHost } from './createHost';
import { SAMPLE_REPO_ID, startSampleHub } from './sampleHub';
import { createViteConfig } from './viteConfig';

const SAMPLE_SIZES = ['tiny', 'small', 'medium'] as const;

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  dataDirectory: string;
  /** Serves a minified build with production React, and does not reload on edits. */
  isProduction: boolean;
}

async function generateSamples(hubOrigin: string): Promise<SampleUrls> {
  const repositoryUrl = `${hubOrigin}/${SAMPLE_REPO_ID}`;
  const modelPaths = await Promise.all(
    SAMPLE_SIZES.map(size => generateModel({ size })),
  );
  return {
    repositoryUrl,
    fileUrls: modelPaths.map(
      modelPath => `${repositoryUrl}/resolve/main/${path.basename(modelPath)}`,
    ),
  };
}

async function startViteServer(
  config: InlineConfig,
  { port, isProduction }: PreviewOptions,
) {
  const listenOptions = { host: '127.0.0.1', port, strictPort: true };
  if (isProduction) {
    await build(config);
    return preview({ ...config, preview: listenOptions });
  }
  return (await createServer({ ...config, server: listenOptions })).listen();
}

/** Serves the app on loopback, with the host that provides its files, downloads and inference. */
export async function startPreview(options: PreviewOptions) {
  const dataDirectory = path.resolve(options.dataDirectory);
  const hub = await startSampleHub(SAMPLE_MODELS_DIRECTORY);
  const host = createHost(
    path.join(dataDirectory, 'installations'),
    await generateSamples(hub.origin),
  );
  const config = createViteConfig(
    path.join(dataDirectory, 'vite'),
    options.isProduction,
    host.plugin,
  );
  const server = await startViteServer(config, options);
  const { port } = server.httpServer?.address() as AddressInfo;

  return {
    origin: `http://127.0.0.1:${port}`,
    async close(): Promise<void> {
      await host.close();
      await Promise.all([server.close(), hub.close()]);
    },
  };
}
