import type { Page } from '@playwright/test';
import type { HubFile } from '../../../src/types/services/hub';
import type { Scenario } from '../scenario';
import { openSeeded, pressButtons } from './setupActions';
import { LONG_NAME } from './setupRecords';

const HUB_FILES: HubFile[] = [
  { path: 'birch-3b-q4_0.gguf', size: 1.9e9 },
  { path: 'birch-3b-q4_k_m.gguf', size: 2.0e9 },
  { path: 'birch-3b-q8_0.gguf', size: 4.8e9 },
  { path: `quantized/${LONG_NAME}.gguf`, size: 9.1e9 },
  { path: 'README.md', size: 4000 },
  { path: 'model.safetensors', size: 6.4e9 },
];

async function submitLink(page: Page, link: string) {
  await page.getByLabel('Repository URL').fill(link);
  await pressButtons(page, 'List files');
}

async function listSampleRepository(page: Page, repositoryName: string) {
  await openSeeded(page, {}, 'Add model');
  const { repositoryUrl } = await page.evaluate(
    () => window.preview.sampleUrls,
  );
  await submitLink(page, new URL(repositoryName, repositoryUrl).href);
  await page.getByText('Listing files…').waitFor({ state: 'hidden' });
}

/** A null listing never arrives. */
async function showListing(page: Page, hubFiles: HubFile[] | null) {
  await openSeeded(page, {}, 'Add model');
  await page.evaluate(files => {
    window.preview.services.hub.listFiles = async () =>
      files ?? new Promise<HubFile[]>(() => {});
  }, hubFiles);
  await submitLink(page, 'hub.example.com/acme/birch-3b');
}

async function openTab(page: Page, name: string) {
  await openSeeded(page, {}, 'Add model');
  await page.getByRole('tab', { name }).click();
}

export const ADD_MODEL_SCENARIOS: Scenario[] = [
  { name: 'add-model-empty', open: page => openTab(page, 'Hub URL') },
  { name: 'add-model-import', open: page => openTab(page, 'Import') },
  { name: 'add-model-loading', open: page => showListing(page, null) },
  {
    name: 'add-model-listing',
    isAudited: true,
    async open(page) {
      await showListing(page, HUB_FILES);
      await page.getByRole('radio', { name: /^Q4_K_M/ }).click();
      await pressButtons(page, '2 other files');
    },
  },
  {
    name: 'add-model-large-listing',
    open: page => listSampleRepository(page, 'large'),
  },
  {
    name: 'add-model-gated',
    open: page => listSampleRepository(page, 'gated'),
  },
  {
    name: 'add-model-no-gguf',
    open: page => listSampleRepository(page, 'no-gguf'),
  },
  {
    name: 'add-model-offline',
    async open(page) {
      await page.evaluate(() =>
        window.preview.setConditions({ isOffline: true }),
      );
      await listSampleRepository(page, 'generated');
    },
  },
  {
    name: 'add-model-refused-dialog',
    async open(page) {
      await page.evaluate(() =>
        window.preview.setConditions({ isOffline: true }),
      );
      await openTab(page, 'Direct URL');
      await page.getByLabel('File URL').fill('files.example.com/a.gguf');
      await pressButtons(page, 'Download');
      await page.getByRole('button', { name: 'OK' }).waitFor();
    },
  },
  {
    name: 'add-model-invalid-link',
    async open(page) {
      await openTab(page, 'Direct URL');
      await page.getByLabel('File URL').fill('ftp://files.example.com/a.gguf');
      await pressButtons(page, 'Download');
    },
  },
];
