import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useCamera, useCameraStore } from '@/components/map/camera-context';
import { createCompassMarks, createHorizonLine } from '@/components/sky/sky-guides';
import { SkyCanvas } from '@/components/sky/SkyCanvas';
import { useSkyState } from '@/components/sky/use-sky-state';
import { getClearArea, type Viewport } from '@/domain/geodesy/map-camera';
import { clamp } from '@/domain/math/numbers';
import { createDomeCamera, type SkyCamera } from '@/domain/sky/sky-camera';
import { useNorthOffsetDeg } from '@/hooks/use-declination';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

import { PinAnchor } from '../overlays/PinAnchor';
import { useCoveredRects } from './use-covered-rects';

/** Holds the labels and markers on the horizon. */
const MARGIN_PX = 20;
const CONTROL_ROW_HEIGHT_PX = 60;

/** Clears the bottom row of controls, except on a map so low that the dome would vanish. */
const computeDomeRadiusPx = (viewport: Viewport): number => {
  const { width, height } = getClearArea(viewport);
  const verticalRadiusPx = Math.max(height / 2 - CONTROL_ROW_HEIGHT_PX, 0.37 * height);
  return Math.round(clamp(Math.min(width / 2 - MARGIN_PX, verticalRadiusPx), 60, 340));
};

/** The sky as a hemisphere over the pin. The time and the map's camera move it without a render. */
export const SkyDome = (): ReactElement => {
  const cameraStore = useCameraStore();
  const radiusPx = useCamera((state) => computeDomeRadiusPx(state.viewport));
  const sizePx = 2 * (radiusPx + MARGIN_PX);
  const showsLightPollution = useSettingsStore((state) => state.showsLightPollution);
  const northOffsetDeg = useNorthOffsetDeg();
  const skyState = useSkyState(useObserver());

  const camera = useSharedValue<SkyCamera | null>(null);
  useEffect(() => {
    const updateCamera = (): void =>
      camera.set(createDomeCamera(cameraStore.getState().camera, radiusPx, sizePx));
    updateCamera();
    return cameraStore.subscribe(({ camera: { bearingDeg, pitchDeg } }, previous) => {
      if (bearingDeg !== previous.camera.bearingDeg || pitchDeg !== previous.camera.pitchDeg) updateCamera();
    });
  }, [camera, cameraStore, radiusPx, sizePx]);

  const guides = useMemo(
    () => ({
      lines: [createHorizonLine('galacticCenter', 0.5)],
      marks: createCompassMarks(4, northOffsetDeg),
    }),
    [northOffsetDeg],
  );
  const coveredRects = useCoveredRects(sizePx);

  return (
    <PinAnchor>
      <View
        accessible
        role="img"
        aria-label={t('sky.dome')}
        pointerEvents="none"
        style={{ width: sizePx, height: sizePx }}
      >
        <SkyCanvas
          camera={camera}
          state={skyState}
          guides={guides}
          showsStars
          backdropOpacity={showsLightPollution ? 0.2 : 0.86}
          coveredRects={coveredRects}
        />
      </View>
    </PinAnchor>
  );
};
