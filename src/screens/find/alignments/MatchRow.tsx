import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { MoonDisc } from '@/components/drawings/MoonDisc';
import type { AlignmentMatch } from '@/domain/search/alignment-match';
import { computeMoonTiltDeg } from '@/domain/shot/disc-appearance';
import { formatAltitude } from '@/helpers/format-angle';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';
import { LIGHT_COLORS } from '@/theme/astronomy-colors';

const DISC_SIZE = 32;

interface MatchRowProps {
  match: AlignmentMatch;
  /** Whether terrain covers the disc. */
  isHidden: boolean;
  onPress: (match: AlignmentMatch) => void;
}

export const MatchRow = ({ match, isHidden, onPress }: MatchRowProps): ReactElement => {
  const { formatAzimuth, formatDate, formatTime } = useFormatter();
  const observer = useObserver();
  const { body, timeMs, azimuthDeg, altitudeDeg, light, moonPhase } = match;
  return (
    <ListRow
      title={formatDate(timeMs)}
      detail={[formatTime(timeMs), formatAzimuth(azimuthDeg), formatAltitude(altitudeDeg)].join(' · ')}
      badge={
        isHidden && (
          <AppText variant="caption" color="warning">
            {t('find.results.hidden')}
          </AppText>
        )
      }
      leading={
        body === 'moon' ? (
          <MoonDisc
            size={DISC_SIZE}
            illuminationFraction={moonPhase.illuminationFraction}
            isWaxing={moonPhase.isWaxing}
            rotationDeg={computeMoonTiltDeg(observer, timeMs)}
          />
        ) : (
          <Icon name="white-balance-sunny" size={DISC_SIZE} color="sun" />
        )
      }
      value={
        <View className="items-end gap-0.5">
          <Chip dotColor={LIGHT_COLORS[light]} label={t(`astronomy.light.${light}`)} />
          {body === 'moon' && (
            <AppText variant="caption" color="secondary" className="pr-2.5">
              {t('astronomy.illumination', { percent: Math.round(moonPhase.illuminationFraction * 100) })}
            </AppText>
          )}
        </View>
      }
      onPress={() => onPress(match)}
    />
  );
};
