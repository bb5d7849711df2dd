import type { DownloadTiming } from '../../models/download/downloadTask';
import type { StoreContext } from '../storeContext';
import type { JobScheduler } from './jobScheduler';
import type { ModelRecords } from './modelRecords';

/** The dependencies of the parts of the models store. */
export interface TransferContext extends StoreContext {
  records: ModelRecords;
  scheduler: JobScheduler;
  timing: DownloadTiming;
  refreshFreeStorage(): Promise<void>;
}
