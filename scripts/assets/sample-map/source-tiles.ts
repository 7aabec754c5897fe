import { readFileSync } from 'node:fs';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import type { TileAddress } from '@/domain/terrain/tiles';

import type { TileBlock } from '../../../dev/sample-map/sample-data';
import { resolveSourceFile } from '../asset-files';

export interface SourceTile extends TileAddress {
  listFeatures: (layerName: string) => VectorTileFeature[];
}

export const readSourceTiles = (areaName: string, block: TileBlock): SourceTile[] =>
  Array.from({ length: block.columnCount * block.rowCount }, (_, index) => {
    const x = block.x + (index % block.columnCount);
    const y = block.y + Math.floor(index / block.columnCount);
    const filePath = resolveSourceFile(
      `@mapbox/mvt-fixtures/real-world/${areaName}/${block.z}-${x}-${y}.mvt`,
    );
    const { layers } = new VectorTile(new PbfReader(readFileSync(filePath)));
    const listFeatures = (layerName: string): VectorTileFeature[] => {
      const layer = layers[layerName];
      return layer
        ? Array.from({ length: layer.length }, (_, featureIndex) => layer.feature(featureIndex))
        : [];
    };
    return { z: block.z, x, y, listFeatures };
  });
