import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openMap } from '@/actions/navigation';
import { centerMapOnPin } from '@/actions/pin';
import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Icon, type IconName } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import type { ScoredEvent } from '@/domain/forecast/protocol';
import { findSunEvent } from '@/domain/forecast/sun-events';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';

import { ScoreRing } from './ScoreRing';

const RATINGS = ['poor', 'fair', 'good', 'great'] as const;

const FACTORS = [
  { name: 'upperCloud', icon: 'weather-partly-cloudy', someFromPercent: 15, heavyFromPercent: 85 },
  { name: 'lowCloud', icon: 'weather-fog', someFromPercent: 15, heavyFromPercent: 60 },
  { name: 'blockedLight', icon: 'weather-sunset', someFromPercent: 25, heavyFromPercent: 60 },
] as const satisfies { name: string; icon: IconName; someFromPercent: number; heavyFromPercent: number }[];

const getLevel = (
  percent: number,
  { someFromPercent, heavyFromPercent }: (typeof FACTORS)[number],
): 'none' | 'some' | 'heavy' => {
  if (percent >= heavyFromPercent) return 'heavy';
  return percent >= someFromPercent ? 'some' : 'none';
};

/** Each rating covers an equal part of the scores from 0 to 100. */
const getRating = (score: number): (typeof RATINGS)[number] =>
  RATINGS[Math.min(RATINGS.length - 1, Math.floor((score / 100) * RATINGS.length))]!;

interface ScoreCardProps {
  event: ScoredEvent;
}

export const ScoreCard = ({ event }: ScoreCardProps): ReactElement => {
  const { color, kind } = event;
  const { formatShortDate, formatTime } = useFormatter();
  // The time follows the observer height and refraction settings, as Details does.
  const timeMs = findSunEvent(useObserver(), event)?.timeMs ?? Date.parse(event.time);
  const showOnMap = (): void => {
    selectTime(timeMs);
    centerMapOnPin();
    openMap();
  };

  return (
    <ListCard>
      <ListRow
        leading={<ScoreRing score={color?.score ?? null} size={56} />}
        title={t(color ? `forecast.rating.${getRating(color.score)}` : 'forecast.noRating')}
        detail={`${t(`forecast.kind.${kind}`)} ${formatTime(timeMs)}\n${formatShortDate(timeMs)}`}
        hasChevron
        onPress={showOnMap}
      />
      <View className="gap-2 p-3.5">
        {!color && <AppText color="secondary">{t('forecast.noScore')}</AppText>}
        {color &&
          FACTORS.map((factor) => {
            const percent = color[`${factor.name}Percent`];
            return (
              <View key={factor.name} className="flex-row items-center gap-2.5">
                <Icon name={factor.icon} size={18} />
                <AppText className="flex-1">
                  {t(`forecast.reason.${factor.name}.${getLevel(percent, factor)}`)}
                </AppText>
                <AppText variant="caption" color="secondary">{`${percent}%`}</AppText>
              </View>
            );
          })}
      </View>
    </ListCard>
  );
};
