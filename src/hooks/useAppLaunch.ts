import { useEffect, useState } from 'react';
import type { AppStores } from '../stores/appStores';
import { launchApp } from '../stores/launchApp';
import type { AppServices } from '../types/services';

export type AppLaunch =
  | { status: 'launching' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; error: unknown; retry(): void };

export function useAppLaunch(services: AppServices): AppLaunch {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [launch, setLaunch] = useState<AppLaunch>({ status: 'launching' });

  useEffect(() => {
    function retry() {
      setLaunch({ status: 'launching' });
      setAttemptIndex(attemptIndex + 1);
    }
    const launchedApp = launchApp(services).then(
      app => {
        setLaunch({ status: 'ready', stores: app.stores });
        return app;
      },
      error => setLaunch({ status: 'failed', error, retry }),
    );
    return () => {
      launchedApp.then(app => app?.shutdown());
    };
  }, [services, attemptIndex]);

  return launch;
}
