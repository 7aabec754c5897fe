import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { MapCamera } from '@/domain/geodesy/map-camera';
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

/** Hands each request to `moveCamera` once the map is ready, starting with the one that is pending. */
export const useCameraRequests = (
  cameraStore: CameraStore,
  isReady: boolean,
  moveCamera: (request: CameraRequest) => void,
): void => {
  const consumeRequest = useEffectEvent(() => {
    const { request } = cameraStore.getState();
    if (!request) return;
    cameraStore.setState({ request: null });
    moveCamera(request);
  });
  useEffect(() => {
    if (!isReady) return undefined;
    consumeRequest();
    return cameraStore.subscribe(() => consumeRequest());
  }, [cameraStore, isReady]);
};
