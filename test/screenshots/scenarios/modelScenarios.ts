import type { Page } from '@playwright/test';
import type { Scenario } from '../scenario';
import { openSeeded, pressButtons } from './setupActions';
import {
  CROWDED_SEED,
  LONG_NAME,
  MODELS,
  TYPICAL_SEED,
  UNUSABLE_MODELS,
} from './setupRecords';

const UNUSABLE_SEED = { models: [...MODELS, ...UNUSABLE_MODELS] };

async function addDirectLink(page: Page, fileName: string) {
  const { repositoryUrl } = await page.evaluate(
    () => window.preview.sampleUrls,
  );
  await pressButtons(page, 'Add model');
  await page.getByRole('tab', { name: 'Direct URL' }).click();
  await page
    .getByLabel('File URL')
    .fill(new URL(`/files/${fileName}`, repositoryUrl).href);
  await pressButtons(page, 'Download$');
  await page.getByRole('heading', { name: 'Models' }).waitFor();
}

/** Shows a download that stays at 42% until it is aborted. */
async function startDownload(page: Page) {
  await openSeeded(page, { models: MODELS }, 'Manage models');
  await page.evaluate(() => {
    const { clock, files } = window.preview.services;
    files.downloadToFile = ({ onResponse, onProgress, signal }) => {
      onResponse({ status: 200, headers: { 'content-length': '1300000000' } });
      const timeMs = clock.getMonotonicTimeMs();
      clock.getMonotonicTimeMs = () => timeMs + 30_000;
      onProgress(546e6);
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    };
  });
  await addDirectLink(page, 'dahlia-2b-q4_0.gguf');
}

/** Shows a download, a queued one, and a copy that never ends. */
async function startTransfers(page: Page) {
  await startDownload(page);
  await page.evaluate(() => {
    const { filePicker } = window.preview.services;
    filePicker.pickFiles = async () => [
      { uri: 'file', name: 'juniper-1b-q8_0.gguf', sizeBytes: 1.3e9 },
    ];
    filePicker.copyToCache = () => new Promise(() => {});
  });
  await addDirectLink(page, 'iris-3b-q5_k_m.gguf');
  await pressButtons(page, 'Add model');
  await page.getByRole('tab', { name: 'Import' }).click();
  await pressButtons(page, 'Choose files');
}

async function editContextLength(page: Page, text: string) {
  await openSeeded(page, TYPICAL_SEED, 'Aster 1B\\W*Ready');
  await page.getByLabel('Context length').fill(text);
}

export const MODEL_SCENARIOS: Scenario[] = [
  {
    name: 'models-empty',
    async open(page) {
      await openSeeded(
        page,
        { models: UNUSABLE_MODELS.slice(0, 1) },
        'Manage models',
        'Remove',
        'Delete$',
      );
      await page.getByText('No models yet').waitFor();
    },
  },
  {
    name: 'models-full',
    isAudited: true,
    open: page => openSeeded(page, UNUSABLE_SEED, 'Manage models'),
  },
  {
    name: 'models-long-names',
    open: page => openSeeded(page, CROWDED_SEED, 'Manage models'),
  },
  { name: 'models-transfers', open: startTransfers },
  {
    name: 'models-offline',
    async open(page) {
      await startDownload(page);
      await page.getByText('Downloading 42%').last().waitFor();
      await page.evaluate(() =>
        window.preview.setConditions({ isOffline: true }),
      );
      await page.getByText('You are offline').last().waitFor();
    },
  },
  {
    name: 'models-checking',
    async open(page) {
      await page.evaluate(() => {
        window.preview.services.files.hashFile = () => new Promise(() => {});
      });
      await addDirectLink(page, 'sample-tiny-Q8_0.gguf');
      await page.getByText('Checking').last().waitFor();
    },
  },
  {
    name: 'models-cancel-dialog',
    open: page =>
      openSeeded(page, UNUSABLE_SEED, 'Manage models', 'Cancel Hazel'),
  },
  {
    name: 'model-detail-full',
    isAudited: true,
    open: page => openSeeded(page, TYPICAL_SEED, 'Aster 1B\\W*Ready'),
  },
  {
    name: 'model-detail-too-large',
    open: page => openSeeded(page, CROWDED_SEED, LONG_NAME),
  },
  {
    name: 'model-detail-failed',
    open: page => openSeeded(page, UNUSABLE_SEED, 'Ginkgo'),
  },
  {
    name: 'model-detail-unsupported',
    open: page => openSeeded(page, UNUSABLE_SEED, 'notes'),
  },
  { name: 'model-detail-invalid', open: page => editContextLength(page, '12') },
  {
    name: 'model-detail-discard-dialog',
    async open(page) {
      await editContextLength(page, '4096');
      await pressButtons(page, 'Back');
    },
  },
  {
    name: 'model-detail-delete-dialog',
    open: page => openSeeded(page, CROWDED_SEED, LONG_NAME, 'Delete model'),
  },
];
