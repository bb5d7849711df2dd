import type { Page } from '@playwright/test';
import { PRODUCT_IDS } from '../../src/constants/buildConfig';
import type { RunDetail } from '../../src/stores/history/historyState';
import type { Device } from '../../src/types/device';
import type { ModelTarget } from '../../src/types/model';
import type { BenchmarkPlan } from '../../src/types/plan';
import type {} from '../../dev/preview/previewControls';
import { TEST_DEVICE } from '../fakes/fakeDevice';

export interface PreviewSeed {
  models?: ModelTarget[];
  plans?: BenchmarkPlan[];
  /** Oldest first. */
  runs?: RunDetail[];
  isPremium?: boolean;
  device?: Device;
}

/** Relaunches the app on a phone with a GPU that holds the given records. A Ready model's file cannot be loaded. */
export function seedPreview(page: Page, seed: PreviewSeed = {}): Promise<void> {
  const { models = [], plans = [], runs = [], device = TEST_DEVICE } = seed;
  const productId = seed.isPremium ? PRODUCT_IDS.lifetime : null;
  return page.evaluate(
    async records => {
      const { preview } = window;
      preview.conditions.setState({ totalRamMB: records.device.totalRamMB });
      if (records.productId) {
        await preview.billing.purchase(records.productId);
      }
      await preview.seedData(async ({ repositories, services: { files } }) => {
        const modelsDirectory = `${files.documentDirectory}/models`;
        await files.createDirectory(modelsDirectory);
        for (const { state, localPath } of records.models) {
          if (state === 'ready') {
            await files.appendText(`${modelsDirectory}/${localPath}`, 'GGUF');
          }
        }
        await repositories.models.saveItems(records.models);
        await repositories.plans.saveItems(records.plans);
        for (const { run, results } of records.runs) {
          await repositories.runs.saveRun(run, results);
        }
      });
      // React has not yet rendered the new launch, so it reads these overrides.
      preview.services.device.getDevice = async () => records.device;
      const { engine } = preview.services;
      const engineInfo = engine.getInfo();
      engine.getInfo = async () => ({
        ...(await engineInfo),
        gpuUnavailableReason: null,
      });
    },
    { models, plans, runs, device, productId },
  );
}
