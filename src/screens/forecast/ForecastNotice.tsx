import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Card } from '@/components/controls/Card';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Spinner } from '@/components/controls/Spinner';
import { EmptyState } from '@/components/layout/EmptyState';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { t } from '@/i18n';

const STATE_ICONS = {
  notCovered: 'map-marker-off-outline',
  noForecast: 'cloud-question-outline',
  noEvents: 'weather-night',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
} satisfies Record<string, IconName>;

interface ForecastNoticeProps {
  state: keyof typeof STATE_ICONS | 'loading';
  onRetry: () => void;
}

/** Replaces the scores when there are none. */
export const ForecastNotice = ({ state, onRetry }: ForecastNoticeProps): ReactElement => {
  const showsIcon = !useIsShortWindow();
  return (
    <Card className="grow justify-center px-4">
      {state === 'loading' ? (
        <Spinner />
      ) : (
        <EmptyState
          illustration={showsIcon && <Icon name={STATE_ICONS[state]} size={40} />}
          title={t(`forecast.state.${state}.title`)}
          message={t(`forecast.state.${state}.message`)}
        >
          {(state === 'failed' || state === 'noForecast') && (
            <ActionButton variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
          )}
        </EmptyState>
      )}
    </Card>
  );
};
