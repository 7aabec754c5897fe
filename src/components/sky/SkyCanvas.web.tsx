import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';

import { Chip } from '../controls/Chip';
import { Spinner } from '../controls/Spinner';
import type { SkyCanvasProps } from './sky-canvas-props';

type Loading = { status: 'loading' | 'failed' } | { status: 'ready'; Canvas: ComponentType<SkyCanvasProps> };

/** Skia's modules read CanvasKit when they are evaluated, so they are imported after it has loaded. */
const loadCanvas = async (): Promise<ComponentType<SkyCanvasProps>> => {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  return (await import('./SkiaSkyCanvas')).SkiaSkyCanvas;
};

export const SkyCanvas = (props: SkyCanvasProps): ReactElement => {
  const [loading, setLoading] = useState<Loading>({ status: 'loading' });
  useEffect(() => {
    loadCanvas().then(
      (Canvas) => setLoading({ status: 'ready', Canvas }),
      () => setLoading({ status: 'failed' }),
    );
  }, []);

  if (loading.status === 'ready') return <loading.Canvas {...props} />;
  return (
    <View className="absolute inset-0 items-center justify-center pt-16">
      {loading.status === 'loading' ? (
        <Spinner label={t('sky.loading')} />
      ) : (
        <Chip variant="floating" dotColor="danger" label={t('sky.loadFailed')} />
      )}
    </View>
  );
};
