import type { Page } from '@playwright/test';

export interface Scenario {
  /** Kebab case, starting with the screen. It names the image files. */
  name: string;
  /** Also checked by test/e2e/accessibility.spec.ts. */
  isAudited?: boolean;
  /** Takes a fresh install to one state, which must persist through a resize. */
  open(page: Page): Promise<void>;
}
