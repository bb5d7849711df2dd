import { useStore, type ExtractState } from 'zustand';
import type { AppStores } from '../stores/appStores';
import { useAppStores } from './useAppStores';

/** Subscribes to part of one store. `selector` must return a stable reference for an unchanged state. */
export function useAppState<Name extends keyof AppStores, Selection>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Selection,
): Selection {
  return useStore(useAppStores()[storeName], selector);
}
