import type { AppServices } from '../../../src/types/services';
import { interceptCalls } from '../../support/transfers/interceptCalls';
import {
  launchModelsStore,
  waitUntil,
  type ModelsApp,
} from '../../support/transfers/launchModelsStore';
import {
  PLATFORMS,
  type Platform,
} from '../../support/transfers/platformFileLibraries';
import {
  createTransferFixture,
  MODEL_BYTES,
  type TransferFixture,
} from '../../support/transfers/transferFixture';

interface Operation {
  needsModel: boolean;
  start(fixture: TransferFixture, app: ModelsApp): Promise<unknown>;
}

const OPERATIONS: Record<string, Operation> = {
  'a download': {
    needsModel: false,
    start: (fixture, app) => app.actions.addDownload(fixture.createSource()),
  },
  'an import': {
    needsModel: false,
    start: ({ services }, app) =>
      app.actions.importFiles(
        services.filePicker.selectFiles([
          { name: 'model.gguf', bytes: MODEL_BYTES },
        ]),
      ),
  },
  'a deletion': {
    needsModel: true,
    start: (_fixture, app) => app.actions.deleteModel(app.getModel().id),
  },
  'deleting all models': {
    needsModel: true,
    start: (_fixture, app) => app.actions.deleteAllModels(),
  },
};

/** Runs `operation` with a fault at its service call `callIndex`. */
async function runWithFault(
  fixture: TransferFixture,
  operation: Operation,
  fault: 'kill' | 'rejection',
  callIndex: number,
) {
  const startedCalls: Promise<unknown>[] = [];
  let isArmed = false;
  const hasFault = () => startedCalls.length > callIndex;
  const isKilled = () => fault === 'kill' && hasFault();
  const services: AppServices = interceptCalls(
    fixture.services,
    (name, call) => {
      if (!isArmed) {
        return call();
      }
      if (!isKilled()) {
        const shouldReject =
          fault === 'rejection' && startedCalls.length === callIndex;
        const result = shouldReject
          ? Promise.reject(new Error(`${name} failed`))
          : call();
        startedCalls.push(result);
        // A killed process never sees the result of a call that it had started.
        return result.finally(() => isKilled() && new Promise(() => {}));
      }
      return new Promise(() => {});
    },
  );

  const app = await launchModelsStore(services);
  isArmed = true;
  let hasSettled = false;
  operation
    .start(fixture, app)
    .catch(() => {})
    .then(() => {
      hasSettled = true;
    });
  await waitUntil(() => isKilled() || (hasSettled && app.isIdle()));
  await Promise.allSettled(startedCalls);
  return { app, hasFault: hasFault() };
}

/** Relaunches, then checks that records and files agree and that Retry completes a download. */
async function expectCleanRelaunch(fixture: TransferFixture): Promise<void> {
  const app = await launchModelsStore(fixture.services);
  const [model] = await app.repositories.models.listItems();
  if (!model) {
    return fixture.expectFiles([]);
  }
  expect(model.state).not.toBe('pending');
  if (
    model.errorMessage !== null &&
    model.source === 'local' &&
    !model.errorMessage.includes('checking')
  ) {
    return fixture.expectFiles([]);
  }
  await app.actions.retryModel(model.id);
  await app.waitUntilIdle();
  await fixture.expectOnlyReadyFile(app.getModel());
}

/** Repeats `operation` with the fault one call later each time. Resolves the number of faults. */
async function injectEachFault(
  platform: Platform,
  operation: Operation,
  fault: 'kill' | 'rejection',
  checkApp?: (fixture: TransferFixture, app: ModelsApp) => void,
): Promise<number> {
  for (let callIndex = 0; ; callIndex += 1) {
    const fixture = await createTransferFixture(platform);
    try {
      if (operation.needsModel) {
        await fixture.download();
      }
      const { app, hasFault } = await runWithFault(
        fixture,
        operation,
        fault,
        callIndex,
      );
      checkApp?.(fixture, app);
      await expectCleanRelaunch(fixture);
      if (!hasFault) {
        return callIndex;
      }
    } finally {
      fixture.dispose();
    }
  }
}

function expectClearState({ services }: TransferFixture, app: ModelsApp): void {
  expect(services.screenLock.isAwake).toBe(false);
  const { models, activityByModelId } = app.store.getState();
  for (const model of models.filter(({ state }) => state !== 'ready')) {
    const activity = activityByModelId[model.id];
    expect(
      activity?.phase === 'paused' ? activity.message : model.errorDetail,
    ).toMatch(/again|Retry/);
  }
}

describe.each(PLATFORMS)('%s', platform => {
  describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
    it('leaves no orphan after a kill at any service call', async () => {
      expect(
        await injectEachFault(platform, operation, 'kill'),
      ).toBeGreaterThan(2);
    }, 120_000);

    it('ends in a clear state when any service call fails', async () => {
      expect(
        await injectEachFault(
          platform,
          operation,
          'rejection',
          expectClearState,
        ),
      ).toBeGreaterThan(2);
    }, 120_000);
  });
});
