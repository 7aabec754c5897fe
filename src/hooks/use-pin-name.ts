import { useMemo } from 'react';

import { describeCoordinates } from '@/helpers/describe-coordinates';
import { usePinStore } from '@/stores/pin.store';

import { usePinLocation } from './use-pin-location';

/** Names the pin after its saved location, the place that it was sent to, or the nearest town. */
export const usePinName = (): string => {
  const primary = usePinStore((state) => state.primary);
  const placeName = usePinStore((state) => state.placeName);
  const knownName = usePinLocation()?.name ?? placeName;
  return useMemo(() => knownName ?? describeCoordinates(primary), [knownName, primary]);
};
