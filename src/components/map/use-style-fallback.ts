import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useLatestCallback } from '@/hooks/use-latest-callback';
import type { MapStyle } from '@/services/map.service';
import type { CameraStore } from '@/stores/camera.store';
import { useConnectivityStore } from '@/stores/connectivity.store';

import type { MapCanvasProps } from './map-props';

/** Overlays wait for a loaded style, so a stalled request must not hold them back for long. */
const STYLE_TIMEOUT_MS = 8000;
/** The native SDK reports a missing tile or sprite as a load error too, even before the style has loaded. */
const ERROR_GRACE_MS = 1000;
const SPINNER_DELAY_MS = 700;

interface StyleFallback extends Pick<MapCanvasProps, 'onStyleLoad' | 'onLoadError' | 'onLoadingChange'> {
  hasFailed: boolean;
}

/** Detects a style that does not load, and publishes the tile state. A reconnection or a retry tries again. */
export const useStyleFallback = (
  requestedStyle: MapStyle | null,
  cameraStore: CameraStore,
): StyleFallback => {
  const attemptCount = useStore(cameraStore, (state) => state.styleAttemptCount);
  const [failure, setFailure] = useState<{ style: MapStyle | null; attemptCount: number } | null>(null);
  const hasFailed = failure?.style === requestedStyle && failure.attemptCount === attemptCount;
  const isRequested = requestedStyle !== null && !hasFailed;
  const isPendingRef = useRef(false);
  const errorTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const spinnerTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const reportFailure = useLatestCallback(() => {
    // Errors after the style has loaded concern single tiles, and the last tiles stay.
    if (isPendingRef.current) setFailure({ style: requestedStyle, attemptCount });
  });

  const handleLoadingChange = useLatestCallback((isLoading: boolean) => {
    clearTimeout(spinnerTimerRef.current);
    if (isLoading && isRequested) {
      spinnerTimerRef.current = setTimeout(
        () => cameraStore.setState({ isLoadingTiles: true }),
        SPINNER_DELAY_MS,
      );
    } else if (cameraStore.getState().isLoadingTiles) {
      cameraStore.setState({ isLoadingTiles: false });
    }
  });

  useEffect(() => {
    isPendingRef.current = isRequested;
    handleLoadingChange(isRequested);
    const timer = setTimeout(reportFailure, STYLE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      clearTimeout(errorTimerRef.current);
      handleLoadingChange(false);
    };
  }, [requestedStyle, isRequested, reportFailure, handleLoadingChange]);

  useEffect(() => cameraStore.setState({ hasStyleFailed: hasFailed }), [cameraStore, hasFailed]);
  useEffect(
    () =>
      useConnectivityStore.subscribe(
        ({ isOnline }, previous) => isOnline && !previous.isOnline && cameraStore.getState().retryStyle(),
      ),
    [cameraStore],
  );

  return {
    hasFailed,
    onStyleLoad: () => {
      isPendingRef.current = false;
    },
    onLoadError: () => {
      clearTimeout(errorTimerRef.current);
      errorTimerRef.current = setTimeout(reportFailure, ERROR_GRACE_MS);
    },
    onLoadingChange: handleLoadingChange,
  };
};
