import { screen } from '@testing-library/react-native';
import { describeConclusion } from '../../../src/benchmark/analysis/describeConclusion';
import type { buildScenario } from '../../benchmark/analysis/runScenario';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressButton, renderApp } from '../../support/renderApp';
import { seedRecords } from '../../support/seedRecords';

type Scenario = ReturnType<typeof buildScenario>;

/** Stores `scenario` and shows Home. `overrides` replaces the stored records. */
export async function launchWithRun(
  scenario: Scenario,
  overrides: Parameters<typeof seedRecords>[1] = {},
) {
  const services = createFakeServices();
  await seedRecords(services, {
    models: scenario.models,
    plans: [scenario.plan],
    runs: [scenario],
    ...overrides,
  });
  await renderApp(services);
  return services;
}

export function pressLatestResult({ run }: Scenario): Promise<void> {
  return pressButton(new RegExp(`^${describeConclusion(run).title}`));
}

/** Opens `scenario` from Home and waits until its results have been read. */
export async function openResults(
  ...[scenario, overrides]: Parameters<typeof launchWithRun>
) {
  const services = await launchWithRun(scenario, overrides);
  await pressLatestResult(scenario);
  await screen.findByRole('heading', { name: 'Timing' });
  if (scenario.results.some(result => result.status === 'ok')) {
    await screen.findAllByRole('button', { name: /^Output · / });
  }
  return services;
}
