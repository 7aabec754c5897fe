import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SUPPORTED_TIME_RANGE } from '@/domain/time/time-range';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';

import { ActionButton } from '../controls/ActionButton';
import { ModalSheet } from '../layout/ModalSheet';
import type { WallClockPickerProps } from './wall-clock-picker-props';

/** The iOS picker, in a sheet. Mount it to open it. */
export const WallClockPicker = ({
  title,
  mode,
  wallClockMs,
  onChange,
  onClose,
}: WallClockPickerProps): ReactElement => {
  const palette = usePalette();
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          testID="wall-clock-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={new Date(wallClockMs)}
          timeZoneName="GMT"
          minimumDate={new Date(SUPPORTED_TIME_RANGE.startMs)}
          maximumDate={new Date(SUPPORTED_TIME_RANGE.endMs)}
          themeVariant="dark"
          accentColor={palette.accent}
          textColor={palette.primary}
          onValueChange={(_event, date) => onChange(date.getTime())}
        />
      </View>
      <ActionButton label={t('common.done')} onPress={onClose} />
    </ModalSheet>
  );
};
