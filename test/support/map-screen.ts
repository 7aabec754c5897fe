import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, press } from './render-app';

const FRAME_MS = 17;

export const getMapView = () => screen.UNSAFE_getAllByType(MapView).at(-1);

/** Returns the features that the native map is given for an overlay, or null when it is not mounted. */
export const getOverlayFeatures = (overlayId) =>
  screen.UNSAFE_queryAllByType(ShapeSource).find(({ props }) => props.id === overlayId)?.props.shape
    .features ?? null;

/** Returns the sun's, the moon's or the shadow's line at the selected time. */
export const findDayLine = (kind) =>
  getOverlayFeatures('day-lines').find(({ properties }) => properties.kind === kind);

export const longPressMap = async (lat, lon) => {
  act(() => getMapView().props.onLongPress({ geometry: { type: 'Point', coordinates: [lon, lat] } }));
  await advanceTime();
};

/** Drags a pan gesture from the first event to the last. */
export const drag = async (gestureTestId, startEvent, endEvent) => {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...endEvent },
      { state: State.END, ...endEvent },
    ]),
  );
  await advanceTime(FRAME_MS);
};

export const getDetails = () => within(screen.getByTestId('details'));

export const openDetails = async (tabName = 'Sun') => {
  await press('Show details');
  await press(tabName, 'tab');
  return getDetails();
};
