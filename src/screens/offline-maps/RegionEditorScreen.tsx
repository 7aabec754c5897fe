import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { BaseMap } from '@/components/map/BaseMap';
import { NO_INSETS } from '@/components/map/map-props';
import type { OfflineStyleType } from '@/domain/offline/offline-region';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';
import { createCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { FRAME_MARGIN, RegionForm } from './RegionForm';

const INITIAL_ZOOM = 10.5;

export const RegionEditorScreen = (): ReactElement => {
  const isWide = useIsWideLayout();
  const [cameraStore] = useState(() =>
    createCameraStore({ center: usePinStore.getState().primary, zoom: INITIAL_ZOOM }),
  );
  const [styleType, setStyleType] = useState<OfflineStyleType>('street');

  return (
    <Screen isFullWidth kind="pushed" title={t('offline.add')} subtitle={t('offline.editor.subtitle')}>
      <View className={`flex-1 gap-3 px-4 pb-3 ${isWide ? 'flex-row' : 'flex-col'}`}>
        <View className="min-h-40 flex-1 overflow-hidden rounded-card">
          <BaseMap
            mapType={styleType === 'street' ? 'standard' : 'cycleTopo'}
            cameraStore={cameraStore}
            insets={NO_INSETS}
          />
          <View
            pointerEvents="none"
            className="absolute rounded-control border-2 border-accent"
            style={{ inset: FRAME_MARGIN }}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" className={`grow-0 ${isWide ? 'w-72' : 'w-full'}`}>
          <RegionForm cameraStore={cameraStore} styleType={styleType} onStyleTypeChange={setStyleType} />
        </ScrollView>
      </View>
    </Screen>
  );
};
