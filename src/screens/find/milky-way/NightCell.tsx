import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { MoonDisc } from '@/components/drawings/MoonDisc';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import type { ShootingNight } from '@/domain/search/milky-way-search';
import { HOUR_MS } from '@/domain/time/durations';
import { getLocalNightRange } from '@/domain/time/local-day';
import { getMidpointMs } from '@/domain/time/time-range';
import { formatNumber } from '@/helpers/format-number';
import { formatDuration } from '@/helpers/format-time';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { formatIsoDate } from '../format-iso-date';

/** White text keeps a contrast of 4.5 on the strongest tint. */
const MAX_TINT_OPACITY = 0.45;
const MIN_TINT_OPACITY = 0.06;

const formatShortDuration = (durationMs: number): string =>
  t('find.milkyWay.hours', { hours: formatNumber(Math.max(0.1, durationMs / HOUR_MS), 1) });

interface NightCellProps {
  isoDate: string;
  /** False for a date outside the coming year. */
  isSearched: boolean;
  night: ShootingNight | undefined;
  maxDurationMs: number;
  onPress: (night: ShootingNight) => void;
}

/** A date with its hours. A night with none shows the moon's phase, which is usually the reason. */
export const NightCell = ({
  isoDate,
  isSearched,
  night,
  maxDurationMs,
  onPress,
}: NightCellProps): ReactElement => {
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const isSouthern = usePinStore((state) => state.primary.lat < 0);
  const { illuminationFraction, isWaxing } = computeMoonPhase(
    getMidpointMs(getLocalNightRange(isoDate, timeZoneId)),
  );
  const date = formatIsoDate(isoDate);
  const duration = night ? formatDuration(night.durationMs) : t('find.milkyWay.none');

  return (
    <Pressable
      role="button"
      aria-label={isSearched ? t('find.milkyWay.day', { date, duration }) : date}
      disabled={!night}
      onPress={() => night && onPress(night)}
      className="min-h-11 items-center justify-center overflow-hidden rounded-control active:opacity-60 lg:min-h-28"
    >
      {night && (
        <View
          className="absolute inset-0 bg-galactic-center"
          style={{
            opacity: Math.max(MIN_TINT_OPACITY, (MAX_TINT_OPACITY * night.durationMs) / maxDurationMs),
          }}
        />
      )}
      {night?.durationMs === maxDurationMs && (
        <View className="absolute inset-0 rounded-control border-2 border-accent" />
      )}
      <AppText variant="label" color={night ? 'primary' : 'secondary'} maxFontSizeMultiplier={1.2}>
        {new Date(isoDate).getUTCDate()}
      </AppText>
      <View className="min-h-3.5 justify-center">
        {night && (
          <AppText variant="tab" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {formatShortDuration(night.durationMs)}
          </AppText>
        )}
        {!night && isSearched && (
          <MoonDisc
            size={12}
            illuminationFraction={illuminationFraction}
            isWaxing={isWaxing}
            rotationDeg={isSouthern ? 180 : 0}
          />
        )}
      </View>
    </Pressable>
  );
};
