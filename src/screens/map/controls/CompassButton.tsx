import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { enableAutoRotate, resetToNorthUp, rotateMapWithCompass } from '@/actions/position';
import { IconButton } from '@/components/controls/IconButton';
import { useCamera } from '@/components/map/camera-context';
import { useServices } from '@/hooks/use-services';
import { useVisibleEffect } from '@/hooks/use-visible-effect';
import { t } from '@/i18n';
import { usePositionStore } from '@/stores/position.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Starts compass rotation on a north-up map. On a turned or tilted map it points north, and turns the map back. */
export const CompassButton = (): ReactElement | null => {
  const services = useServices();
  const hasMagnetometer = usePositionStore((state) => state.hasMagnetometer);
  const isRotating = useSettingsStore((state) => state.autoRotate) && hasMagnetometer;
  const bearingDeg = useCamera((state) => Math.round(state.camera.bearingDeg) % 360);
  const isTilted = useCamera((state) => state.camera.pitchDeg > 1);

  useVisibleEffect(
    useCallback(() => (isRotating ? rotateMapWithCompass(services) : undefined), [isRotating, services]),
  );

  if (isRotating || bearingDeg !== 0 || isTilted) {
    return (
      <View pointerEvents="box-none" style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <IconButton
          variant="floating"
          icon="navigation"
          color={isRotating ? 'accent' : 'primaryPin'}
          label={t('position.northUp')}
          onPress={resetToNorthUp}
        />
      </View>
    );
  }
  if (!hasMagnetometer) return null;
  return (
    <IconButton
      variant="floating"
      icon="compass-outline"
      label={t('position.autoRotate')}
      onPress={() => void enableAutoRotate(services)}
    />
  );
};
