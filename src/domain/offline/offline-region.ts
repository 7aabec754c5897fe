import { containsCoordinates, splitAtAntimeridian } from '../geodesy/bounding-box';
import { toMercator } from '../geodesy/web-mercator';
import type { BoundingBox, Coordinates } from '../types';

export type OfflineStyleType = 'street' | 'cycleTopo';

export interface RegionExtent {
  /** West is greater than east when the region crosses the antimeridian. */
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
  styleType: OfflineStyleType;
}

export interface OfflineRegion extends RegionExtent {
  id: string;
  name: string;
  bytes: number;
  status: 'queued' | 'downloading' | 'complete' | 'failed';
}

/** Mapbox's limit, across all regions on the device. */
export const MAX_TILE_PACK_COUNT = 750;
export const MAX_REGION_NAME_LENGTH = 80;

/** Mapbox downloads whole zoom bands: 0–5, 6–10, 11–14 and 15–16. Each detail level ends one of them. */
const BAND_START_ZOOMS = [0, 6, 11, 15];
export const DETAIL_MAX_ZOOMS = { overview: 10, standard: 14, detailed: 16 };
export type DetailLevel = keyof typeof DETAIL_MAX_ZOOMS;

/** Assumed averages, since the SDK exposes no estimate. Cities are larger, and deserts and seas smaller. */
const AVERAGE_TILE_BYTES: Record<OfflineStyleType, number> = { street: 20_000, cycleTopo: 35_000 };
const STYLE_RESOURCE_BYTES = 3_000_000;

const countTiles = (bbox: BoundingBox, zoom: number): number => {
  const getIndex = (position: number): number =>
    Math.max(0, Math.min(2 ** zoom - 1, Math.floor(position * 2 ** zoom)));
  return splitAtAntimeridian(bbox).reduce((count, [west, south, east, north]) => {
    const topLeft = toMercator({ lat: north, lon: west });
    const bottomRight = toMercator({ lat: south, lon: east });
    return (
      count +
      (getIndex(bottomRight.x) - getIndex(topLeft.x) + 1) *
        (getIndex(bottomRight.y) - getIndex(topLeft.y) + 1)
    );
  }, 0);
};

/** A band needs one tile pack for each tile at its lowest zoom. */
export const countTilePacks = ({ bbox, maxZoom }: RegionExtent): number =>
  BAND_START_ZOOMS.filter((zoom) => zoom <= maxZoom).reduce(
    (count, zoom) => count + countTiles(bbox, zoom),
    0,
  );

export const estimateRegionBytes = ({ bbox, minZoom, maxZoom, styleType }: RegionExtent): number => {
  let tileCount = 0;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) tileCount += countTiles(bbox, zoom);
  return STYLE_RESOURCE_BYTES + tileCount * AVERAGE_TILE_BYTES[styleType];
};

export type RegionRefusal = 'tooLarge' | 'tooManyRegions';

/** Returns why Mapbox would refuse the download, or null. */
export const findRegionRefusal = (
  extent: RegionExtent,
  existingRegions: RegionExtent[],
): RegionRefusal | null => {
  const packCount = countTilePacks(extent);
  if (packCount > MAX_TILE_PACK_COUNT) return 'tooLarge';
  const totalPackCount = existingRegions.reduce((count, region) => count + countTilePacks(region), packCount);
  return totalPackCount > MAX_TILE_PACK_COUNT ? 'tooManyRegions' : null;
};

export const findDownloadedRegion = (
  regions: OfflineRegion[],
  coordinates: Coordinates,
): OfflineRegion | undefined =>
  regions.find(({ status, bbox }) => status === 'complete' && containsCoordinates(bbox, coordinates));
