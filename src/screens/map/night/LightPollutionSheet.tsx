import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { SKY_BANDS } from '@/domain/light-pollution/sky-brightness';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';

import { SKY_BAND_COLORS } from './sky-band-colors';

const describeLimit = (bandIndex: number): string =>
  bandIndex < SKY_BANDS.length - 1
    ? t('sky.lightPollution.atLeast', { magnitude: SKY_BANDS[bandIndex]!.minMagnitude })
    : t('sky.lightPollution.below', { magnitude: SKY_BANDS[bandIndex - 1]!.minMagnitude });

interface LightPollutionSheetProps {
  onClose: () => void;
}

export const LightPollutionSheet = ({ onClose }: LightPollutionSheetProps): ReactElement => {
  const palette = usePalette();
  return (
    <ModalSheet title={t('sky.lightPollution.title')} onClose={onClose}>
      <ListCard>
        {SKY_BANDS.map(({ id }, index) => (
          <ListRow
            key={id}
            leading={
              <View
                className="h-6 w-6 rounded-md border border-outline"
                style={{ backgroundColor: palette[SKY_BAND_COLORS[id]] }}
              />
            }
            title={t(`sky.lightPollution.bands.${id}.name`)}
            detail={t(`sky.lightPollution.bands.${id}.detail`)}
            value={describeLimit(index)}
          />
        ))}
      </ListCard>
      <AppText color="secondary">{t('sky.lightPollution.explanation')}</AppText>
    </ModalSheet>
  );
};
