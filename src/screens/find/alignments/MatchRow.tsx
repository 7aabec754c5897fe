import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ColorDot } from '@/components/controls/ColorDot';
import { Icon } from '@/components/controls/Icon';
import { MoonDisc } from '@/components/drawings/MoonDisc';
import type { AlignmentMatch } from '@/domain/search/alignment-match';
import { computeMoonTiltDeg } from '@/domain/shot/disc-appearance';
import { formatAltitude } from '@/helpers/format-angle';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';
import { LIGHT_COLORS } from '@/theme/astronomy-colors';

const DISC_SIZE = 32;
const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-1';

interface MatchRowProps {
  match: AlignmentMatch;
  /** Whether terrain covers the disc. */
  isHidden: boolean;
  isPreviewed: boolean;
  onPress: (match: AlignmentMatch) => void;
}

export const MatchRow = ({ match, isHidden, isPreviewed, onPress }: MatchRowProps): ReactElement => {
  const { formatAzimuth, formatDate, formatTime } = useFormatter();
  const observer = useObserver();
  const { body, timeMs, azimuthDeg, altitudeDeg, light, moonPhase } = match;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(match)}
      className={`flex-row items-center gap-3 px-3.5 py-2.5 active:bg-raised ${isPreviewed ? 'bg-raised/60' : 'bg-transparent'}`}
    >
      {body === 'moon' ? (
        <MoonDisc
          size={DISC_SIZE}
          illuminationFraction={moonPhase.illuminationFraction}
          isWaxing={moonPhase.isWaxing}
          rotationDeg={computeMoonTiltDeg(observer, timeMs)}
        />
      ) : (
        <Icon name="white-balance-sunny" size={DISC_SIZE} color="sun" />
      )}
      <View className="flex-1">
        <View className={LINE_CLASSES}>
          <AppText variant="label">{formatDate(timeMs)}</AppText>
          <View className="flex-row items-center gap-1.5">
            <ColorDot color={LIGHT_COLORS[light]} />
            <AppText variant="caption">{t(`astronomy.light.${light}`)}</AppText>
          </View>
        </View>
        <View className={LINE_CLASSES}>
          <AppText variant="caption" color="secondary">
            {[formatTime(timeMs), formatAzimuth(azimuthDeg), formatAltitude(altitudeDeg)].join(' · ')}
          </AppText>
          {body === 'moon' && (
            <AppText variant="caption" color="secondary">
              {t('astronomy.illumination', { percent: Math.round(moonPhase.illuminationFraction * 100) })}
            </AppText>
          )}
        </View>
        {isHidden && (
          <AppText variant="caption" color="warning">
            {t('find.results.hidden')}
          </AppText>
        )}
      </View>
    </Pressable>
  );
};
