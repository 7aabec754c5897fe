import sharp from 'sharp';

import { encodeTerrainRgb } from '@/domain/terrain/terrain-rgb';
import type { TileAddress } from '@/domain/terrain/tiles';
import { memoizeLast } from '@/helpers/memoize-last';

import { readLangtangGrid, sampleElevationTile } from './langtang-grid';
import { computeHillshade, RELIEF_TILE_SIZE_PX, renderReliefTile } from './relief-tile';
import { getDataPath, WORLD_IMAGE_SIZE_PX } from './sample-data';
import type { SampleTheme } from './themes';

const TERRAIN_TILE_SIZE_PX = 256;
const WORLD_TILE_SIZE_PX = 512;

const loadGrid = memoizeLast(readLangtangGrid);
const getHillshade = memoizeLast(computeHillshade);
const loadWorldPixels = memoizeLast((name: string) =>
  sharp(getDataPath(`${name}.webp`))
    .raw()
    .toBuffer(),
);

const encodePng = (rgbaPixels: Uint8Array | Uint8ClampedArray, sizePx: number): Promise<Buffer> =>
  sharp(rgbaPixels, { raw: { width: sizePx, height: sizePx, channels: 4 } })
    .png({ compressionLevel: 1 })
    .toBuffer();

export const createTerrainTile = async (address: TileAddress): Promise<Buffer> => {
  const elevationsM = sampleElevationTile(await loadGrid(), address, TERRAIN_TILE_SIZE_PX);
  return encodePng(encodeTerrainRgb(elevationsM), TERRAIN_TILE_SIZE_PX);
};

export const createReliefTile = async (theme: SampleTheme, address: TileAddress): Promise<Buffer> => {
  const grid = await loadGrid();
  return encodePng(renderReliefTile(grid, getHillshade(grid), theme, address), RELIEF_TILE_SIZE_PX);
};

export const createWorldTile = async (theme: SampleTheme, { z, x, y }: TileAddress): Promise<Buffer> => {
  const spanPx = WORLD_IMAGE_SIZE_PX / 2 ** z;
  const raw = { width: WORLD_IMAGE_SIZE_PX, height: WORLD_IMAGE_SIZE_PX, channels: 3 } as const;
  return sharp(await loadWorldPixels(theme.worldImage), { raw })
    .extract({ left: x * spanPx, top: y * spanPx, width: spanPx, height: spanPx })
    .resize(WORLD_TILE_SIZE_PX)
    .jpeg({ quality: 88 })
    .toBuffer();
};
