import type { ReactElement } from 'react';

import { openMapAtTime } from '@/actions/event-navigation';
import { ListRow } from '@/components/controls/ListRow';
import { EclipseBell } from '@/components/reminders/EclipseBell';
import { ReminderBell } from '@/components/reminders/ReminderBell';
import type { CalendarEvent } from '@/domain/events/calendar';
import { describeEvent } from '@/helpers/describe-reminder';
import { useFormatter } from '@/hooks/use-formatter';

import { Countdown } from './Countdown';
import { EventIcon } from './EventIcon';
import { VisibilityBadge } from './VisibilityBadge';

interface EventRowProps {
  event: CalendarEvent;
}

export const EventRow = ({ event }: EventRowProps): ReactElement => {
  const { formatShortDate, formatTime, formatDistance } = useFormatter();
  const details = [formatShortDate(event.timeMs), formatTime(event.timeMs)];
  if (event.kind !== 'eclipse' && event.distanceKm) details.push(formatDistance(event.distanceKm * 1000));
  return (
    <ListRow
      leading={<EventIcon event={event} />}
      title={describeEvent(event)}
      detail={details.join(' · ')}
      badge={event.kind === 'eclipse' && <VisibilityBadge localEclipse={event} />}
      value={<Countdown timeMs={event.timeMs} />}
      accessory={
        event.kind === 'eclipse' ? <EclipseBell localEclipse={event} /> : <ReminderBell event={event} />
      }
      onPress={() => openMapAtTime(event.timeMs)}
    />
  );
};
