import type { StoreApi } from 'zustand/vanilla';
import type { AppStores } from '../appStores';
import type { StoreContext } from '../storeContext';
import type { RunState } from './runState';

export type PeerStores = Pick<
  AppStores,
  'device' | 'models' | 'premium' | 'history'
>;

export interface RunDependencies extends StoreContext {
  stores: PeerStores;
  store: StoreApi<RunState>;
}
