import { useMemo } from 'react';

import { describeCoordinates } from '@/helpers/describe-coordinates';
import { usePinStore } from '@/stores/pin.store';

export const usePinName = (): string => {
  const primary = usePinStore((state) => state.primary);
  const placeName = usePinStore((state) => state.placeName);
  return useMemo(() => placeName ?? describeCoordinates(primary), [placeName, primary]);
};
