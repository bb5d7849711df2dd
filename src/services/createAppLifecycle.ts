import type { AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../types/services/platform';

interface AppStateSource {
  readonly currentState: AppStateStatus;
  addEventListener(
    event: 'change',
    listener: (state: AppStateStatus) => void,
  ): { remove(): void };
}

/** An `inactive` iOS app, such as one under Control Center, keeps its CPU and GPU access. */
const isForegroundState = (state: AppStateStatus) => state !== 'background';

export function createAppLifecycle(appState: AppStateSource): AppLifecycle {
  return {
    isForeground: () => isForegroundState(appState.currentState),
    subscribe(listener) {
      let wasForeground = isForegroundState(appState.currentState);
      const subscription = appState.addEventListener('change', state => {
        const isForeground = isForegroundState(state);
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
