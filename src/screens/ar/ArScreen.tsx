import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { ArService } from '@/services/ar.service';
import { usePinStore } from '@/stores/pin.store';

import { ArNotice } from './ArNotice';
import { ArView } from './ArView';
import { useArAccess } from './use-ar-access';

interface ArSessionProps {
  ar: ArService;
}

const ArSession = ({ ar }: ArSessionProps): ReactElement => {
  const { access, retry, reportCameraError } = useArAccess(ar);
  const pin = usePinStore((state) => state.primary);
  const [prefersPin, setPrefersPin] = useState(false);
  const lacksOnlyFix =
    access.status === 'locating' ||
    (access.status === 'failed' && (access.failure === 'noFix' || access.failure === 'servicesOff'));

  if (access.status === 'ready' || (lacksOnlyFix && prefersPin)) {
    return (
      <ArView
        ar={ar}
        position={access.status === 'ready' ? access.position : pin}
        hasFix={access.status === 'ready'}
        onCameraError={reportCameraError}
      />
    );
  }
  return (
    <ArNotice access={access} onRetry={retry} onUsePin={lacksOnlyFix ? () => setPrefersPin(true) : null} />
  );
};

export const ArScreen = (): ReactElement => {
  const { ar } = useServices();
  return ar ? <ArSession ar={ar} /> : <Redirect href="/" />;
};
