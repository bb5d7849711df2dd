import type { Page } from '@playwright/test';
import type { Scenario } from '../scenario';
import { seedPreview } from '../seedPreview';
import {
  ASTER,
  ASTER_PROFILE,
  BIRCH,
  BIRCH_PROFILE,
  FAILED_PROFILE,
  getTimeHoursAgo,
  simulateLargestRun,
  simulateSupportRun,
  simulateSweepRun,
} from './sampleRuns';
import {
  breakStorageReads,
  pressButtonStartingWith,
  waitForText,
} from './screenActions';
import type { RunSimulation, SimulatedRun } from './simulateRun';

function simulatePastRun(hoursAgo: number, overrides: Partial<RunSimulation>) {
  const run = { startedAt: getTimeHoursAgo(hoursAgo) };
  return simulateSupportRun({ ...overrides, run });
}

/** Oldest first. The last four differ in backend, targets and failures. */
function simulateHistory(): SimulatedRun[] {
  const sweep = simulateSweepRun();
  sweep.run.startedAt = getTimeHoursAgo(140);
  const cpuAsterProfile = {
    ...ASTER_PROFILE,
    tokensPerSec: 33.5,
    loadMs: 610,
    firstTokenMs: 301,
  };
  return [
    sweep,
    simulateLargestRun(120),
    simulatePastRun(75, { ending: { reason: 'thermal' }, measurementCount: 4 }),
    simulatePastRun(74, {
      ending: { reason: 'cancelled' },
      measurementCount: 1,
    }),
    simulatePastRun(50, {
      profiles: [ASTER_PROFILE, FAILED_PROFILE, FAILED_PROFILE],
    }),
    simulatePastRun(49, {
      profiles: [FAILED_PROFILE, FAILED_PROFILE, FAILED_PROFILE],
    }),
    simulatePastRun(24, {
      models: [{ ...ASTER, gpuLayers: 0 }, BIRCH],
      profiles: [cpuAsterProfile, BIRCH_PROFILE],
    }),
    simulatePastRun(0, {
      models: [ASTER, BIRCH],
      profiles: [ASTER_PROFILE, BIRCH_PROFILE],
    }),
  ];
}

async function seedHistory(page: Page, runs = simulateHistory()) {
  const plans = runs.slice(-1).map(({ plan }) => plan);
  await seedPreview(page, { models: [ASTER], plans, runs, isPremium: true });
  await waitForText(page, /^Premium$/);
}

async function openHistory(page: Page, runs?: SimulatedRun[]) {
  await seedHistory(page, runs);
  await pressButtonStartingWith(page, 'History');
  await waitForText(page, /^(Today|No runs yet)$/);
}

async function selectRuns(page: Page, count: number, runs?: SimulatedRun[]) {
  await openHistory(page, runs);
  for (let index = 0; index < count; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

async function openCompare(page: Page, count: number, runs?: SimulatedRun[]) {
  await selectRuns(page, count, runs);
  await pressButtonStartingWith(page, 'Compare');
  await waitForText(page, /is better/);
}

const READ_STATES = [
  { state: 'loading', outcome: 'pending', text: /^Loading/ },
  { state: 'error', outcome: 'rejected', text: /^Couldn't load/ },
  { state: 'missing', outcome: 'empty', text: /^(Run not|Nothing to)/ },
] as const;

const READ_SCENARIOS = READ_STATES.flatMap<Scenario>(
  ({ state, outcome, text }) => [
    {
      name: `results-${state}`,
      async open(page) {
        await openHistory(page);
        await page.setViewportSize({ width: 390, height: 844 });
        await breakStorageReads(page, outcome);
        await page.getByText(/Every target failed/).click();
        await waitForText(page, text);
      },
    },
    {
      name: `compare-${state}`,
      async open(page) {
        await selectRuns(page, 2);
        await breakStorageReads(page, outcome);
        await pressButtonStartingWith(page, 'Compare');
        await waitForText(page, text);
      },
    },
  ],
);

export const HISTORY_SCENARIOS: Scenario[] = [
  { name: 'history-full', open: page => openHistory(page), isAudited: true },
  { name: 'history-empty', open: page => openHistory(page, []) },
  { name: 'history-one-selected', open: page => selectRuns(page, 1) },
  { name: 'history-selection', open: page => selectRuns(page, 2) },
  {
    name: 'history-filter',
    async open(page) {
      await openHistory(page);
      await pressButtonStartingWith(page, 'Filter by plan');
    },
  },
  {
    name: 'history-delete-dialog',
    async open(page) {
      await selectRuns(page, 2);
      await pressButtonStartingWith(page, 'Delete$');
    },
  },
  {
    name: 'history-locked',
    async open(page) {
      await openHistory(page);
      await page.evaluate(() => window.preview.billing.refundPurchase());
      await waitForText(page, 'History is part of Premium');
    },
  },
  ...READ_STATES.slice(0, 2).map<Scenario>(({ state, outcome, text }) => ({
    name: `history-${state}`,
    async open(page) {
      await seedHistory(page);
      await breakStorageReads(page, outcome);
      await pressButtonStartingWith(page, 'History');
      await waitForText(page, text);
    },
  })),
  {
    name: 'compare-two-runs',
    open: page => openCompare(page, 2),
    isAudited: true,
  },
  {
    name: 'compare-four-runs',
    async open(page) {
      await openCompare(page, 4);
      await pressButtonStartingWith(page, 'What differs');
    },
  },
  {
    name: 'compare-largest',
    open: page =>
      openCompare(
        page,
        4,
        [3, 2, 1, 0].map(age => simulateLargestRun(age, 1 - age * 0.08)),
      ),
  },
  ...READ_SCENARIOS,
];
