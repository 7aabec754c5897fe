import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import type { OfflineStyleType } from '@/domain/offline/offline-region';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';
import { createCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { RegionForm } from './RegionForm';
import { RegionMap } from './RegionMap';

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
        <RegionMap cameraStore={cameraStore} styleType={styleType} />
        <ScrollView keyboardShouldPersistTaps="handled" className={`grow-0 ${isWide ? 'w-72' : 'w-full'}`}>
          <RegionForm cameraStore={cameraStore} styleType={styleType} onStyleTypeChange={setStyleType} />
        </ScrollView>
      </View>
    </Screen>
  );
};
