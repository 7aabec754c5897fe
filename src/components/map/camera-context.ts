import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { Insets, MapCamera } from '@/domain/geodesy/map-camera';
import {
  type CameraRequest,
  type CameraState,
  type CameraStore,
  mainCameraStore,
} from '@/stores/camera.store';

export const CameraContext = createContext<CameraStore>(mainCameraStore);

export const useCameraStore = (): CameraStore => useContext(CameraContext);

/** Selects from the camera of the enclosing map, or of the Map tab outside any map. */
export const useCamera = <Selection>(select: (state: CameraState) => Selection): Selection =>
  useStore(useCameraStore(), select);

/** Returns the camera with which a new map opens: the last one, with any pending request applied. */
export const getInitialCamera = (cameraStore: CameraStore): MapCamera => {
  const { camera, request } = cameraStore.getState();
  return { ...camera, ...request?.camera };
};

const INSET_CHANGE_DURATION_MS = 250;

/**
 * Hands each request to `moveCamera` once the map is ready, starting with the one that is pending, and makes one
 * when the insets change. A new move cancels the one in progress, so it repeats the targets not yet reached.
 */
export const useCameraRequests = (
  cameraStore: CameraStore,
  isReady: boolean,
  insets: Insets,
  moveCamera: (request: CameraRequest) => void,
): void => {
  const movesRef = useRef<{ camera: Partial<MapCamera>; endsAtMs: number }[]>([]);

  const consumeRequest = useEffectEvent(() => {
    const { request } = cameraStore.getState();
    if (!request) return;
    cameraStore.setState({ request: null });
    const unfinishedMoves = movesRef.current.filter(({ endsAtMs }) => endsAtMs > Date.now());
    movesRef.current = [
      ...unfinishedMoves,
      { camera: request.camera, endsAtMs: Date.now() + request.durationMs },
    ];
    moveCamera({ ...request, camera: Object.assign({}, ...movesRef.current.map(({ camera }) => camera)) });
  });

  useEffect(() => {
    if (!isReady) return undefined;
    consumeRequest();
    return cameraStore.subscribe(() => consumeRequest());
  }, [cameraStore, isReady]);

  useEffect(() => {
    if (isReady) cameraStore.getState().requestCamera({}, INSET_CHANGE_DURATION_MS);
  }, [cameraStore, isReady, insets]);
};
