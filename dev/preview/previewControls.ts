import type { AppStores } from '../../src/stores/appStores';
import type { Repositories } from '../../src/types/repositories';
import type { AppServices } from '../../src/types/services';
import type { ExitReason } from '../../src/types/services/deviceMonitor';
import type { FakeAnalytics } from '../analytics.fake';
import type { FakeBilling } from '../billing.fake';
import type { SampleUrls } from '../hostProtocol';
import type { GenerationRecord } from '../inference/createLlamaClient';
import type { ModelSize } from '../models/modelOptions';
import type { Conditions, ConditionsStore } from './conditions';

interface SeedContext {
  services: AppServices;
  repositories: Repositories;
  stores: AppStores;
}

/** What the side panel, Playwright and the browser console control the preview with. */
export interface PreviewControls {
  readonly analytics: FakeAnalytics;
  readonly billing: FakeBilling;
  readonly conditions: ConditionsStore;
  readonly sampleUrls: SampleUrls;
  /** Of the current launch. */
  readonly services: AppServices;
  /** Over the current launch's storage. Write through `seedData`, since the app does not see other writes. */
  readonly repositories: Repositories;
  /** The engine's own timings for each generation of the current launch. */
  readonly generations: GenerationRecord[];
  /** Changing `totalRamMB` relaunches the app, which reads it only at launch. */
  setConditions(changes: Partial<Conditions>): Promise<void>;
  /** Ends the app without warning, then launches it again. */
  killApp(exitReason?: ExitReason): Promise<void>;
  /** Deletes the app's storage, files and store receipt. The secure flag and the store account remain. */
  reinstallApp(): Promise<void>;
  /** Runs `seed` on a launch without screens, then relaunches the app. */
  seedData(seed: (context: SeedContext) => Promise<unknown>): Promise<void>;
  /** Adds the sample models, all sizes by default, and a plan that compares them. */
  addSamples(sizes?: ModelSize[]): Promise<void>;
}

declare global {
  interface Window {
    /** Defined once the page has connected to the host. */
    preview: PreviewControls;
  }
}
