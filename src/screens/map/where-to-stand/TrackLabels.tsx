import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectTrackPoint } from '@/actions/find';
import { AppText } from '@/components/controls/AppText';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import { useCamera } from '@/components/map/camera-context';
import { TOP_ANCHOR } from '@/components/map/map-props';
import { measureGeodesic } from '@/domain/geodesy/geodesic';
import type { TrackPoint } from '@/domain/shot/observer-track';
import type { Coordinates } from '@/domain/types';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { listCoveredRects } from '../labels/covered-rects';
import { selectLabeledPoints } from '../labels/point-label-layout';
import { useLabelObstacles } from '../labels/use-label-obstacles';
import { useTimeLabelWidthPx } from '../labels/use-time-label-width';

const LABEL_GAP_PX = 4;

const sortByDistance = (points: TrackPoint[], origin: Coordinates): TrackPoint[] =>
  points
    .map((point) => ({ point, distanceM: measureGeodesic(origin, point).distanceM }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ point }) => point);

interface TrackLabelsProps {
  points: TrackPoint[];
}

/** The times of the track's points, starting with those nearest the pin. A tap selects the point. */
export const TrackLabels = ({ points }: TrackLabelsProps): ReactElement[] => {
  const { formatTime } = useFormatter();
  const pin = usePinStore((state) => state.primary);
  const obstacles = useLabelObstacles();
  const width = useTimeLabelWidthPx() + 2 * LABEL_GAP_PX;
  const labelRect = { x: -width / 2, y: LABEL_GAP_PX, width, height: 30 };
  const candidates = useMemo(() => sortByDistance(points, pin), [points, pin]);
  const labeledPoints = useCamera(
    useShallow((frame) =>
      selectLabeledPoints(frame, candidates, () => labelRect, listCoveredRects(frame, obstacles)),
    ),
  );

  return labeledPoints.map((point) => (
    <AnchoredOverlay key={point.timeMs} coordinates={point} anchor={TOP_ANCHOR} interaction="press">
      <Pressable
        collapsable={false}
        role="button"
        aria-label={t('shot.stand.point', { time: formatTime(point.timeMs) })}
        onPress={() => selectTrackPoint(point)}
        className="min-h-11 pt-1.5 active:opacity-60"
      >
        <View className="rounded-full border border-raised bg-surface/95 px-2 py-0.5">
          <AppText variant="caption" numberOfLines={1} allowFontScaling={false}>
            {formatTime(point.timeMs)}
          </AppText>
        </View>
      </Pressable>
    </AnchoredOverlay>
  ));
};
