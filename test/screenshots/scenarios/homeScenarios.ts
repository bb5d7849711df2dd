import type { Page } from '@playwright/test';
import { FORMAT_VERSION_KEY, PLAN_KEYS } from '../../../src/storage/keys';
import { TEST_DEVICE } from '../../fakes/fakeDevice';
import type { Scenario } from '../scenario';
import { openSeeded, pressButtons } from './setupActions';
import {
  CROWDED_SEED,
  LONG_NAME,
  LONG_PLAN,
  MODELS,
  SUPPORT_RUN,
  TYPICAL_SEED,
  UNUSABLE_MODELS,
} from './setupRecords';

function relaunchWithStoredValue(page: Page, key: string, value: string) {
  return page.evaluate(
    async entries => {
      await window.preview.services.storage.setMany(entries);
      await window.preview.killApp();
    },
    { [key]: value },
  );
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'home-empty', open: page => openSeeded(page, {}) },
  {
    name: 'home-no-plans',
    open: page => openSeeded(page, { models: [...MODELS, ...UNUSABLE_MODELS] }),
  },
  {
    name: 'home-no-models',
    open: page => openSeeded(page, { ...TYPICAL_SEED, models: [] }),
  },
  {
    name: 'home-full',
    isAudited: true,
    open: page => openSeeded(page, TYPICAL_SEED),
  },
  {
    name: 'home-long-names',
    open: page =>
      openSeeded(page, {
        ...CROWDED_SEED,
        device: { ...TEST_DEVICE, name: LONG_NAME },
      }),
  },
  {
    name: 'home-notices',
    async open(page) {
      await openSeeded(page, { ...TYPICAL_SEED, plans: [LONG_PLAN] });
      await page.evaluate(
        run =>
          window.preview.seedData(({ repositories }) =>
            repositories.runs.saveRun(run),
          ),
        { ...SUPPORT_RUN.run, status: 'running' as const },
      );
      await page.getByText('was interrupted').waitFor();
    },
  },
  {
    name: 'home-corrupt-record',
    async open(page) {
      await openSeeded(page, CROWDED_SEED);
      await relaunchWithStoredValue(
        page,
        PLAN_KEYS.itemPrefix + LONG_PLAN.id,
        '{',
      );
      await page.getByText('could not be read').waitFor();
    },
  },
  {
    name: 'home-hot-device-dialog',
    isAudited: true,
    async open(page) {
      await page.evaluate(() =>
        window.preview.setConditions({
          thermalState: 'serious',
          isLowPowerMode: true,
        }),
      );
      await openSeeded(page, TYPICAL_SEED, 'Run Support reply');
      await page.getByText('This device is hot').waitFor();
    },
  },
  {
    name: 'fatal-error',
    isAudited: true,
    async open(page) {
      await page.evaluate(async () => {
        await window.preview.killApp();
        window.preview.services.device.getDevice = () =>
          Promise.reject(new Error('The device could not be read.'));
      });
      await pressButtons(page, 'Error report');
    },
  },
  {
    name: 'fatal-newer-format',
    async open(page) {
      await relaunchWithStoredValue(page, FORMAT_VERSION_KEY, '99');
      await page.getByText('Update to continue').waitFor();
    },
  },
];
