import type { Page } from '@playwright/test';
import { describeConclusion } from '../../../src/benchmark/analysis/describeConclusion';
import { DEFAULT_PLAN_SETTINGS } from '../../../src/types/plan';
import type { Scenario } from '../scenario';
import { seedPreview } from '../seedPreview';
import {
  ASTER_PROFILE,
  BIRCH_PROFILE,
  FAILED_PROFILE,
  OUT_OF_MEMORY_FIELDS,
  simulateLargestRun,
  simulateSupportRun,
  simulateSweepRun,
} from './sampleRuns';
import { pressButtonStartingWith, waitForText } from './screenActions';
import type { RunSimulation, SimulatedRun } from './simulateRun';

async function openResults(page: Page, simulated: SimulatedRun) {
  const { models, plan, run } = simulated;
  await seedPreview(page, {
    models,
    plans: [plan],
    runs: [simulated],
    isPremium: true,
  });
  await page
    .getByRole('button', { name: describeConclusion(run).title })
    .click();
  const hasOutput = run.summaries.some(summary => summary.okCount > 0);
  await waitForText(page, hasOutput ? 'Speed over time' : 'Conditions');
}

/** Opens a variant of the support run, then presses the buttons named in `buttonNames`. */
function createScenario(
  name: string,
  overrides: Partial<RunSimulation>,
  buttonNames: string[] = [],
): Scenario {
  return {
    name: `results-${name}`,
    async open(page) {
      await openResults(page, simulateSupportRun(overrides));
      for (const buttonName of buttonNames) {
        await pressButtonStartingWith(page, buttonName);
      }
    },
  };
}

const IRREGULAR_PROFILES: RunSimulation['profiles'] = [
  {
    ...ASTER_PROFILE,
    getOverrides: repeatIndex =>
      repeatIndex === 1
        ? { usedGpu: false, cpuReason: 'The GPU failed during the load.' }
        : { outputText: 'I am sorry. '.repeat(80) },
  },
  {
    ...BIRCH_PROFILE,
    getOverrides: repeatIndex =>
      repeatIndex === 2
        ? OUT_OF_MEMORY_FIELDS
        : { outputText: `Sorry for the ${repeatIndex ? 'wait' : 'delay'}.` },
  },
  { ...BIRCH_PROFILE, getOverrides: () => ({ outputText: '' }) },
];

const REQUIREMENTS = {
  ...DEFAULT_PLAN_SETTINGS.requirements,
  minTokensPerSec: 20,
  maxFirstTokenMs: 500,
  maxMemoryMB: 2000,
};

export const RESULTS_SCREEN_SCENARIOS: Scenario[] = [
  {
    ...createScenario('full', {
      thermalStates: ['nominal', 'nominal', 'fair'],
    }),
    isAudited: true,
  },
  createScenario('one-repeat', { plan: { repeats: 1 } }),
  createScenario('too-close', {
    profiles: [
      ASTER_PROFILE,
      { ...BIRCH_PROFILE, tokensPerSec: 40.6 },
      { ...BIRCH_PROFILE, tokensPerSec: 9.4, peakMemoryMB: 5200 },
    ],
  }),
  createScenario('slowdown', {
    plan: { repeats: 6 },
    thermalStates: ['nominal', 'fair', 'serious'],
  }),
  createScenario('requirements', { plan: { requirements: REQUIREMENTS } }),
  createScenario('irregular-rows', { profiles: IRREGULAR_PROFILES }, [
    'Output · Birch',
  ]),
  createScenario('all-failed', {
    profiles: [FAILED_PROFILE, FAILED_PROFILE, FAILED_PROFILE],
  }),
  createScenario('cancelled', {
    ending: { reason: 'cancelled' },
    measurementCount: 1,
  }),
  createScenario('too-hot', {
    ending: { reason: 'thermal' },
    measurementCount: 4,
    thermalStates: ['nominal', 'fair', 'serious', 'critical'],
  }),
  createScenario('killed', {
    ending: {
      reason: 'processExit',
      message:
        'The system closed the app for lack of memory while loading Cedar 8B. Try a smaller quantization or a shorter context.',
    },
    measurementCount: 3,
  }),
  createScenario('expanded', {}, [
    'Details of Aster',
    'Conditions',
    'Prompt and settings',
  ]),
  createScenario('side-by-side', {}, ['Side by side']),
  createScenario('menu', {}, ['More actions']),
  {
    name: 'results-sweep',
    open: page => openResults(page, simulateSweepRun()),
  },
  {
    name: 'results-largest',
    open: page => openResults(page, simulateLargestRun()),
  },
];
