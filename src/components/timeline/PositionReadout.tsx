import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Body, Observer } from '@/domain/types';
import { formatAltitude } from '@/helpers/format-angle';
import { useObservedPosition } from '@/hooks/use-body-position';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';

const BODY_ICONS: Record<Body, IconName> = {
  sun: 'white-balance-sunny',
  moon: 'moon-waning-crescent',
  galacticCenter: 'creation',
};

interface PositionReadoutProps {
  body: Body;
  observer: Observer;
  hasName: boolean;
}

/** A body's azimuth and altitude at the selected time. */
export const PositionReadout = ({ body, observer, hasName }: PositionReadoutProps): ReactElement => {
  const { azimuthDeg, altitudeDeg, isUp } = useObservedPosition(body, observer);
  const name = t(`astronomy.body.${body}`);
  const position = `${useFormatter().formatAzimuth(azimuthDeg)} · ${formatAltitude(altitudeDeg)}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${position}`}
      className="shrink flex-row items-center gap-1"
    >
      <Icon name={BODY_ICONS[body]} size={14} color={body} />
      {hasName && (
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.1} className="pr-1">
          {t(`sky.shortBody.${body}`)}
        </AppText>
      )}
      <AppText
        variant="caption"
        color={isUp ? 'primary' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {position}
      </AppText>
    </View>
  );
};
