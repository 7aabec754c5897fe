import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import { useCamera } from '@/components/map/camera-context';
import { computeDestination } from '@/domain/geodesy/geodesic';
import { computeMetersPerPixel } from '@/domain/geodesy/map-camera';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import type { ColorToken } from '@/theme/palette';

import { layOutEventLabels } from './event-label-layout';
import { useEventLabels } from './use-event-labels';

interface EventLabelProps {
  label: string;
  color: ColorToken;
  timeMs: number;
  widthPx: number;
}

const EventLabel = memo(function EventLabel({
  label,
  color,
  timeMs,
  widthPx,
}: EventLabelProps): ReactElement {
  const palette = usePalette();
  const time = useFormatter().formatTime(timeMs);
  return (
    <Pressable
      role="button"
      aria-label={t('map.goToEvent', { event: label, time })}
      onPress={() => selectTime(timeMs)}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className="h-6 items-center justify-center rounded-full border bg-surface"
        style={{ width: widthPx, borderColor: palette[color] }}
      >
        <AppText variant="caption" color={color} allowFontScaling={false}>
          {time}
        </AppText>
      </View>
    </Pressable>
  );
});

/** The time of each rise and set, on its line. A tap selects that time. */
export const EventLabels = (): ReactElement => {
  const { events, layoutInput } = useEventLabels();
  const { pin, labelWidthPx } = layoutInput;
  const radiiPx = useCamera(useShallow((frame) => layOutEventLabels(frame, layoutInput).radiiPx));
  const metersPerPixel = useCamera(({ camera }) => computeMetersPerPixel(pin.lat, camera.zoom));

  return (
    <>
      {events.map(({ key, label, color, azimuthDeg, timeMs }, index) => {
        const radiusPx = radiiPx[index];
        if (!radiusPx) return null;
        return (
          <AnchoredOverlay
            key={key}
            coordinates={computeDestination(pin, azimuthDeg, radiusPx * metersPerPixel)}
            interaction="press"
          >
            <EventLabel label={label} color={color} timeMs={timeMs} widthPx={labelWidthPx} />
          </AnchoredOverlay>
        );
      })}
    </>
  );
};
