import { fireEvent, screen } from '@testing-library/react-native';
import type { RunDetail } from '../../../src/stores/history/historyState';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FIRST_PLAN, MODEL } from '../../storage/storageHarness';
import { pressButton, renderApp } from '../../support/renderApp';
import { seedRecords } from '../../support/seedRecords';

/** Launches as a premium user whose only remaining plan is `FIRST_PLAN`. */
export async function launchWithRuns(runs: RunDetail[]) {
  const services = createFakeServices();
  await seedRecords(services, {
    models: [MODEL],
    plans: [FIRST_PLAN],
    runs,
    isPremium: true,
  });
  await renderApp(services);
  return services;
}

export async function openHistory(runs: RunDetail[]) {
  const services = await launchWithRuns(runs);
  await pressButton('History');
  return services;
}

/** Selects the newest `count` runs. */
export async function selectRuns(count: number): Promise<void> {
  const checkboxes = await screen.findAllByRole('checkbox');
  checkboxes.slice(0, count).forEach(checkbox => fireEvent.press(checkbox));
  await screen.findByRole('heading', { name: `${count} selected` });
}
