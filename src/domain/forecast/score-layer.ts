import { fromMercator, toMercator } from '../geodesy/web-mercator';
import type { Job } from '../jobs/job';
import type { Coordinates } from '../types';
import type { CloudRun } from './cloud-run';
import { findForecastRegion } from './coverage';
import { NO_SCORE } from './protocol';
import { FORECAST_REGION_BOUNDS, type ForecastRegionId } from './regions';
import { scoreSunEvent, type SunEventKey } from './sun-events';

/** Square cells in Web Mercator over the region's bounds, row by row from the north. */
export interface ScoreLayer {
  width: number;
  height: number;
  scores: Uint8Array;
}

/** Gives cells of about 0.25°, the finest GFS grid. */
const LAYER_WIDTH = 330;

const coverageMasks: Partial<Record<ForecastRegionId, boolean[]>> = {};

/** Scores each covered cell at its own sunrise or sunset. */
export function* computeScoreLayer(
  run: CloudRun,
  regionId: ForecastRegionId,
  key: SunEventKey,
): Job<ScoreLayer> {
  const [west, south, east, north] = FORECAST_REGION_BOUNDS[regionId];
  const topLeft = toMercator({ lat: north, lon: west });
  const bottomRight = toMercator({ lat: south, lon: east });
  const span = { x: bottomRight.x - topLeft.x, y: bottomRight.y - topLeft.y };
  const height = Math.round((LAYER_WIDTH * span.y) / span.x);
  const getCellCenter = (column: number, row: number): Coordinates =>
    fromMercator({
      x: topLeft.x + ((column + 0.5) / LAYER_WIDTH) * span.x,
      y: topLeft.y + ((row + 0.5) / height) * span.y,
    });

  const isCellCovered = (coverageMasks[regionId] ??= []);
  const scores = new Uint8Array(LAYER_WIDTH * height).fill(NO_SCORE);
  for (let index = 0; index < scores.length; index++) {
    const center = getCellCenter(index % LAYER_WIDTH, Math.floor(index / LAYER_WIDTH));
    isCellCovered[index] ??= findForecastRegion(center) !== null;
    if (isCellCovered[index]) scores[index] = scoreSunEvent(run, center, key)?.score ?? NO_SCORE;
    yield index / scores.length;
  }
  return { width: LAYER_WIDTH, height, scores };
}
