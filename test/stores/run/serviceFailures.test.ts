import { getErrorMessage } from '../../../src/utils/errors';
import {
  advanceUntil,
  getStatuses,
  installFakeTimers,
  setUpRun,
} from './runHarness';
import type { RunHarness } from './runHarness';

installFakeTimers();

const FAILURE_MESSAGE = 'Injected failure';
/** A run's first `unload` only waits for the engine's start-up. */
const FIRST_RELEASE_INDEX = 1;

type AsyncMethods<Name extends string> = Record<
  Name,
  (...args: never[]) => Promise<unknown>
>;

/** Rejects the call with index `failingIndex`. Returns whether that call was made. */
function failCall<Name extends string>(
  service: AsyncMethods<Name>,
  name: Name,
  failingIndex: number,
) {
  const original = service[name];
  let callCount = 0;
  service[name] = (...args) =>
    callCount++ === failingIndex
      ? Promise.reject(new Error(FAILURE_MESSAGE))
      : original(...args);
  return () => callCount > failingIndex;
}

type Services = RunHarness['services'];
type Injector = (services: Services, failingIndex: number) => () => boolean;

const REPORTED_CALLS: Record<string, Injector> = {
  'engine.load': ({ engine }, index) => failCall(engine, 'load', index),
  'engine.countPromptTokens': ({ engine }, index) =>
    failCall(engine, 'countPromptTokens', index),
  'engine.generate': ({ engine }, index) => failCall(engine, 'generate', index),
  'engine.sample': ({ engine }, index) => failCall(engine, 'sample', index),
  'engine.unload': ({ engine }, index) => failCall(engine, 'unload', index),
  'device.getStatus': ({ device }, index) =>
    failCall(device, 'getStatus', index),
  'files.getFileSize': ({ files }, index) =>
    failCall(files, 'getFileSize', index),
};

/** A later write or read makes up for one failure of these. */
const RECOVERABLE_CALLS: Record<string, Injector> = {
  'device.getPowerState': ({ device }, index) =>
    failCall(device, 'getPowerState', index),
  'storage.setMany': ({ storage }, index) =>
    failCall(storage, 'setMany', index),
  'storage.getMany': ({ storage }, index) =>
    failCall(storage, 'getMany', index),
};

/** Runs a plan once for each call of a method, failing that call. */
async function failEachCall(inject: Injector) {
  const outcomes = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    const harness = await setUpRun({
      targets: [{ script: { loadMs: 300 } }, {}],
    });
    const { services, engine, plan, getState } = harness;
    const hasFailed = inject(services, failingIndex);
    const startError = await getState()
      .startRun(plan)
      .then(() => null, getErrorMessage);
    await advanceUntil(() => getState().activeRun === null);
    if (!hasFailed()) {
      expect(outcomes).not.toEqual([]);
      return outcomes;
    }
    expect(engine.isLoaded()).toBe(false);
    expect(engine.overlappingLoadCount).toBe(0);
    expect(services.screenLock.isAwake).toBe(false);
    await getState().retrySave();
    outcomes.push({
      startError,
      detail: startError === null ? await harness.readStoredRun() : null,
    });
  }
}

it.each(Object.entries(REPORTED_CALLS))(
  'reports each failure of %s and releases everything',
  async (_name, inject) => {
    for (const { startError, detail } of await failEachCall(inject)) {
      const messages = [
        startError,
        detail?.run.stopMessage,
        detail?.results.map(({ error }) => error),
      ];
      expect(messages.join()).toContain(FAILURE_MESSAGE);
      expect(detail?.run.status).not.toBe('running');
    }
  },
);

it.each(Object.entries(RECOVERABLE_CALLS))(
  'refuses to start or loses nothing at each failure of %s',
  async (_name, inject) => {
    for (const { startError, detail } of await failEachCall(inject)) {
      expect(detail ? getStatuses(detail).join() : startError).toMatch(
        new RegExp(`^ok,ok$|${FAILURE_MESSAGE}`),
      );
    }
  },
);

it('keeps the result whose model could not be released', async () => {
  const { engine, runPlan } = await setUpRun({ targets: [{}, {}] });
  failCall(engine, 'unload', FIRST_RELEASE_INDEX);
  expect(getStatuses(await runPlan())).toEqual(['ok', 'skipped']);
});

it('releases the model when the unload after a Cancel fails', async () => {
  const harness = await setUpRun();
  failCall(harness.engine, 'unload', FIRST_RELEASE_INDEX);
  await harness.startRun();
  await harness.advanceToToken(1, 3);
  harness.getState().cancelRun();
  await harness.finishRun();
  expect(harness.engine.isLoaded()).toBe(false);
});

it('fails the run when the screen cannot be kept awake', async () => {
  const { services, runPlan } = await setUpRun();
  jest.spyOn(services.screenLock, 'setKeepAwake').mockImplementationOnce(() => {
    throw new Error(FAILURE_MESSAGE);
  });
  const { run } = await runPlan();
  expect(run.stopMessage).toContain(FAILURE_MESSAGE);
});

describe('when storage stays unwritable', () => {
  async function runWithoutStorage() {
    const harness = await setUpRun({ targets: [{}, {}], isPremium: true });
    await harness.startRun();
    const write = jest
      .spyOn(harness.services.storage, 'setMany')
      .mockRejectedValue(new Error(FAILURE_MESSAGE));
    await advanceUntil(() => harness.getState().activeRun === null);
    return { ...harness, restoreStorage: () => write.mockRestore() };
  }

  it('keeps the results in unsavedRun', async () => {
    const { getState } = await runWithoutStorage();
    expect(getState().unsavedRun).toMatchObject({
      run: { status: 'completed' },
      results: [{ status: 'ok' }, { status: 'ok' }],
    });
  });

  it('stores them on a retry', async () => {
    const { getState, restoreStorage, readStoredRun } =
      await runWithoutStorage();
    const { unsavedRun } = getState();
    restoreStorage();
    await getState().retrySave();
    expect(await readStoredRun()).toEqual(unsavedRun);
    expect(getState().unsavedRun).toBeNull();
  });

  it('starts no run that would replace them', async () => {
    const { plan, getState } = await runWithoutStorage();
    await expect(getState().startRun(plan)).rejects.toThrow();
    expect(getState().unsavedRun).not.toBeNull();
  });
});
