import { useEffect, useState } from 'react';

import { startApp } from '@/actions/start-app';
import type { Services } from '@/services/services';

export type Startup =
  { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown; retry: () => void };

export const useStartup = (services: Services): Startup => {
  const [attemptCount, setAttemptCount] = useState(1);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    const started = startApp(services).then(
      (stopApp) => {
        setStartup({ status: 'ready' });
        return stopApp;
      },
      (error: unknown) =>
        setStartup({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) }),
    );
    return () => void started.then((stopApp) => stopApp?.());
  }, [services, attemptCount]);

  return startup;
};
