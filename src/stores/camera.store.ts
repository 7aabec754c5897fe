import { createStore, type StoreApi } from 'zustand';

import type { MapCamera, Viewport } from '@/domain/geodesy/map-camera';

export interface CameraRequest {
  camera: Partial<MapCamera>;
  durationMs: number;
}

export interface CameraState {
  /** What the map shows. It changes on every frame of a gesture, so read it through narrow selectors. */
  camera: MapCamera;
  viewport: Viewport;
  /** A move that the map has not started yet. */
  request: CameraRequest | null;
  isLoadingTiles: boolean;
  hasStyleFailed: boolean;
  styleAttemptCount: number;
  retryStyle: () => void;
  requestCamera: (camera: Partial<MapCamera>, durationMs?: number) => void;
}

export type CameraStore = StoreApi<CameraState>;

export const DEFAULT_ZOOM = 12.3;
const DEFAULT_MOVE_DURATION_MS = 500;

/** Each map on screen has its own store. */
export const createCameraStore = (initialCamera: Partial<MapCamera> = {}): CameraStore =>
  createStore<CameraState>((set) => ({
    camera: { center: { lat: 0, lon: 0 }, zoom: DEFAULT_ZOOM, bearingDeg: 0, pitchDeg: 0, ...initialCamera },
    viewport: { width: 390, height: 760, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
    request: null,
    isLoadingTiles: false,
    hasStyleFailed: false,
    styleAttemptCount: 1,
    retryStyle: () => set(({ styleAttemptCount }) => ({ styleAttemptCount: styleAttemptCount + 1 })),
    requestCamera: (camera, durationMs = DEFAULT_MOVE_DURATION_MS) =>
      set(({ request }) => ({ request: { camera: { ...request?.camera, ...camera }, durationMs } })),
  }));

/** The camera of the Map tab. */
export const mainCameraStore = createCameraStore();
