import { useEffect, useState } from 'react';
import type { AppStores } from '../stores/appStores';
import { launchApp, type LaunchedApp } from '../stores/launchApp';
import type { AppServices } from '../types/services';

export type AppLaunch =
  | { status: 'launching' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; error: unknown; retry(): void };

/**
 * Android remounts the root component when it recreates the activity, while
 * runs and downloads continue. A second launch would treat them as interrupted.
 */
const launchesByServices = new WeakMap<AppServices, Promise<LaunchedApp>>();

export function useAppLaunch(services: AppServices): AppLaunch {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [launch, setLaunch] = useState<AppLaunch>({ status: 'launching' });

  useEffect(() => {
    function retry() {
      launchesByServices.delete(services);
      setLaunch({ status: 'launching' });
      setAttemptIndex(attemptIndex + 1);
    }
    const pendingLaunch =
      launchesByServices.get(services) ?? launchApp(services);
    launchesByServices.set(services, pendingLaunch);
    pendingLaunch.then(
      ({ stores }) => setLaunch({ status: 'ready', stores }),
      error => setLaunch({ status: 'failed', error, retry }),
    );
  }, [services, attemptIndex]);

  return launch;
}
