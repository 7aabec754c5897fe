import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { followNow, selectTime, stepDays } from '@/actions/time';
import { floorToMinute } from '@/domain/time/durations';
import { fromWallClockMs, toWallClockMs } from '@/domain/time/utc-offset';
import { useFormatter } from '@/hooks/use-formatter';
import { useTextWidth } from '@/hooks/use-text-width';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { Quantity } from '../controls/Quantity';
import { WallClockPicker } from '../forms/WallClockPicker';

const MIN_WIDTH_FOR_WEEKDAY = 330;

interface PickerButtonProps {
  mode: 'date' | 'time';
  hasWeekday?: boolean;
}

const PickerButton = ({ mode, hasWeekday = true }: PickerButtonProps): ReactElement => {
  const { formatDate, formatTime } = useFormatter();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const [pickerWallClockMs, setPickerWallClockMs] = useState<number | null>(null);
  const text = useTimeStore(({ selectedTimeMs, isFollowingNow }) => {
    if (mode === 'date') return formatDate(selectedTimeMs, hasWeekday);
    return formatTime(isFollowingNow ? floorToMinute(selectedTimeMs) : selectedTimeMs);
  });

  const openPicker = (): void =>
    setPickerWallClockMs(floorToMinute(toWallClockMs(useTimeStore.getState().selectedTimeMs, timeZoneId)));
  const handleChange = (wallClockMs: number): void => {
    setPickerWallClockMs(wallClockMs);
    selectTime(fromWallClockMs(wallClockMs, timeZoneId));
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`map.pick.${mode}`, { value: text })}
        onPress={openPicker}
        className={`min-h-11 justify-center px-1 active:opacity-60 ${mode === 'date' ? 'shrink' : 'shrink-0'}`}
      >
        <Quantity variant={mode === 'date' ? 'label' : 'heading'} text={text} />
      </Pressable>
      {pickerWallClockMs !== null && (
        <WallClockPicker
          title={t(`map.picker.${mode}`)}
          mode={mode}
          wallClockMs={pickerWallClockMs}
          onChange={handleChange}
          onClose={() => setPickerWallClockMs(null)}
        />
      )}
    </>
  );
};

const NowButton = (): ReactElement => {
  const isFollowingNow = useTimeStore((state) => state.isFollowingNow);
  return (
    <Pressable
      role="switch"
      aria-label={t('map.followNow')}
      aria-checked={isFollowingNow}
      onPress={followNow}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className={`rounded-full px-2.5 py-1.5 ${isFollowingNow ? 'bg-accent-fill' : 'bg-raised'}`}>
        <AppText variant="caption" color={isFollowingNow ? 'primary' : 'accent'} maxFontSizeMultiplier={1.2}>
          {t('map.now')}
        </AppText>
      </View>
    </Pressable>
  );
};

export const DateTimeRow = (): ReactElement => {
  const [width, handleLayout] = useTextWidth(MIN_WIDTH_FOR_WEEKDAY);
  return (
    <View className="flex-row items-center" onLayout={handleLayout}>
      <IconButton
        icon="chevron-left"
        label={t('map.previousDay')}
        color="secondary"
        onPress={() => stepDays(-1)}
      />
      <View className="-ml-2 flex-1 flex-row items-center justify-center">
        <PickerButton mode="date" hasWeekday={width >= MIN_WIDTH_FOR_WEEKDAY} />
        <PickerButton mode="time" />
      </View>
      <NowButton />
      <View className="-ml-1.5">
        <IconButton
          icon="chevron-right"
          label={t('map.nextDay')}
          color="secondary"
          onPress={() => stepDays(1)}
        />
      </View>
    </View>
  );
};
