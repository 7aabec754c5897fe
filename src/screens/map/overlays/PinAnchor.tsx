import type { ReactElement } from 'react';

import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import { usePinStore } from '@/stores/pin.store';

interface PinAnchorProps {
  children: ReactElement;
}

/** Keeps a drawing centered on the primary pin. A drag moves it without rendering it again. */
export const PinAnchor = ({ children }: PinAnchorProps): ReactElement => (
  <AnchoredOverlay coordinates={usePinStore((state) => state.primary)} interaction="none">
    {children}
  </AnchoredOverlay>
);
