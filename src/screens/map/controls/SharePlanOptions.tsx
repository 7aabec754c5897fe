import { type ReactElement, useState } from 'react';

import { copyLink, shareLink } from '@/actions/share-plan';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { createPlanPath } from '@/domain/plan-link';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

/** The scheme in app.config.js. */
const APP_LINK_PREFIX = 'ridgelight:/';

interface SharePlanOptionsProps {
  onClose: () => void;
}

export const SharePlanOptions = ({ onClose }: SharePlanOptionsProps): ReactElement => {
  const services = useServices();
  const { formatDate, formatTime, formatTimeZone } = useFormatter();
  const name = usePinName();
  const pin = usePinStore((state) => state.primary);
  // Read once, so that the link does not change while the map follows the clock.
  const [timeMs] = useState(() => useTimeStore.getState().selectedTimeMs);
  const path = createPlanPath({ ...pin, timeMs, name });
  const appLink = `${APP_LINK_PREFIX}${path}`;
  const link = services.server ? `${services.server.url}${path}` : appLink;

  const copyAndClose = (text: string): void => void copyLink(services, text).then(onClose);

  return (
    <>
      <Card>
        <ListRow
          title={name}
          detail={`${formatDate(timeMs)} · ${formatTime(timeMs)} · ${formatTimeZone(timeMs)}`}
          leading={<Icon name="map-marker" color="primaryPin" />}
        />
      </Card>
      <AppText color="secondary">{t('companion.share.message')}</AppText>
      <ActionButton
        icon="link-variant"
        label={t('companion.share.copy')}
        onPress={() => copyAndClose(link)}
      />
      {services.handoff.shareText && (
        // The sheet closes afterwards, because iOS cannot present from a modal that is closing.
        <ActionButton
          variant="secondary"
          icon="share-variant-outline"
          label={t('companion.share.send')}
          onPress={() => void shareLink(services, link).then(onClose)}
        />
      )}
      {link !== appLink && (
        <ActionButton
          variant="secondary"
          icon="cellphone"
          label={t('companion.share.copyAppLink')}
          onPress={() => copyAndClose(appLink)}
        />
      )}
    </>
  );
};
