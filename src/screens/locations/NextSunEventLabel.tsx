import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { findNextSunEvent } from '@/domain/locations/next-sun-event';
import { findTimeZoneId } from '@/domain/time/time-zone';
import type { Coordinates } from '@/domain/types';
import { createTimeFormatter } from '@/helpers/format-time';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

interface NextSunEventLabelProps {
  coordinates: Coordinates;
}

/** The next sunrise or sunset from now, in the local time at `coordinates`. */
export const NextSunEventLabel = ({ coordinates: { lat, lon } }: NextSunEventLabelProps): ReactElement => {
  const { uses24HourClock } = useServices().device;
  const heightAboveGroundM = useSettingsStore((state) => state.observerHeightM);
  const refraction = useSettingsStore((state) => state.refraction);
  const nowMs = useCurrentMinuteMs();
  const event = useMemo(
    () => findNextSunEvent({ lat, lon, heightAboveGroundM, refraction }, nowMs),
    [lat, lon, heightAboveGroundM, refraction, nowMs],
  );
  const eventName = t(`locations.sunEvent.${event.kind}`);

  return (
    <View className="-mr-3 items-end">
      <AppText
        variant="caption"
        color={event.timeMs === null ? 'sun' : event.kind}
        maxFontSizeMultiplier={1.3}
      >
        {event.timeMs === null ? t('locations.sun') : eventName}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {event.timeMs === null
          ? eventName
          : createTimeFormatter(findTimeZoneId({ lat, lon }), uses24HourClock).formatTime(event.timeMs)}
      </AppText>
    </View>
  );
};
