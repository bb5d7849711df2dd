import type { Repositories } from '../types/repositories';
import type { AppServices } from '../types/services';
import type { EventTracker } from '../types/services/analytics';
import type { WakeLock } from '../utils/wakeLock';

/** The dependencies that every store factory receives. */
export interface StoreContext {
  services: AppServices;
  repositories: Repositories;
  tracker: EventTracker;
  wakeLock: WakeLock;
}
