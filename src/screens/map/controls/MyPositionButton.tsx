import type { ReactElement } from 'react';
import { View } from 'react-native';

import { movePinToMyPosition } from '@/actions/position';
import { IconButton } from '@/components/controls/IconButton';
import { Spinner } from '@/components/controls/Spinner';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { usePositionStore } from '@/stores/position.store';

export const MyPositionButton = (): ReactElement => {
  const services = useServices();
  const isLocating = usePositionStore((state) => state.isLocating);
  const failure = usePositionStore((state) => state.failure);
  const locate = (): void => void movePinToMyPosition(services);
  const openSettings = failure === 'permissionDenied' ? services.device.openSystemSettings : null;

  return (
    <>
      {isLocating ? (
        <View className="h-11 w-11 items-center justify-center rounded-full border border-raised bg-surface/95">
          <Spinner label={t('position.locating')} />
        </View>
      ) : (
        <IconButton variant="floating" icon="crosshairs-gps" label={t('position.locate')} onPress={locate} />
      )}
      {failure && (
        <ConfirmSheet
          title={t(`position.failure.${failure}.title`)}
          message={t(`position.failure.${failure}.message`)}
          confirmLabel={t(openSettings ? 'common.openSettings' : 'common.retry')}
          onConfirm={openSettings ? () => void openSettings() : locate}
          onClose={() => usePositionStore.setState({ failure: null })}
        />
      )}
    </>
  );
};
