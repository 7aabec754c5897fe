import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/controls/Icon';
import { EclipseIcon } from '@/components/drawings/EclipseIcon';
import { MoonDisc } from '@/components/drawings/MoonDisc';
import { findEclipseAtTime } from '@/domain/eclipse/catalog';
import type { EventKind, ReminderEvent } from '@/domain/reminders/reminder';
import { usePinStore } from '@/stores/pin.store';
import type { ColorToken } from '@/theme/palette';

const SIZE = 34;

type Appearance = { illuminationFraction: number; isWaxing: boolean } | { name: IconName; color: ColorToken };

const APPEARANCES: Record<Exclude<EventKind, 'eclipse' | 'eclipseStart'>, Appearance> = {
  newMoon: { illuminationFraction: 0, isWaxing: true },
  firstQuarter: { illuminationFraction: 0.5, isWaxing: true },
  fullMoon: { illuminationFraction: 1, isWaxing: true },
  lastQuarter: { illuminationFraction: 0.5, isWaxing: false },
  apogee: { name: 'orbit', color: 'moonset' },
  perigee: { name: 'orbit', color: 'moonrise' },
  marchEquinox: { name: 'theme-light-dark', color: 'sun' },
  septemberEquinox: { name: 'theme-light-dark', color: 'sun' },
  juneSolstice: { name: 'white-balance-sunny', color: 'sun' },
  decemberSolstice: { name: 'white-balance-sunny', color: 'sun' },
  sunRise: { name: 'weather-sunset-up', color: 'sunrise' },
  sunSet: { name: 'weather-sunset-down', color: 'sunset' },
  moonRise: { name: 'weather-night', color: 'moonrise' },
  moonSet: { name: 'weather-night', color: 'moonset' },
  galacticCenterRise: { name: 'creation', color: 'galacticCenter' },
  galacticCenterSet: { name: 'creation', color: 'galacticCenter' },
  morningGoldenHour: { name: 'weather-sunset', color: 'dotGolden' },
  eveningGoldenHour: { name: 'weather-sunset', color: 'dotGolden' },
};

interface EventIconProps {
  event: ReminderEvent;
}

export const EventIcon = ({ event: { kind, timeMs } }: EventIconProps): ReactElement => {
  const isSouthern = usePinStore((state) => state.primary.lat < 0);
  if (kind === 'eclipse' || kind === 'eclipseStart')
    return <EclipseIcon type={findEclipseAtTime(timeMs)?.type ?? 'partial'} size={SIZE} />;
  const appearance = APPEARANCES[kind];
  if ('isWaxing' in appearance)
    return <MoonDisc {...appearance} size={SIZE} rotationDeg={isSouthern ? 180 : 0} />;
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Icon {...appearance} size={26} />
    </View>
  );
};
