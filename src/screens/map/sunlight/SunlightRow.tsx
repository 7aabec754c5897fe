import type { ReactElement } from 'react';

import { Icon } from '@/components/controls/Icon';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { t } from '@/i18n';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { useSunlightStore } from '@/stores/sunlight.store';

/** Offline, the overlay can be switched off but not on. */
export const SunlightRow = (): ReactElement => {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const isEnabled = useSunlightStore((state) => state.isEnabled);
  return (
    <ToggleRow
      leading={<Icon name="sun-angle-outline" />}
      title={t('terrain.sunlight.title')}
      detail={t(isOnline ? 'terrain.sunlight.detail' : 'common.needsConnection')}
      isOn={isEnabled}
      isDisabled={!isOnline && !isEnabled}
      onChange={(isOn) => useSunlightStore.setState({ isEnabled: isOn })}
    />
  );
};
