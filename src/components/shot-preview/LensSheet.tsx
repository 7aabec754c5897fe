import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  computeFieldOfView,
  FOCAL_LENGTH_LIMITS_MM,
  FRAME_ORIENTATIONS,
  type Lens,
  lensSchema,
  SENSOR_FORMATS,
} from '@/domain/shot/lens';
import { formatAngle } from '@/helpers/format-angle';
import { parseNumber } from '@/helpers/format-number';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';

import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../controls/AppText';
import { Chip } from '../controls/Chip';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TextField } from '../forms/TextField';
import { ModalSheet } from '../layout/ModalSheet';

const COMMON_FOCAL_LENGTHS_MM = [24, 50, 100, 200, 300, 400, 600, 800];

export const formatFocalLength = (value: number): string => t('shot.lens.millimeters', { value });

interface LensSheetProps {
  onClose: () => void;
}

/** Each valid change applies at once. Invalid text restores the focal length that the sheet opened with. */
export const LensSheet = ({ onClose }: LensSheetProps): ReactElement => {
  const lens = useFindStore((state) => state.lens);
  const [initialFocalLengthMm] = useState(lens.focalLengthMm);
  const [text, setText] = useState(String(initialFocalLengthMm));
  const { widthDeg, heightDeg } = computeFieldOfView(lens);

  const parseFocalLengthMm = (value: string): number | undefined =>
    lensSchema.shape.focalLengthMm.safeParse(parseNumber(value)).data;
  const updateLens = (changes: Partial<Lens>): void => updateFindState({ lens: { ...lens, ...changes } });
  const changeText = (value: string): void => {
    setText(value);
    updateLens({ focalLengthMm: parseFocalLengthMm(value) ?? initialFocalLengthMm });
  };

  return (
    <ModalSheet
      title={t('shot.lens.title')}
      onClose={onClose}
      footer={<ActionButton label={t('common.done')} onPress={onClose} />}
    >
      <SegmentedControl
        options={FRAME_ORIENTATIONS.map((value) => ({ value, label: t(`shot.lens.orientation.${value}`) }))}
        value={lens.orientation}
        onChange={(orientation) => updateLens({ orientation })}
      />
      <TextField
        label={t('shot.lens.focalLength')}
        value={text}
        onChangeText={changeText}
        error={parseFocalLengthMm(text) ? null : t('common.numberOutOfRange', FOCAL_LENGTH_LIMITS_MM)}
        helpText={t('shot.lens.fieldOfView', {
          width: formatAngle(widthDeg),
          height: formatAngle(heightDeg),
        })}
        suffix="mm"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      <View className="flex-row flex-wrap gap-x-2">
        {COMMON_FOCAL_LENGTHS_MM.map((focalLengthMm) => (
          <Chip
            key={focalLengthMm}
            label={formatFocalLength(focalLengthMm)}
            isSelected={focalLengthMm === lens.focalLengthMm}
            onPress={() => changeText(String(focalLengthMm))}
          />
        ))}
      </View>
      <View>
        <AppText variant="label">{t('shot.lens.sensorTitle')}</AppText>
        <View className="flex-row flex-wrap gap-x-2">
          {SENSOR_FORMATS.map((sensorFormat) => (
            <Chip
              key={sensorFormat}
              label={t(`shot.lens.sensor.${sensorFormat}`)}
              isSelected={sensorFormat === lens.sensorFormat}
              onPress={() => updateLens({ sensorFormat })}
            />
          ))}
        </View>
      </View>
    </ModalSheet>
  );
};
