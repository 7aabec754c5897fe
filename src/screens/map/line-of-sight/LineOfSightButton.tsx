import type { ReactElement } from 'react';

import { openLineOfSight } from '@/actions/secondary-pin';
import { IconButton } from '@/components/controls/IconButton';
import { t } from '@/i18n';
import { closeMapPanel, useMapViewStore } from '@/stores/map-view.store';

export const LineOfSightButton = (): ReactElement => {
  const isOpen = useMapViewStore((state) => state.panelId === 'lineOfSight');
  return (
    <IconButton
      icon="map-marker-distance"
      label={t('terrain.sight.title')}
      isActive={isOpen}
      onPress={isOpen ? closeMapPanel : openLineOfSight}
    />
  );
};
