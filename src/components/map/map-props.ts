import type { Feature, FeatureCollection } from 'geojson';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'mapbox-gl';
import type { ReactElement, ReactNode } from 'react';

import type { Insets, ScreenPoint } from '@/domain/geodesy/map-camera';
import type { BoundingBox, Coordinates } from '@/domain/types';
import type { MapStyle } from '@/services/map.service';
import type { CameraStore } from '@/stores/camera.store';

/** An invisible layer above the base map. Rasters go below it and vectors above it, in any mounting order. */
export const RASTER_CEILING_LAYER_ID = 'raster-ceiling';

export const ORNAMENT_MARGIN = 8;
export const MAX_PITCH_DEG = 60;

export interface MapCanvasProps {
  mapStyle: MapStyle;
  /** Whether `mapStyle` is the bundled outline, which the web draws without mapbox-gl. */
  isOutline: boolean;
  cameraStore: CameraStore;
  /** The edges that panels cover. The camera centers inside them, and the logo and credit stay clear of them. */
  insets: Insets;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onStyleLoad?: () => void;
  /** May be called repeatedly, and for single tiles after the style has loaded. */
  onLoadError?: () => void;
  onLoadingChange?: (isLoading: boolean) => void;
  /** Overlays. */
  children?: ReactNode;
}

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export interface VectorOverlayProps {
  id: string;
  /** Serialized on every change: keep moving shapes in a small overlay of their own. */
  data: FeatureCollection;
  /** Memoize this list. A new one rebuilds the layers. */
  layers: OverlayLayer[];
  onPressFeature?: (feature: Feature) => void;
}

export interface RasterOverlayProps {
  id: string;
  /** A file:// URI on a phone, and any URL on the web. The image is stretched linearly in Web Mercator. */
  uri: string;
  bounds: BoundingBox;
  opacity: number;
}

export interface HillshadeOverlayProps {
  /** The URL of a raster-dem tileset. */
  url: string;
}

export const SHADE_LAYER_ID = 'shade';

export interface MapShadeProps {
  color: string;
  opacity: number;
}

export const HILLSHADE = {
  id: 'hillshade',
  exaggeration: 0.6,
  shadowColor: '#2f3338',
  highlightColor: '#ffffff',
};

export interface AnchoredOverlayProps {
  coordinates: Coordinates;
  /** The point of the child that sits on the coordinates, as fractions of its size. Defaults to its center. */
  anchor?: ScreenPoint;
  /** `drag` keeps the map still during gestures that start on the child. */
  interaction: 'none' | 'press' | 'drag';
  children: ReactElement;
}

export const CENTER_ANCHOR: ScreenPoint = { x: 0.5, y: 0.5 };
export const BOTTOM_ANCHOR: ScreenPoint = { x: 0.5, y: 1 };
export const TOP_ANCHOR: ScreenPoint = { x: 0.5, y: 0 };

type Corner = [lon: number, lat: number];

/** Returns the corners clockwise from the top left. */
export const getImageCorners = ([west, south, east, north]: BoundingBox): [
  Corner,
  Corner,
  Corner,
  Corner,
] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
