import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { Quantity } from '@/components/controls/Quantity';
import { useFormatter } from '@/hooks/use-formatter';

import { useHorizonEvents } from '../use-map-bodies';

/** The day's rises and sets in one row. A tap selects that time. */
export const EventSummary = (): ReactElement => {
  const { formatTime, formatAzimuth } = useFormatter();
  return (
    <View className="flex-row justify-between gap-1">
      {useHorizonEvents().map(({ key, label, color, position, absenceText }) => (
        <Pressable
          key={key}
          role="button"
          disabled={!position}
          onPress={() => position && selectTime(position.timeMs)}
          className="min-h-11 shrink justify-center active:opacity-60"
        >
          <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {label}
            {position && (
              <AppText
                variant="tab"
                color="secondary"
                maxFontSizeMultiplier={1.1}
              >{` ${formatAzimuth(position.azimuthDeg, 0)}`}</AppText>
            )}
          </AppText>
          {position ? (
            <Quantity variant="heading" text={formatTime(position.timeMs)} />
          ) : (
            <AppText
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className="py-[3px]"
            >
              {absenceText}
            </AppText>
          )}
        </Pressable>
      ))}
    </View>
  );
};
