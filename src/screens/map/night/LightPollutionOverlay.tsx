import { type ReactElement, useCallback, useEffect } from 'react';

import { showToast } from '@/actions/toast';
import { useCamera } from '@/components/map/camera-context';
import { RasterOverlay } from '@/components/map/RasterOverlay';
import { getWorldSizePx } from '@/domain/geodesy/map-camera';
import { type BandColors, paintLightPollution } from '@/domain/light-pollution/paint-light-pollution';
import { NORTH_LIMIT_DEG, SOUTH_LIMIT_DEG } from '@/domain/light-pollution/raster-format';
import type { BoundingBox } from '@/domain/types';
import { useOverlayImage } from '@/hooks/use-overlay-image';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import type { CameraState } from '@/stores/camera.store';
import { type Palette, parseHexColor } from '@/theme/palette';

import { useRestingBounds } from '../use-resting-bounds';
import { SKY_BAND_COLORS } from './sky-band-colors';

const WORLD_BOUNDS: BoundingBox = [-180, SOUTH_LIMIT_DEG, 180, NORTH_LIMIT_DEG];
const OVERLAY_OPACITY = 0.5;

/** A view's corners no longer bound it when it spans most of the world. */
const checkIsWorldView = ({ camera, viewport }: CameraState): boolean =>
  getWorldSizePx(camera.zoom) < 2 * Math.hypot(viewport.width, viewport.height);

const getBandColors = (palette: Palette): BandColors =>
  Object.fromEntries(
    Object.entries(SKY_BAND_COLORS).map(([bandId, token]) => [
      bandId,
      [...parseHexColor(palette[token]), 255],
    ]),
  ) as BandColors;

export const LightPollutionOverlay = (): ReactElement | null => {
  const palette = usePalette();
  const viewBounds = useRestingBounds();
  const bounds = useCamera(checkIsWorldView) ? WORLD_BOUNDS : viewBounds;
  const { source, hasFailed } = useOverlayImage(
    useCallback(() => paintLightPollution(bounds, getBandColors(palette)), [bounds, palette]),
  );
  useEffect(() => {
    if (hasFailed) showToast({ kind: 'error', title: t('sky.lightPollution.failed') });
  }, [hasFailed]);
  return source && <RasterOverlay id="light-pollution" opacity={OVERLAY_OPACITY} {...source} />;
};
