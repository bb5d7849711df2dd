import { rm } from 'node:fs/promises';
import os from 'node:os';
import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import {
  RPC_OPTIONS,
  type HostEvents,
  type HostFunctions,
  type SampleUrls,
} from '../hostProtocol';
import { createInferenceHost } from '../inference/createInferenceHost';
import { createFileFunctions } from './createFileFunctions';
import { readHostDevice } from './hostDevice';
import { resolveInside } from './requestGuards';

export interface AppProcess {
  /** Resolves once no engine process, download or file operation of this connection remains. */
  terminate(): Promise<void>;
}

/** Serves the native side of one app launch. Calls wait for `previousExit`. */
export function serveAppProcess(
  socket: WebSocket,
  installationDirectory: string,
  sampleUrls: SampleUrls,
  previousExit: Promise<void> | undefined,
): AppProcess {
  const pendingCalls = new Set<Promise<unknown>>();
  const inference = createInferenceHost({
    emitToken: (contextId, token) => browser.emitToken(contextId, token),
    emitLog: text => browser.emitLog(text),
  });
  const { close: closeInference, ...inferenceFunctions } = inference;
  const { directoryPaths, fileFunctions, stopAllDownloads } =
    createFileFunctions(installationDirectory, {
      emitDownloadBegin: event => browser.emitDownloadBegin(event),
      emitDownloadProgress: event => browser.emitDownloadProgress(event),
    });

  const functions: HostFunctions = {
    ...inferenceFunctions,
    ...fileFunctions,
    readModelInfo: path =>
      inference.readModelInfo(resolveInside(installationDirectory, path)),
    openContext: (contextId, params) =>
      inference.openContext(contextId, {
        ...params,
        model: resolveInside(installationDirectory, params.model),
      }),
    getHostInfo: () => ({
      directoryPaths,
      device: readHostDevice(),
      sampleUrls,
    }),
    getFreeRamBytes: os.freemem,
    deleteInstallation: () =>
      rm(installationDirectory, { recursive: true, force: true }),
  };

  const browser = createBirpc<HostEvents, HostFunctions>(functions, {
    ...RPC_OPTIONS,
    post: data => socket.send(data),
    on: listener => socket.on('message', data => listener(data)),
    eventNames: [
      'emitToken',
      'emitLog',
      'emitDownloadBegin',
      'emitDownloadProgress',
    ],
    resolver:
      (_name, hostFunction) =>
      async (...parameters) => {
        await previousExit;
        if (socket.readyState !== socket.OPEN) {
          return undefined;
        }
        const call = Promise.resolve(hostFunction(...parameters));
        pendingCalls.add(call);
        return call.finally(() => pendingCalls.delete(call));
      },
  });

  async function terminate(): Promise<void> {
    socket.terminate();
    stopAllDownloads();
    await Promise.allSettled([previousExit, closeInference(), ...pendingCalls]);
  }

  socket.on('close', terminate).on('error', terminate);
  return { terminate };
}
