import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/controls/AppText';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import { useCamera } from '@/components/map/camera-context';
import { TOP_ANCHOR } from '@/components/map/map-props';
import { projectToViewport, type ScreenRect } from '@/domain/geodesy/map-camera';
import type { LocationCluster } from '@/domain/locations/cluster-locations';
import type { Location } from '@/domain/locations/location';
import { translateRect } from '@/domain/math/rect';
import { usePinLocation } from '@/hooks/use-pin-location';

import { layOutEventLabels } from '../labels/event-label-layout';
import { selectLabeledPoints } from '../labels/point-label-layout';
import { useEventLabels } from '../labels/use-event-labels';

const MAX_NAME_WIDTH_PX = 120;
const CHARACTER_WIDTH_PX = 7;
const NAME_PADDING_PX = 16;
/** Relative to the marker's center. It ends above the marker's own name. */
const MARKER_RECT: ScreenRect = { x: -14, y: -14, width: 28, height: 26 };

const estimateNameRect = ({ name }: Location): ScreenRect => {
  const width = Math.min(MAX_NAME_WIDTH_PX, NAME_PADDING_PX + CHARACTER_WIDTH_PX * name.length);
  return { x: -width / 2, y: 13, width, height: 18 };
};

const LocationName = memo(function LocationName({ location }: { location: Location }): ReactElement {
  return (
    <AnchoredOverlay coordinates={location} anchor={TOP_ANCHOR} interaction="none">
      <View collapsable={false} pointerEvents="none" className="pt-3">
        <View className="rounded-full bg-surface/90 px-2 py-0.5" style={{ maxWidth: MAX_NAME_WIDTH_PX }}>
          <AppText variant="tab" numberOfLines={1} allowFontScaling={false}>
            {location.name}
          </AppText>
        </View>
      </View>
    </AnchoredOverlay>
  );
});

interface LocationNamesProps {
  /** In order of precedence. */
  clusters: LocationCluster[];
}

/** Names the single locations whose labels cover no marker, pin, event label or control. */
export const LocationNames = ({ clusters }: LocationNamesProps): ReactElement[] => {
  const { layoutInput } = useEventLabels();
  // The top bar already names the location under the pin.
  const pinLocation = usePinLocation();
  const candidates = clusters
    .filter(({ members }) => members.length === 1 && members[0] !== pinLocation)
    .map(({ members }) => members[0]);

  const namedLocations = useCamera(
    useShallow((frame) =>
      selectLabeledPoints(frame, candidates, estimateNameRect, [
        ...layOutEventLabels(frame, layoutInput).occupiedRects,
        ...clusters.map(({ members }) =>
          translateRect(MARKER_RECT, projectToViewport(frame.camera, frame.viewport, members[0])),
        ),
      ]),
    ),
  );
  return namedLocations.map((location) => <LocationName key={location.id} location={location} />);
};
