import { type ReactElement, useState } from 'react';

import type { ReminderEvent } from '@/domain/reminders/reminder';
import { describeEvent } from '@/helpers/describe-reminder';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useEventReminders } from '@/hooks/use-event-reminders';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinName } from '@/hooks/use-pin-name';
import { t } from '@/i18n';

import { AppText } from '../controls/AppText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ModalSheet } from '../layout/ModalSheet';
import { LeadTimeList } from './LeadTimeList';

const INSTANTS = ['start', 'maximum'] as const;

export interface SheetEvents {
  event: ReminderEvent;
  startEvent: ReminderEvent | null;
}

interface ReminderSheetProps extends SheetEvents {
  onClose: () => void;
}

/** An eclipse opens on its start, unless that has passed or the maximum already has a reminder. */
export const ReminderSheet = ({ event, startEvent, onClose }: ReminderSheetProps): ReactElement => {
  const { formatDate, formatTime } = useFormatter();
  const placeName = usePinName();
  const nowMs = useCurrentMinuteMs();
  const hasMaximumReminder = useEventReminders(event).length > 0;
  const [instant, setInstant] = useState<(typeof INSTANTS)[number]>(
    startEvent && startEvent.timeMs > nowMs && !hasMaximumReminder ? 'start' : 'maximum',
  );
  const selectedEvent = startEvent && instant === 'start' ? startEvent : event;

  return (
    <ModalSheet title={describeEvent(event)} onClose={onClose}>
      {startEvent && (
        <SegmentedControl
          options={INSTANTS.map((value) => ({ value, label: t(`reminders.eclipseInstant.${value}`) }))}
          value={instant}
          onChange={setInstant}
        />
      )}
      <AppText color="secondary">
        {[formatDate(selectedEvent.timeMs), formatTime(selectedEvent.timeMs), placeName].join(' · ')}
      </AppText>
      <LeadTimeList key={instant} event={selectedEvent} onDone={onClose} />
    </ModalSheet>
  );
};
