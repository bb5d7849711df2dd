import { screen, waitFor } from '@testing-library/react-native';
import { createRepositories } from '../../../src/storage/createRepositories';
import {
  buildRepeats,
  buildScenario,
  FAILED_FIELDS,
} from '../../benchmark/analysis/runScenario';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressButton } from '../../support/renderApp';
import { launchWithRun, openResults, pressLatestResult } from './openResults';

function buildOneTargetRun() {
  return buildScenario([[{}]]);
}

function openRepositories({ storage }: FakeServices) {
  return createRepositories(storage, () => {});
}

function rejectStorageCall(): Promise<never> {
  return Promise.reject(new Error('Storage is unavailable.'));
}

describe('the actions on Results', () => {
  it("save a sweep's best row to its model", async () => {
    const services = await openResults(
      buildScenario([buildRepeats([20, 20]), buildRepeats([40, 40])], {
        plan: { sweep: { parameter: 'threadCount', values: [2, 4] } },
      }),
    );

    await pressButton('Use these settings');
    await screen.findByText('These settings are in use');

    await waitFor(async () =>
      expect(await openRepositories(services).models.listItems()).toMatchObject(
        [{ threadCount: 4 }],
      ),
    );
  });

  it('lead from a failure to its model', async () => {
    await openResults(buildScenario([[FAILED_FIELDS]]));

    await pressButton('Change load settings: Aster');

    expect(await screen.findByDisplayValue('Aster')).toBeOnTheScreen();
  });

  it('offer no settings for a deleted model', async () => {
    await openResults(buildScenario([[FAILED_FIELDS]]), { models: [] });

    expect(screen.queryByText('Change load settings')).toBeNull();
  });

  it('export CSV from the footer', async () => {
    const { shareSheet } = await openResults(buildOneTargetRun(), {
      isPremium: true,
    });

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
    );
  });

  it('export JSON from the menu', async () => {
    const { shareSheet } = await openResults(buildOneTargetRun(), {
      isPremium: true,
    });

    await pressButton('More actions');
    await pressButton(/^Export JSON/);

    await waitFor(() =>
      expect(shareSheet.sharedFiles).toMatchObject([
        { mimeType: 'application/json' },
      ]),
    );
  });

  it('run the plan again', async () => {
    const services = await openResults(buildOneTargetRun());

    await pressButton('Run again');
    await screen.findByRole('button', { name: 'Cancel' });
    await screen.findByRole('heading', { name: 'Timing' });

    const overview = await openRepositories(services).runs.getOverview();
    expect(overview.runCount).toBe(2);
  });

  it("open the editor with the run's prompt when its plan was deleted", async () => {
    const scenario = buildOneTargetRun();
    await openResults(scenario, { plans: [] });

    await pressButton('Run again');

    expect(
      await screen.findByDisplayValue(scenario.plan.prompt),
    ).toBeOnTheScreen();
  });
});

describe('Results and storage', () => {
  it('says when the run no longer exists', async () => {
    const scenario = buildOneTargetRun();
    const services = await launchWithRun(scenario);
    await openRepositories(services).runs.deleteRuns([scenario.run.id]);

    await pressLatestResult(scenario);

    expect(await screen.findByText('Run not found')).toBeOnTheScreen();
  });

  it('retries a failed read', async () => {
    const scenario = buildOneTargetRun();
    const { storage } = await launchWithRun(scenario);
    const getMany = jest
      .spyOn(storage, 'getMany')
      .mockImplementation(rejectStorageCall);
    await pressLatestResult(scenario);
    await screen.findByText("Couldn't load this run");
    getMany.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('Output · Aster')).toBeOnTheScreen();
  });

  it('shows an unsaved run and saves it on request', async () => {
    const services = await openResults(buildOneTargetRun());
    await pressButton('Run again');
    await screen.findByRole('button', { name: 'Cancel' });
    const setMany = jest
      .spyOn(services.storage, 'setMany')
      .mockImplementation(rejectStorageCall);
    await screen.findByText("This run isn't saved");
    expect(screen.getByText('Output · Aster')).toBeOnTheScreen();
    setMany.mockRestore();

    await pressButton('Save again');

    await waitFor(() =>
      expect(screen.queryByText("This run isn't saved")).toBeNull(),
    );
    const overview = await openRepositories(services).runs.getOverview();
    expect(overview.runningRunId).toBeNull();
  });
});
