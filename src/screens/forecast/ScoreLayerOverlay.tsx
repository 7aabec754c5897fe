import { type ReactElement, useCallback } from 'react';

import { RasterOverlay } from '@/components/map/RasterOverlay';
import { type ForecastLayer, NO_SCORE } from '@/domain/forecast/protocol';
import type { Job } from '@/domain/jobs/job';
import { useColorFilter } from '@/hooks/use-color-filter';
import { type OverlayImage, useOverlayImage } from '@/hooks/use-overlay-image';

import { computeScoreRgb, SCORE_COLOR_STOPS } from './score-colors';

type ReadyLayer = Extract<ForecastLayer, { status: 'ready' }>;

function* renderLayerImage(
  { width, height, bounds, scoresBase64 }: ReadyLayer,
  colorStops: string[],
): Job<OverlayImage> {
  const colors = Array.from({ length: 101 }, (_, score) => [...computeScoreRgb(score, colorStops), 255]);
  const scores = atob(scoresBase64);
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < scores.length; index++) {
    const score = scores.charCodeAt(index);
    if (score !== NO_SCORE) pixels.set(colors[score]!, index * 4);
    if (index % width === 0) yield index / scores.length;
  }
  return { width, height, pixels, bounds };
}

interface ScoreLayerOverlayProps {
  layer: ReadyLayer;
}

export const ScoreLayerOverlay = ({ layer }: ScoreLayerOverlayProps): ReactElement | null => {
  const filter = useColorFilter();
  const { source } = useOverlayImage(
    useCallback(() => renderLayerImage(layer, SCORE_COLOR_STOPS.map(filter)), [layer, filter]),
  );
  return source && <RasterOverlay id="forecast-layer" {...source} opacity={0.62} />;
};
