import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { SkyCanvas } from '@/components/sky/SkyCanvas';
import { useSkyState } from '@/components/sky/use-sky-state';
import type { TimelineSource } from '@/components/timeline/timeline-source';
import { getClearArea, type Viewport } from '@/domain/geodesy/map-camera';
import type { Body } from '@/domain/types';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

import { createArGuides } from './ar-guides';
import { TargetPointer } from './TargetPointer';
import type { ArCamera } from './use-ar-camera';

/** The three round buttons above the panel, with their margins. */
const SIDE_CONTROLS_SIZE = { width: 60, height: 160 };

interface ArOverlayProps extends Pick<ArCamera, 'camera' | 'declinationDeg'> {
  source: TimelineSource;
  bodies: Body[];
  target: Body;
  /** Memoize it. */
  viewport: Viewport;
  hasButtonsAbovePanel: boolean;
}

/** Everything that is drawn over the camera's picture and follows the sensor. */
export const ArOverlay = ({
  camera,
  declinationDeg,
  source,
  bodies,
  target,
  viewport,
  hasButtonsAbovePanel,
}: ArOverlayProps): ReactElement => {
  const formatter = useFormatter();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const northOffsetDeg = useSettingsStore((state) => (state.northRef === 'magnetic' ? declinationDeg : null));
  const skyState = useSkyState(source.observer);
  const guides = useMemo(
    () => createArGuides({ source, bodies, timeZoneId, northOffsetDeg, formatter }),
    [source, bodies, timeZoneId, northOffsetDeg, formatter],
  );
  const coveredRects = useDerivedValue(() => {
    const { width, height, insets } = viewport;
    const buttonsRect = {
      x: width - SIDE_CONTROLS_SIZE.width,
      y: height - insets.bottom - SIDE_CONTROLS_SIZE.height,
      ...SIDE_CONTROLS_SIZE,
    };
    return [
      { x: 0, y: 0, width, height: insets.top },
      { x: 0, y: height - insets.bottom, width, height: insets.bottom },
      ...(hasButtonsAbovePanel ? [buttonsRect] : []),
    ];
  });

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <SkyCanvas
        camera={camera}
        state={skyState}
        guides={guides}
        showsStars={bodies.includes('galacticCenter')}
        backdropOpacity={0.25}
        coveredRects={coveredRects}
      />
      <TargetPointer camera={camera} state={skyState} target={target} area={getClearArea(viewport)} />
    </View>
  );
};
