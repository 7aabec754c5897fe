import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { openEclipse } from '@/actions/event-navigation';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { EclipseIcon } from '@/components/drawings/EclipseIcon';
import { listEclipses } from '@/domain/eclipse/catalog';
import { computeLocalEclipse } from '@/domain/eclipse/local-circumstances';
import { roundToMinute } from '@/domain/time/durations';
import { describeEclipseRegion } from '@/helpers/describe-eclipse';
import { formatCountdown } from '@/helpers/format-countdown';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { VisibilityBadge } from './VisibilityBadge';

export const NextEclipseCard = (): ReactElement | null => {
  const palette = usePalette();
  const { formatShortDate } = useFormatter();
  const nowMs = useCurrentMinuteMs();
  const pin = usePinStore((state) => state.primary);
  const eclipse = listEclipses().find(({ model }) => model.range.endMs > nowMs);
  if (!eclipse) return null;

  const localEclipse = computeLocalEclipse(eclipse, pin);
  const { timeMs } = localEclipse;
  return (
    <Pressable
      role="button"
      onPress={() => openEclipse(eclipse.id)}
      className="overflow-hidden rounded-card active:opacity-70"
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="next-eclipse">
              <Stop offset={0} stopColor={palette.bandAstronomical} />
              <Stop offset={0.8} stopColor={palette.surface} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#next-eclipse)" />
        </Svg>
      </View>
      <View className="flex-row items-center gap-3 py-3.5 pl-3.5 pr-2">
        <EclipseIcon type={eclipse.type} size={60} />
        <View className="flex-1">
          <AppText variant="caption" color="galacticCenter">
            {roundToMinute(timeMs) > nowMs
              ? t('events.countdown', { countdown: formatCountdown(timeMs, nowMs) })
              : t('events.today')}
          </AppText>
          <AppText variant="heading">{t(`eclipse.title.${eclipse.type}`)}</AppText>
          <AppText variant="caption" color="secondary">
            {`${formatShortDate(timeMs)} · ${describeEclipseRegion(eclipse)}`}
          </AppText>
          <VisibilityBadge localEclipse={localEclipse} />
        </View>
        <Icon name="chevron-right" size={20} />
      </View>
    </Pressable>
  );
};
