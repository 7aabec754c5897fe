import { clamp } from '../math/numbers';

// The format of Mapbox Terrain-RGB: https://docs.mapbox.com/data/tilesets/guides/access-elevation-data/
const BASE_ELEVATION_M = -10_000;
const STEPS_PER_METER = 10;

export const decodeTerrainRgb = (rgbaPixels: ArrayLike<number>): Float32Array => {
  const pixelCount = rgbaPixels.length / 4;
  const elevationsM = new Float32Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const stepCount = (rgbaPixels[offset]! << 16) | (rgbaPixels[offset + 1]! << 8) | rgbaPixels[offset + 2]!;
    elevationsM[index] = BASE_ELEVATION_M + stepCount / STEPS_PER_METER;
  }
  return elevationsM;
};

export const encodeTerrainRgb = (elevationsM: Float32Array): Uint8Array => {
  const rgbaPixels = new Uint8Array(elevationsM.length * 4);
  const view = new DataView(rgbaPixels.buffer);
  elevationsM.forEach((elevationM, index) =>
    view.setUint32(index * 4, Math.round((elevationM - BASE_ELEVATION_M) * STEPS_PER_METER) * 256 + 255),
  );
  return rgbaPixels;
};

/** A smaller step from 0 m is taken to be a real coast. */
const MAX_EDGE_STEP_M = 30;

/** Some tiles have false zeros in their outermost pixels. Replaces each with its inner neighbor, in place. */
export const repairTileEdges = (elevationsM: Float32Array, sizePx: number): Float32Array => {
  const clampToInterior = (position: number): number => clamp(position, 1, sizePx - 2);
  const repairPixel = (column: number, row: number): void => {
    if (elevationsM[row * sizePx + column] !== 0) return;
    const innerM = elevationsM[clampToInterior(row) * sizePx + clampToInterior(column)]!;
    if (Math.abs(innerM) > MAX_EDGE_STEP_M) elevationsM[row * sizePx + column] = innerM;
  };
  for (let position = 0; position < sizePx; position++) {
    for (const edge of [0, sizePx - 1]) {
      repairPixel(position, edge);
      repairPixel(edge, position);
    }
  }
  return elevationsM;
};
