import { computeDestination } from '@/domain/geodesy/geodesic';
import {
  computeFittingCamera,
  computeMetersPerPixel,
  getClearArea,
  projectToViewport,
} from '@/domain/geodesy/map-camera';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';
import { mainCameraStore } from '@/stores/camera.store';
import { closeMapPanel, showMapPanel } from '@/stores/map-view.store';
import { usePinStore } from '@/stores/pin.store';

import { movePin } from './pin';
import { showToast } from './toast';

/** A fraction of the map's clear width, which keeps a new pin out from under the tool column. */
const INITIAL_OFFSET_FRACTION = 0.27;
/** The room that a pin's drawing takes around its tip. */
const PIN_EXTENT_PX = { side: 16, above: 44, below: 8 };

export const setSecondaryPin = ({ lat, lon }: Coordinates): void =>
  usePinStore.setState({ secondary: { lat, lon } });

export const setSubjectHeight = (subjectHeightM: number): void => usePinStore.setState({ subjectHeightM });

/** Shows the line-of-sight panel. A missing secondary pin is placed to the right of the primary one. */
export const openLineOfSight = (): void => {
  const { primary, secondary } = usePinStore.getState();
  if (!secondary) {
    const { camera, viewport } = mainCameraStore.getState();
    const offsetPx = INITIAL_OFFSET_FRACTION * getClearArea(viewport).width;
    const distanceM = offsetPx * computeMetersPerPixel(primary.lat, camera.zoom);
    setSecondaryPin(computeDestination(primary, camera.bearingDeg + 90, distanceM));
  }
  showMapPanel('lineOfSight');
};

/** A locked primary pin refuses the swap. */
export const swapPins = (): void => {
  const { primary, secondary } = usePinStore.getState();
  if (!secondary) return;
  movePin(secondary);
  if (usePinStore.getState().primary === primary) return;
  // Undoing the move alone would put both pins on one spot.
  usePinStore.setState({ secondary: primary, previous: null });
};

export const removeSecondaryPin = (): void => {
  const { secondary, subjectHeightM } = usePinStore.getState();
  closeMapPanel();
  usePinStore.setState({ secondary: null, subjectHeightM: 0 });
  showToast({
    kind: 'info',
    title: t('terrain.sight.removed'),
    action: { label: t('common.undo'), onPress: () => usePinStore.setState({ secondary, subjectHeightM }) },
  });
};

export const fitMapToPins = (): void => {
  const { primary, secondary } = usePinStore.getState();
  const { viewport, requestCamera } = mainCameraStore.getState();
  if (secondary) requestCamera(computeFittingCamera([primary, secondary], viewport));
};

/** Moves the camera only if a panel or the screen's edge hides one of the pins. */
export const revealBothPins = (): void => {
  const { primary, secondary } = usePinStore.getState();
  const { camera, viewport } = mainCameraStore.getState();
  const area = getClearArea(viewport);
  const isVisible = (pin: Coordinates): boolean => {
    const { x, y } = projectToViewport(camera, viewport, pin);
    const { side, above, below } = PIN_EXTENT_PX;
    return (
      x > area.x + side &&
      x < area.x + area.width - side &&
      y > area.y + above &&
      y < area.y + area.height - below
    );
  };
  if (secondary && ![primary, secondary].every(isVisible)) fitMapToPins();
};
