import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { followNow } from '@/actions/time';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { type Calibration, DEFAULT_CALIBRATION } from '@/domain/sky/ar-camera';
import { formatAltitude, formatAngle } from '@/helpers/format-angle';
import { t } from '@/i18n';
import { useTimeStore } from '@/stores/time.store';

interface AlignmentPanelProps {
  calibration: Calibration;
  onChange: (calibration: Calibration) => void;
  onDone: () => void;
}

export const AlignmentPanel = ({ calibration, onChange, onDone }: AlignmentPanelProps): ReactElement => {
  const isFollowingNow = useTimeStore((state) => state.isFollowingNow);
  const { headingOffsetDeg, pitchOffsetDeg, fieldOfViewDeg } = calibration;
  const offsetHeading = (angleDeg: number): void =>
    onChange({ ...calibration, headingOffsetDeg: headingOffsetDeg + angleDeg });

  return (
    <View className="gap-1 py-2">
      <AppText maxFontSizeMultiplier={1.3}>{t('ar.align.instructions')}</AppText>
      {!isFollowingNow && (
        <Pressable role="button" onPress={followNow} className="min-h-11 justify-center active:opacity-60">
          <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
            {t('ar.align.notNow')}
          </AppText>
        </Pressable>
      )}
      <View className="-mx-2.5 flex-row items-center">
        <IconButton icon="chevron-left" label={t('ar.align.turnLeft')} onPress={() => offsetHeading(1)} />
        <AppText
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {t('ar.align.values', {
            heading: formatAltitude(headingOffsetDeg),
            tilt: formatAltitude(pitchOffsetDeg),
            fieldOfView: formatAngle(fieldOfViewDeg, 0),
          })}
        </AppText>
        <IconButton icon="chevron-right" label={t('ar.align.turnRight')} onPress={() => offsetHeading(-1)} />
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <ActionButton
            variant="secondary"
            label={t('ar.align.reset')}
            onPress={() => onChange(DEFAULT_CALIBRATION)}
          />
        </View>
        <View className="flex-1">
          <ActionButton label={t('common.done')} onPress={onDone} />
        </View>
      </View>
    </View>
  );
};
