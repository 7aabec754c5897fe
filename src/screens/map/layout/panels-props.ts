import type { Insets } from '@/domain/geodesy/map-camera';

export interface PanelsProps {
  /** Reports the edges of the map that the panels cover. */
  onInsetsChange: (insets: Insets) => void;
}
