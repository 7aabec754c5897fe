import type { OfflineRegion } from '@/domain/offline/offline-region';
import type { BoundingBox } from '@/domain/types';

import type { Database } from './database';

export interface OfflineRegionRepository {
  /** Lists the regions in the order of their creation. */
  listRegions: () => Promise<OfflineRegion[]>;
  insertRegion: (region: OfflineRegion) => Promise<void>;
  updateRegion: (region: Pick<OfflineRegion, 'id' | 'status' | 'bytes'>) => Promise<void>;
  deleteRegion: (id: string) => Promise<void>;
}

type RegionRow = Omit<OfflineRegion, 'bbox'> & { bboxJson: string };

export const createOfflineRegionRepository = (database: Database): OfflineRegionRepository => ({
  listRegions: async () => {
    const rows = await database.query<RegionRow>(
      `SELECT id, name, bbox_json AS bboxJson, min_zoom AS minZoom, max_zoom AS maxZoom,
        style_type AS styleType, bytes, status
      FROM offline_regions ORDER BY rowid`,
    );
    return rows.map(({ bboxJson, ...region }) => ({ ...region, bbox: JSON.parse(bboxJson) as BoundingBox }));
  },
  insertRegion: ({ id, name, bbox, minZoom, maxZoom, styleType, bytes, status }) =>
    database.execute('INSERT INTO offline_regions VALUES (?, ?, ?, ?, ?, ?, ?, ?)', [
      id,
      name,
      JSON.stringify(bbox),
      minZoom,
      maxZoom,
      styleType,
      bytes,
      status,
    ]),
  updateRegion: ({ id, status, bytes }) =>
    database.execute('UPDATE offline_regions SET status = ?, bytes = ? WHERE id = ?', [status, bytes, id]),
  deleteRegion: (id) => database.execute('DELETE FROM offline_regions WHERE id = ?', [id]),
});
