import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-formatter';

import { useHorizonEvents } from '../use-map-bodies';
import { NightWindows } from './NightWindows';
import { SummaryItem } from './SummaryItem';
import { usePinTimelineSource } from './timeline-source';

/** The day's rises and sets in one row. At night: the galactic center's rise, then its windows. */
export const EventSummary = (): ReactElement => {
  const { formatTime, formatAzimuth } = useFormatter();
  const { night } = usePinTimelineSource();
  const events = useHorizonEvents();
  return (
    <View className="flex-row justify-between gap-1">
      {(night ? events.slice(0, 1) : events).map(({ key, position, ...event }) => (
        <SummaryItem
          key={key}
          {...event}
          value={
            position && {
              text: formatTime(position.timeMs),
              timeMs: position.timeMs,
              note: formatAzimuth(position.azimuthDeg, 0),
            }
          }
        />
      ))}
      {night && <NightWindows night={night} />}
    </View>
  );
};
