import { fork } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createBirpc, type BirpcReturn } from 'birpc';
import {
  LOG_END_MARKER,
  type ProcessMemory,
  type WorkerEvents,
  type WorkerFunctions,
} from './workerProtocol';

interface WorkerListener extends WorkerEvents {
  emitLog(text: string): void;
}

export interface Worker {
  /** Calls reject once the process has exited, after its whole log has been emitted. */
  rpc: BirpcReturn<WorkerFunctions, WorkerEvents>;
  /** Resolves when the process serves calls. */
  ready: Promise<unknown>;
  /** Resolves when everything logged so far has been emitted. */
  flushLog(): Promise<void>;
  readMemory(): Promise<ProcessMemory>;
  terminate(): Promise<void>;
}

async function readLinuxMemory(processId?: number): Promise<ProcessMemory> {
  const status = await readFile(`/proc/${processId}/status`, 'utf8');
  const getBytes = (field: string) =>
    Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)?.[1] ?? 0) * 1024;
  return {
    residentBytes: getBytes('VmRSS'),
    highWaterMarkBytes: getBytes('VmHWM'),
  };
}

export function startWorker(listener: WorkerListener): Worker {
  const child = fork(path.join(__dirname, 'worker.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const rpc = createBirpc<WorkerFunctions, WorkerEvents>(listener, {
    // A failed send means that the process has exited, which `close` reports.
    post: message => child.send(message, () => {}),
    on: onMessage => child.on('message', onMessage),
    timeout: -1,
  });

  let logTail = '';
  let onLogEnd = () => {};
  child.stderr?.setEncoding('utf8').on('data', (text: string) => {
    logTail = text;
    listener.emitLog(text.replace(LOG_END_MARKER, ''));
    if (text.includes(LOG_END_MARKER)) {
      onLogEnd();
    }
  });
  const closed = new Promise<void>(resolve => {
    child.on('close', (exitCode, signal) => {
      const detail = signal ?? `code ${exitCode}: ${logTail}`;
      rpc.$close(new Error(`The engine process exited with ${detail}`));
      resolve();
    });
  });
  const ready = rpc.getMemory();
  // A worker can be terminated before anything awaits it.
  ready.catch(() => {});

  return {
    rpc,
    ready,
    async flushLog() {
      const logEnd = new Promise<void>(resolve => (onLogEnd = resolve));
      await Promise.all([rpc.markLogEnd(), logEnd]);
    },
    // The worker cannot answer during a load; /proc can.
    readMemory: () =>
      process.platform === 'linux'
        ? readLinuxMemory(child.pid)
        : rpc.getMemory(),
    terminate() {
      child.kill('SIGKILL');
      return closed;
    },
  };
}
