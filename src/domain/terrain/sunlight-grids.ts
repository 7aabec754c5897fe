import { fromMercator } from '../geodesy/web-mercator';
import type { Job } from '../jobs/job';
import type { BoundingBox, Coordinates } from '../types';
import { computeCurvature, getEffectiveRadiusM } from './curvature';
import type { Terrain, TerrainQuery } from './terrain';
import { computeCellSizeM, getFinestZoom, listCoveringTiles, TILE_SIZE_PX, toPixelPoint } from './tiles';

/** A rectangle of tile pixels. */
export interface GridFrame {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface HeightGrid extends GridFrame {
  cellSizeM: number;
  /** The position of the view's center, in this grid's cells. */
  centerColumn: number;
  centerRow: number;
  /** Heights above the plane that touches sea level at the view's center, in which sun rays are straight. */
  heightsM: Float32Array;
}

export interface SunlightGrids {
  center: Coordinates;
  effectiveRadiusM: number;
  /** The extent of the last grid. */
  bounds: BoundingBox;
  /** From the coarsest to the view's own. Each lies inside the one before, which casts shadows into it. */
  grids: HeightGrid[];
}

const MAX_VIEW_SIZE = 512;
const MAX_VIEW_CELL_COUNT = 150_000;
const OUTER_GRID_SIZE = 192;
const OUTER_ZOOM_STEP = 2;
const MIN_OUTER_RADIUS_M = 50_000;

const chooseViewFrame = ([west, south, east, north]: BoundingBox, finestZoom: number): GridFrame => {
  for (let zoom = finestZoom; ; zoom--) {
    const northWest = toPixelPoint({ lat: north, lon: west }, zoom);
    const southEast = toPixelPoint({ lat: south, lon: east }, zoom);
    const left = Math.floor(northWest.x);
    const top = Math.floor(northWest.y);
    const width = Math.ceil(southEast.x) - left + 1;
    const height = Math.ceil(southEast.y) - top + 1;
    if (Math.max(width, height) <= MAX_VIEW_SIZE && width * height <= MAX_VIEW_CELL_COUNT) {
      return { zoom, left, top, width, height };
    }
  }
};

const toCoordinates = (zoom: number, x: number, y: number): Coordinates =>
  fromMercator({ x: x / (TILE_SIZE_PX * 2 ** zoom), y: y / (TILE_SIZE_PX * 2 ** zoom) });

const listOuterFrames = (center: Coordinates, viewZoom: number): GridFrame[] => {
  const frames: GridFrame[] = [];
  const radius = OUTER_GRID_SIZE / 2;
  for (let zoom = viewZoom - OUTER_ZOOM_STEP; zoom >= 0; zoom -= OUTER_ZOOM_STEP) {
    const { x, y } = toPixelPoint(center, zoom);
    const size = { width: OUTER_GRID_SIZE, height: OUTER_GRID_SIZE };
    frames.unshift({ zoom, left: Math.round(x) - radius, top: Math.round(y) - radius, ...size });
    if (radius * computeCellSizeM(center.lat, zoom) >= MIN_OUTER_RADIUS_M) break;
  }
  return frames;
};

function* readHeightGrid(
  terrain: Terrain,
  frame: GridFrame,
  center: Coordinates,
  radiusM: number,
): Job<HeightGrid, void> {
  const { zoom, left, top, width, height } = frame;
  const cellSizeM = computeCellSizeM(center.lat, zoom);
  const centerPixel = toPixelPoint(center, zoom);
  const centerColumn = centerPixel.x - left;
  const centerRow = centerPixel.y - top;
  const dropPerSquareCellM = cellSizeM ** 2 / (2 * radiusM);
  const heightsM = new Float32Array(width * height);

  for (let row = 0; row < height; row++) {
    const tileRow = Math.floor((top + row) / TILE_SIZE_PX);
    const rowSquared = (row - centerRow) ** 2;
    for (let column = 0; column < width;) {
      const tileColumn = Math.floor((left + column) / TILE_SIZE_PX);
      const tile = terrain.getTile(zoom, tileColumn, tileRow);
      const tileOffset = (top + row - tileRow * TILE_SIZE_PX - tileColumn) * TILE_SIZE_PX + left;
      const endColumn = Math.min(width, (tileColumn + 1) * TILE_SIZE_PX - left);
      for (; column < endColumn; column++) {
        const offset = column - centerColumn;
        heightsM[row * width + column] =
          tile[tileOffset + column]! - (offset * offset + rowSquared) * dropPerSquareCellM;
      }
    }
    yield;
  }
  return { ...frame, cellSizeM, centerColumn, centerRow, heightsM };
}

/** The terrain in and around `viewBounds`. It does not depend on the time, so scrubbing loads no tiles. */
export const createSunlightGridsQuery = (
  viewBounds: BoundingBox,
  refraction: boolean,
): TerrainQuery<SunlightGrids> => {
  const view = chooseViewFrame(viewBounds, getFinestZoom((viewBounds[1] + viewBounds[3]) / 2));
  const center = toCoordinates(view.zoom, view.left + view.width / 2, view.top + view.height / 2);
  const northWest = toCoordinates(view.zoom, view.left, view.top);
  const southEast = toCoordinates(view.zoom, view.left + view.width, view.top + view.height);
  const frames = [...listOuterFrames(center, view.zoom), view];
  const effectiveRadiusM = getEffectiveRadiusM(computeCurvature({ lat: center.lat, refraction }, 90));

  return {
    tiles: frames.flatMap(({ zoom, left, top, width, height }) =>
      listCoveringTiles(zoom, [
        { x: left, y: top },
        { x: left + width - 1, y: top + height - 1 },
      ]),
    ),
    *compute(terrain) {
      const grids: HeightGrid[] = [];
      for (const frame of frames) grids.push(yield* readHeightGrid(terrain, frame, center, effectiveRadiusM));
      return {
        center,
        effectiveRadiusM,
        grids,
        bounds: [northWest.lon, southEast.lat, southEast.lon, northWest.lat],
      };
    },
  };
};
