import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { SUPPORTED_TIME_RANGE } from '@/domain/time/time-range';
import { useServices } from '@/hooks/use-services';

import type { WallClockPickerProps } from './wall-clock-picker-props';

/** The Android dialog. It opens once, so that a ticking clock does not reset the user's selection. */
export const WallClockPicker = ({ mode, wallClockMs, onChange, onClose }: WallClockPickerProps): null => {
  const { device } = useServices();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(wallClockMs),
      timeZoneName: 'GMT',
      is24Hour: device.uses24HourClock,
      minimumDate: new Date(SUPPORTED_TIME_RANGE.startMs),
      maximumDate: new Date(SUPPORTED_TIME_RANGE.endMs),
      onValueChange: (_event, date) => {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
};
