import { createBirpc, type BirpcReturn } from 'birpc';
import {
  RPC_OPTIONS,
  RPC_ROUTE,
  type HostEvents,
  type HostFunctions,
} from '../hostProtocol';

const INSTALLATION_ID_KEY = 'installationId';

export type HostClient = BirpcReturn<HostFunctions, HostEvents>;

function getInstallationId(): string {
  const id = localStorage.getItem(INSTALLATION_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}

/**
 * Connecting ends the installation's previous connection. After `killSignal`
 * aborts, calls never settle, as in a process that no longer exists.
 */
export function connectToHost(
  events: HostEvents,
  killSignal: AbortSignal,
  onConnectionLost: () => void,
): HostClient {
  const socket = new WebSocket(
    `ws://${location.host}${RPC_ROUTE}?installationId=${getInstallationId()}`,
  );
  const listenerOptions = { signal: killSignal };
  socket.addEventListener('close', onConnectionLost, listenerOptions);
  killSignal.addEventListener('abort', () => socket.close());

  return createBirpc<HostFunctions, HostEvents>(events, {
    ...RPC_OPTIONS,
    post(data) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(data);
      }
    },
    // birpc holds every call until this promise resolves.
    on(listener) {
      socket.addEventListener(
        'message',
        ({ data }) => listener(data),
        listenerOptions,
      );
      return new Promise(resolve => socket.addEventListener('open', resolve));
    },
  });
}
