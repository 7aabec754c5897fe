import { create } from 'zustand';

import type { ScreenRect } from '@/domain/geodesy/map-camera';
import type { Body } from '@/domain/types';

export type MapPanelId = 'lineOfSight' | 'whereToStand';

interface MapViewState {
  /** Null shows the timeline and Details. */
  panelId: MapPanelId | null;
  isFineScrubbing: boolean;
  detailsBody: Body;
  /** Floating controls by identifier, relative to the map's clear area. Map labels avoid them. */
  controlRects: Record<string, ScreenRect>;
}

export const useMapViewStore = create<MapViewState>(() => ({
  panelId: null,
  isFineScrubbing: false,
  detailsBody: 'sun',
  controlRects: {},
}));

export const setControlRect = (id: string, rect: ScreenRect): void =>
  useMapViewStore.setState(({ controlRects }) => ({ controlRects: { ...controlRects, [id]: rect } }));

export const showMapPanel = (panelId: MapPanelId): void => useMapViewStore.setState({ panelId });

export const closeMapPanel = (): void => useMapViewStore.setState({ panelId: null });
