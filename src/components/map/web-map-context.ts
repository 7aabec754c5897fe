import type { Map as WebMap } from 'mapbox-gl';
import { createContext, useContext } from 'react';

import type { WebRenderer } from '@/services/web-renderer';

export interface WebMapHandle {
  map: WebMap;
  renderer: WebRenderer;
  /** Identifies the loaded style. A style change discards all overlay layers and sets `isActive` to false. */
  style: { isActive: boolean };
}

export const WebMapContext = createContext<WebMapHandle | null>(null);

export const useWebMap = (): WebMapHandle => {
  const handle = useContext(WebMapContext);
  if (!handle) throw new Error('useWebMap was called outside MapCanvas.');
  return handle;
};
