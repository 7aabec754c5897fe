import type mapboxgl from 'mapbox-gl';

export type WebRenderer = Pick<typeof mapboxgl, 'Map' | 'Marker'>;

export type WebRendererLoader = () => Promise<WebRenderer>;
