import { useCamera } from '@/components/map/camera-context';
import { getClearArea } from '@/domain/geodesy/map-camera';

const MIN_REGULAR_HEIGHT_PX = 260;

/** Returns whether the map is so low that full-size controls would cover the dome or the pin. */
export const useIsMapCompact = (): boolean =>
  useCamera(({ viewport }) => getClearArea(viewport).height < MIN_REGULAR_HEIGHT_PX);
