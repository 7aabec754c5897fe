import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ArAccess, ArFailure } from '@/actions/ar-access';
import { goBack } from '@/actions/navigation';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Spinner } from '@/components/controls/Spinner';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

const FAILURES = {
  cameraDenied: { icon: 'camera-off-outline', messages: 'ar.failure.cameraDenied' },
  cameraFailed: { icon: 'camera-off-outline', messages: 'ar.failure.cameraFailed' },
  noCompass: { icon: 'compass-off-outline', messages: 'ar.failure.noCompass' },
  permissionDenied: { icon: 'map-marker-off-outline', messages: 'ar.failure.permissionDenied' },
  servicesOff: { icon: 'crosshairs-off', messages: 'position.failure.servicesOff' },
  noFix: { icon: 'crosshairs-question', messages: 'position.failure.noFix' },
} as const satisfies Record<ArFailure, { icon: IconName; messages: string }>;

interface FailureActionProps {
  failure: ArFailure;
  onRetry: () => void;
}

const FailureAction = ({ failure, onRetry }: FailureActionProps): ReactElement => {
  const { openSystemSettings } = useServices().device;
  if (failure === 'noCompass') return <ActionButton label={t('ar.backToMap')} onPress={goBack} />;
  if (openSystemSettings && (failure === 'cameraDenied' || failure === 'permissionDenied'))
    return <ActionButton label={t('common.openSettings')} onPress={() => void openSystemSettings()} />;
  return <ActionButton label={t('common.retry')} onPress={onRetry} />;
};

interface ArNoticeProps {
  access: Exclude<ArAccess, { status: 'ready' }>;
  onRetry: () => void;
  /** Null when something other than a position is missing. */
  onUsePin: (() => void) | null;
}

/** Says what AR is waiting for, or why it cannot start. */
export const ArNotice = ({ access, onRetry, onUsePin }: ArNoticeProps): ReactElement => {
  const pinButton = onUsePin && (
    <ActionButton variant="secondary" label={t('ar.usePin')} onPress={onUsePin} />
  );
  return (
    <Screen kind="pushed" title={t('ar.title')}>
      <ScreenScrollView>
        {access.status === 'failed' ? (
          <EmptyState
            title={t(`${FAILURES[access.failure].messages}.title`)}
            message={t(`${FAILURES[access.failure].messages}.message`)}
            illustration={
              <View className="h-24 w-24 items-center justify-center rounded-full bg-surface">
                <Icon name={FAILURES[access.failure].icon} size={44} color="accent" />
              </View>
            }
          >
            <FailureAction failure={access.failure} onRetry={onRetry} />
            {pinButton}
          </EmptyState>
        ) : (
          <View className="grow items-center justify-center gap-4">
            <Spinner />
            <AppText color="secondary">{t(`ar.${access.status}`)}</AppText>
            {pinButton}
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
