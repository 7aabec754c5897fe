import type mapboxgl from 'mapbox-gl';

export type WebRenderer = Pick<typeof mapboxgl, 'AttributionControl' | 'Map' | 'Marker'>;

export type WebRendererLoader = () => Promise<WebRenderer>;
