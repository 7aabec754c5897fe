// @types/vt-pbf declares each layer as a tile index, but the function takes tiles.
declare module 'vt-pbf' {
  import type { Tile } from 'geojson-vt';

  export function fromGeojsonVt(layers: Record<string, Tile>, options: { version: number }): Uint8Array;
}
