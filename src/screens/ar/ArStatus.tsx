import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { Hint } from '@/components/controls/Hint';
import { computeSphericalDistanceM } from '@/domain/geodesy/spherical-distance';
import type { Coordinates } from '@/domain/types';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

/** Beyond this distance the foreground differs from the one at the pin. */
const FAR_PIN_DISTANCE_M = 500;

interface ArStatusProps {
  position: Coordinates;
  hasFix: boolean;
  isSensorSilent: boolean;
  isAligning: boolean;
}

/** Warns of a missing fix, a distant pin, a silent sensor or an unaligned compass. */
export const ArStatus = ({ position, hasFix, isSensorSilent, isAligning }: ArStatusProps): ReactElement => {
  const { formatDistance } = useFormatter();
  const distanceM = usePinStore((state) => computeSphericalDistanceM(position, state.primary));
  return (
    <View pointerEvents="box-none" className="max-w-md gap-1">
      <View pointerEvents="box-none" className="flex-row">
        {!hasFix && <Chip variant="floating" dotColor="warning" label={t('ar.position.pin')} />}
        {distanceM > FAR_PIN_DISTANCE_M && (
          <Chip
            variant="floating"
            dotColor="warning"
            label={t('ar.position.far', { distance: formatDistance(distanceM) })}
          />
        )}
      </View>
      {isSensorSilent ? (
        <View role="alert" className="rounded-card border border-raised bg-surface/95 p-3">
          <AppText color="warning">{t('ar.noMotion')}</AppText>
        </View>
      ) : (
        !isAligning && <Hint hintId="arAlignment" text={t('ar.align.hint')} />
      )}
    </View>
  );
};
