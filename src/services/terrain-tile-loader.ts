import axios from 'axios';

import { decodeTerrainRgb, repairTileEdges } from '@/domain/terrain/terrain-rgb';
import { getTileKey, TILE_SIZE_PX } from '@/domain/terrain/tiles';
import { SECOND_MS } from '@/domain/time/durations';

import { TerrainUnavailableError } from './elevation.service';
import type { RgbaImage } from './rgba-image';
import type { TileLoader } from './tile-cache';

interface TerrainTileLoaderOptions {
  apiUrl: string;
  accessToken: string | null;
  decodePng: (bytes: Uint8Array<ArrayBuffer>) => Promise<RgbaImage>;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/** Mapbox has no tiles over open ocean. A 404 with any other message, such as an unknown tileset, is a failure. */
const OCEAN_MESSAGE = /"Tile (not found|does not exist)"/;

/** Loads Mapbox Terrain-RGB tiles through the Raster Tiles API. */
export const createTerrainTileLoader =
  ({
    apiUrl,
    accessToken,
    decodePng,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: TerrainTileLoaderOptions): TileLoader =>
  async (address, abortSignal) => {
    const key = getTileKey(address);
    const fail = (reason: string): never => {
      throw new TerrainUnavailableError(key, reason);
    };
    if (!accessToken) fail('accessToken is not set');

    const { status, data } = await axios
      .get<ArrayBuffer>(`${apiUrl}/v4/mapbox.terrain-rgb/${key}.pngraw`, {
        params: { access_token: accessToken },
        responseType: 'arraybuffer',
        signal: abortSignal,
        timeout: timeoutMs,
        validateStatus: null,
      })
      .catch((error: Error) => fail(error.message));
    const bytes = new Uint8Array(data);
    if (status === 404 && OCEAN_MESSAGE.test(new TextDecoder().decode(bytes))) {
      return new Float32Array(TILE_SIZE_PX ** 2);
    }
    if (status !== 200) fail(`status ${status}`);

    const { width, height, pixels } = await decodePng(bytes).catch((error: Error) => fail(error.message));
    if (width !== TILE_SIZE_PX || height !== TILE_SIZE_PX) fail(`its size is ${width}×${height}`);
    return repairTileEdges(decodeTerrainRgb(pixels), TILE_SIZE_PX);
  };
