import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { useCamera } from '@/components/map/camera-context';
import { RasterOverlay } from '@/components/map/RasterOverlay';
import type { Job } from '@/domain/jobs/job';
import { computeSunlightMask } from '@/domain/terrain/sunlight';
import { createSunlightGridsQuery, type SunlightGrids } from '@/domain/terrain/sunlight-grids';
import { createUpperLimbTracker } from '@/domain/terrain/upper-limb';
import { paintSunlight } from '@/helpers/paint-sunlight';
import { type OverlayImage, useOverlayImage } from '@/hooks/use-overlay-image';
import { usePalette } from '@/hooks/use-palette';
import { useTerrainQuery } from '@/hooks/use-terrain-query';
import { useSettingsStore } from '@/stores/settings.store';
import { type SunlightStatus, useSunlightStore } from '@/stores/sunlight.store';
import { useTimeStore } from '@/stores/time.store';
import type { Palette } from '@/theme/palette';

import { useRestingBounds } from '../use-resting-bounds';

/** Further out, one cell is wider than most valleys. */
const MIN_ZOOM = 8;

function* renderSunlight(
  grids: SunlightGrids,
  timeMs: number,
  refraction: boolean,
  palette: Palette,
): Job<OverlayImage, void> {
  const sunPosition = createUpperLimbTracker('sun', { ...grids.center, refraction })(timeMs);
  const mask = yield* computeSunlightMask(grids, sunPosition);
  return {
    width: mask.width,
    height: mask.height,
    bounds: grids.bounds,
    pixels: yield* paintSunlight(mask, palette),
  };
}

const reportStatus = (status: SunlightStatus): void => useSunlightStore.setState({ status });

const SunlightRaster = ({ grids }: { grids: SunlightGrids }): ReactElement | null => {
  const palette = usePalette();
  const timeMs = useTimeStore((state) => state.selectedTimeMs);
  const refraction = useSettingsStore((state) => state.refraction);
  const { source, hasFailed } = useOverlayImage(
    useMemo(
      () => () => renderSunlight(grids, timeMs, refraction, palette),
      [grids, timeMs, refraction, palette],
    ),
  );
  useEffect(() => reportStatus(hasFailed ? 'failed' : 'ready'), [hasFailed, grids]);
  return source && <RasterOverlay id="sunlight" opacity={1} {...source} />;
};

const SunlightLoader = (): ReactElement | null => {
  const bounds = useRestingBounds();
  const refraction = useSettingsStore((state) => state.refraction);
  const isTooFar = useCamera((state) => state.camera.zoom < MIN_ZOOM);
  const result = useTerrainQuery(
    useMemo(
      () => (isTooFar ? null : () => createSunlightGridsQuery(bounds, refraction)),
      [isTooFar, bounds, refraction],
    ),
  );
  const status = isTooFar ? 'zoomIn' : result.status;
  useEffect(() => {
    if (status !== 'ready') reportStatus(status);
  }, [status]);

  // The previous view's grids stay on the map while the next ones load.
  const [grids, setGrids] = useState<SunlightGrids | null>(null);
  if (status !== 'loading' && grids !== result.value) setGrids(result.value);
  return grids && <SunlightRaster grids={grids} />;
};

export const SunlightOverlay = (): ReactElement | null =>
  useSunlightStore((state) => state.isEnabled) ? <SunlightLoader /> : null;
