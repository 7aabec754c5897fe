import { useCallback, useState } from 'react';

import { useVisibleEffect } from '@/hooks/use-visible-effect';
import { useConnectivityStore } from '@/stores/connectivity.store';

type Fetcher<Value> = (abortSignal: AbortSignal) => Promise<Value>;

export interface RemoteValue<Value> {
  status: 'loading' | 'ready' | 'offline' | 'failed';
  /** Set only for the current fetcher, so a response for another pin is never shown. */
  value: Value | null;
  reload: () => void;
}

/** A dragged pin sends one request, after it stops. */
const DEBOUNCE_MS = 200;

/**
 * Fetches only while the screen is visible: when it appears, when `fetchValue` changes, on reconnection and on
 * reload. Memoize `fetchValue`.
 */
export const useRemoteValue = <Value>(fetchValue: Fetcher<Value>): RemoteValue<Value> => {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [attemptCount, setAttemptCount] = useState(1);
  const [success, setSuccess] = useState<{ fetchValue: Fetcher<Value>; value: Value } | null>(null);
  const [failure, setFailure] = useState<{ fetchValue: Fetcher<Value>; attemptCount: number } | null>(null);

  useVisibleEffect(
    useCallback(() => {
      if (!isOnline) return undefined;
      const controller = new AbortController();
      const timer = setTimeout(() => {
        fetchValue(controller.signal).then(
          (value) => !controller.signal.aborted && setSuccess({ fetchValue, value }),
          () => !controller.signal.aborted && setFailure({ fetchValue, attemptCount }),
        );
      }, DEBOUNCE_MS);
      return () => {
        clearTimeout(timer);
        controller.abort();
      };
    }, [fetchValue, attemptCount, isOnline]),
  );

  const reload = (): void => setAttemptCount((count) => count + 1);
  if (success?.fetchValue === fetchValue) return { status: 'ready', value: success.value, reload };
  if (!isOnline) return { status: 'offline', value: null, reload };
  const hasFailed = failure?.fetchValue === fetchValue && failure.attemptCount === attemptCount;
  return { status: hasFailed ? 'failed' : 'loading', value: null, reload };
};
