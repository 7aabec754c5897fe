import { useCamera } from '@/components/map/camera-context';
import { getClearArea } from '@/domain/geodesy/map-camera';

const MIN_REGULAR_HEIGHT_PX = 320;

/** Returns whether the map is so low that a row of controls would cover the ring or the dome. */
export const useIsMapCompact = (): boolean =>
  useCamera(({ viewport }) => getClearArea(viewport).height < MIN_REGULAR_HEIGHT_PX);
