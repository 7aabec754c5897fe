import { type ReactElement, useState } from 'react';

import type { ReminderEvent } from '@/domain/reminders/reminder';
import { describeEvent } from '@/helpers/describe-reminder';
import { useEventReminders } from '@/hooks/use-event-reminders';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { ReminderSheet, type SheetEvents } from './ReminderSheet';

interface ReminderBellProps {
  event: ReminderEvent;
  /** The start of `event`, when that is an eclipse. The sheet offers both instants. */
  startEvent?: ReminderEvent | null;
  iconSize?: number;
}

/** Opens the lead times for an event at the pin. It is hidden where notifications are not available. */
export const ReminderBell = ({
  event,
  startEvent = null,
  iconSize,
}: ReminderBellProps): ReactElement | null => {
  const { notifications } = useServices();
  const { formatShortDate, formatTime } = useFormatter();
  const isSet = useEventReminders(event, startEvent ?? event).length > 0;
  // The sheet keeps its events when the date rolls over or a list recycles this row.
  const [sheetEvents, setSheetEvents] = useState<SheetEvents | null>(null);
  if (!notifications) return null;

  const label = t(isSet ? 'reminders.activeBell' : 'reminders.bell', {
    event: describeEvent(event),
    time: `${formatShortDate(event.timeMs)} ${formatTime(event.timeMs)}`,
  });
  return (
    <>
      <IconButton
        icon={isSet ? 'bell' : 'bell-outline'}
        iconSize={iconSize}
        color={isSet ? 'accent' : 'secondary'}
        label={label}
        onPress={() => setSheetEvents({ event, startEvent })}
      />
      {sheetEvents && <ReminderSheet {...sheetEvents} onClose={() => setSheetEvents(null)} />}
    </>
  );
};
