import { useEffect, useState } from 'react';

import { type ArAccess, resolveArAccess } from '@/actions/ar-access';
import { useServices } from '@/hooks/use-services';
import type { ArService } from '@/services/ar.service';

interface ArAccessControl {
  access: ArAccess;
  retry: () => void;
  reportCameraError: () => void;
}

/** Asks for what AR needs, and checks again each time the user returns to the app. */
export const useArAccess = (ar: ArService): ArAccessControl => {
  const { compass, device, position } = useServices();
  const [access, setAccess] = useState<ArAccess>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    let isResolving = false;
    // An open view stays open while its position is refreshed, and when no new fix arrives.
    const applyAccess = (next: ArAccess): void => {
      const isPending = next.status === 'locating' || (next.status === 'failed' && next.failure === 'noFix');
      if (isCurrent) setAccess((current) => (isPending && current.status === 'ready' ? current : next));
    };
    const resolveAccess = async (mayPrompt: boolean): Promise<void> => {
      isResolving = true;
      const onLocating = (): void => applyAccess({ status: 'locating' });
      applyAccess(
        await resolveArAccess({ ar, compass, position }, { mayPrompt, onLocating }).catch((): ArAccess => ({
          status: 'failed',
          failure: 'cameraFailed',
        })),
      );
      isResolving = false;
    };

    void resolveAccess(true);
    const unsubscribe = device.subscribeToForeground((isForeground) => {
      if (isForeground && !isResolving) void resolveAccess(false);
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [ar, compass, device, position, attemptCount]);

  return {
    access,
    retry: () => {
      setAccess({ status: 'starting' });
      setAttemptCount(attemptCount + 1);
    },
    reportCameraError: () => setAccess({ status: 'failed', failure: 'cameraFailed' }),
  };
};
