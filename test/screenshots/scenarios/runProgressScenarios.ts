import type { Page } from '@playwright/test';
import type { Scenario } from '../scenario';
import { seedPreview } from '../seedPreview';
import {
  REPLY_TEXT,
  simulateLargestRun,
  simulateSupportRun,
  simulateSweepRun,
} from './sampleRuns';
import { pressButtonStartingWith, waitForText } from './screenActions';
import type { SimulatedRun } from './simulateRun';

interface EngineScript {
  /** The measurement, counted from 1, that never ends. */
  blockedNumber?: number;
  blockedStage?: 'loading' | 'generating';
  /** The first generation takes the device from nominal to fair. */
  isHeating?: boolean;
  /** The first generation makes every later write fail. */
  isStorageFull?: boolean;
}

/** Replaces the engine with one that writes `REPLY_TEXT` on timers. */
function scriptEngine(page: Page, engineScript: EngineScript) {
  return page.evaluate(
    ({ script, text }) => {
      const { engine, storage } = window.preview.services;
      const words = text.split(/(?= )/);
      let loadCount = 0;
      engine.load = async (_path, contextLength, gpuLayers, options) => {
        loadCount += 1;
        const isBlocked =
          loadCount === script.blockedNumber &&
          script.blockedStage === 'loading';
        await new Promise(resolve => isBlocked || setTimeout(resolve, 420));
        return {
          usedGpu: gpuLayers > 0,
          cpuReason: gpuLayers > 0 ? null : 'The GPU is off for this model.',
          effectiveSettings: {
            threadCount: 4,
            kvCacheType: 'f16',
            flashAttention: 'auto',
            ...options,
            contextLength,
            gpuLayers,
          },
          gpuBufferMB: null,
          systemInfo: 'CPU : NEON = 1',
        };
      };
      engine.countPromptTokens = async () => 38;
      engine.generate = async (_prompt, _options, onToken) => {
        const isBlocked = loadCount === script.blockedNumber;
        for (const word of words) {
          await new Promise(resolve =>
            setTimeout(resolve, isBlocked ? 53 : 24),
          );
          onToken(word);
        }
        if (isBlocked) {
          await new Promise(resolve => (engine.cancel = () => resolve(null)));
        }
        if (script.isHeating) {
          await window.preview.setConditions({ thermalState: 'fair' });
        }
        if (script.isStorageFull) {
          storage.setMany = () => Promise.reject(new Error('Disk full.'));
        }
        return {
          text,
          promptTokens: 38,
          outputTokens: words.length,
          stopReason: 'endOfText',
          enginePromptMs: null,
          enginePromptTokensPerSec: null,
          engineDecodeTokensPerSec: null,
        };
      };
      engine.sample = async () => ({
        residentBytes: 2580 * 2 ** 20,
        footprintBytes: null,
        metalBytes: null,
        thermalState: window.preview.conditions.getState().thermalState,
      });
    },
    { script: engineScript, text: REPLY_TEXT },
  );
}

async function startRun(
  page: Page,
  script: EngineScript,
  { models, plan }: SimulatedRun = simulateSupportRun(),
) {
  await seedPreview(page, { models, plans: [plan], isPremium: true });
  await scriptEngine(page, script);
  await pressButtonStartingWith(page, `Run ${plan.name}`);
}

async function openGenerating(page: Page, simulated?: SimulatedRun) {
  await startRun(page, { blockedNumber: 2 }, simulated);
  await waitForText(page, /^Measurement 2 of/);
  await waitForText(page, /working days/);
}

async function openLoading(page: Page) {
  await startRun(page, { blockedNumber: 1, blockedStage: 'loading' });
  await waitForText(page, /^Loading$/);
}

/** Starts the run during an import that never ends. */
async function openWaiting(page: Page) {
  const { models, plan } = simulateSupportRun();
  await seedPreview(page, { models, plans: [plan], isPremium: true });
  await page.evaluate(() => {
    const { filePicker } = window.preview.services;
    filePicker.pickFiles = async () => [
      { uri: 'elm.gguf', name: 'elm.gguf', sizeBytes: 1000 },
    ];
    filePicker.copyToCache = () => new Promise(() => {});
  });
  await pressButtonStartingWith(page, 'Add model');
  await page.getByRole('tab', { name: 'Import' }).click();
  await pressButtonStartingWith(page, 'Choose files');
  await page.getByRole('heading', { name: 'Models' }).waitFor();
  await pressButtonStartingWith(page, 'Back');
  await pressButtonStartingWith(page, `Run ${plan.name}`);
  await waitForText(page, /^Waiting$/);
}

async function openCancelling(page: Page) {
  await openLoading(page);
  await waitForText(page, /^1$/);
  await pressButtonStartingWith(page, 'Cancel');
  await waitForText(page, 'Cancelling');
}

async function openUnsavedResults(page: Page) {
  const simulated = simulateSupportRun({ plan: { repeats: 1 } });
  await startRun(page, { isStorageFull: true }, simulated);
  await waitForText(page, "This run isn't saved");
}

function setBackground(page: Page, isBackground: boolean) {
  return page.evaluate(changes => window.preview.setConditions(changes), {
    isBackground,
  });
}

export const RUN_PROGRESS_SCENARIOS: Scenario[] = [
  { name: 'run-waiting', open: openWaiting },
  { name: 'run-loading', open: openLoading },
  {
    name: 'run-generating',
    open: page => openGenerating(page),
    isAudited: true,
  },
  {
    name: 'run-largest',
    open: page => openGenerating(page, simulateLargestRun()),
  },
  { name: 'run-sweep', open: page => openGenerating(page, simulateSweepRun()) },
  {
    name: 'run-starting',
    async open(page) {
      await startRun(page, {});
      await page.evaluate(() => {
        window.preview.services.device.getStatus = () => new Promise(() => {});
      });
    },
  },
  {
    name: 'run-cooling-down',
    async open(page) {
      await startRun(page, { isHeating: true });
      await waitForText(page, 'Cooling down');
    },
  },
  {
    name: 'run-paused',
    async open(page) {
      await openGenerating(page);
      await setBackground(page, true);
      await waitForText(page, /^Paused$/);
    },
  },
  {
    name: 'run-cancel-dialog',
    async open(page) {
      await openGenerating(page);
      await pressButtonStartingWith(page, 'Back');
    },
  },
  { name: 'run-cancelling', open: openCancelling },
  {
    name: 'home-run-active',
    async open(page) {
      await openCancelling(page);
      await pressButtonStartingWith(page, 'Leave this screen');
      await waitForText(page, 'is still active');
    },
  },
  { name: 'results-unsaved', open: openUnsavedResults },
  {
    name: 'home-run-unsaved',
    async open(page) {
      await openUnsavedResults(page);
      await pressButtonStartingWith(page, 'Back');
      await waitForText(page, 'is not saved');
    },
  },
];
