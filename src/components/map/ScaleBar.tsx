import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { computeMetersPerPixel } from '@/domain/geodesy/map-camera';
import { chooseScaleLength } from '@/helpers/format-length';
import { useSettingsStore } from '@/stores/settings.store';

import { AppText } from '../controls/AppText';
import { useCamera } from './camera-context';

const MAX_WIDTH_PX = 84;

export const ScaleBar = (): ReactElement => {
  const units = useSettingsStore((state) => state.units);
  const { label, widthPx } = useCamera(
    useShallow(({ camera }) => {
      const metersPerPixel = computeMetersPerPixel(camera.center.lat, camera.zoom);
      const scale = chooseScaleLength(MAX_WIDTH_PX * metersPerPixel, units);
      return { label: scale.label, widthPx: Math.round(scale.lengthM / metersPerPixel) };
    }),
  );
  return (
    <View
      pointerEvents="none"
      className="h-4 rounded-b-sm border border-t-0 border-primary/90 bg-screen/90"
      style={{ width: widthPx }}
    >
      <AppText
        variant="tab"
        allowFontScaling={false}
        className="absolute left-0.5 w-20"
        style={{ fontSize: 10 }}
      >
        {label}
      </AppText>
    </View>
  );
};
