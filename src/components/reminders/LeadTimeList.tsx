import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { addReminder, cancelReminder, type ReminderFailure } from '@/actions/reminders';
import { computeTriggerTimeMs, LEAD_MINUTE_OPTIONS, type ReminderEvent } from '@/domain/reminders/reminder';
import { describeLead } from '@/helpers/describe-reminder';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useEventReminders } from '@/hooks/use-event-reminders';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { usePinLocation } from '@/hooks/use-pin-location';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useRemindersStore } from '@/stores/reminders.store';

import { AppText } from '../controls/AppText';
import { ListCard } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { Notice } from '../controls/Notice';
import { PermissionNotice } from './PermissionNotice';

interface LeadTimeListProps {
  event: ReminderEvent;
  onDone: () => void;
}

/** One row for each lead time. A tap sets that reminder, or cancels it when it is set. */
export const LeadTimeList = ({ event, onDone }: LeadTimeListProps): ReactElement => {
  const services = useServices();
  const { formatShortDate, formatTime } = useFormatter();
  const nowMs = useCurrentMinuteMs();
  const reminders = useEventReminders(event);
  const site = {
    observer: useObserver(),
    placeName: usePinName(),
    timeZoneId: usePinStore((state) => state.timeZoneId),
    locationId: usePinLocation()?.id ?? null,
  };
  const [failure, setFailure] = useState<{ reason: ReminderFailure; leadMinutes: number } | null>(null);
  const isPermissionDenied = useRemindersStore((state) => state.scheduleStatus === 'permissionDenied');
  const [isBusy, setIsBusy] = useState(false);

  const renderLeadTime = (leadMinutes: number): ReactElement => {
    const reminder = reminders.find(({ stored }) => stored.leadMinutes === leadMinutes);
    const triggerTimeMs = computeTriggerTimeMs(event.timeMs, leadMinutes);
    const hasPassed = triggerTimeMs <= nowMs;
    const toggleReminder = async (): Promise<void> => {
      setIsBusy(true);
      const result = await (reminder
        ? cancelReminder(services, reminder.stored)
        : addReminder(services, { ...site, event, leadMinutes }));
      setIsBusy(false);
      if (result) setFailure({ reason: result, leadMinutes });
      else onDone();
    };
    return (
      <View key={leadMinutes}>
        <Pressable
          role="checkbox"
          aria-checked={reminder !== undefined}
          disabled={isBusy}
          onPress={() => void toggleReminder()}
          className="min-h-12 flex-row items-center gap-3 px-3.5 py-2 active:bg-raised"
        >
          <Icon
            name={reminder ? 'check-circle' : 'circle-outline'}
            color={reminder ? 'accent' : 'secondary'}
          />
          <AppText variant="label" color={hasPassed ? 'secondary' : 'primary'} className="flex-1">
            {describeLead(leadMinutes)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {hasPassed
              ? t('reminders.leadPassed')
              : `${formatShortDate(triggerTimeMs)} · ${formatTime(triggerTimeMs)}`}
          </AppText>
        </Pressable>
        {failure?.leadMinutes === leadMinutes && failure.reason !== 'permissionDenied' && (
          <AppText variant="caption" color="warning" role="alert" className="px-3.5 pb-2.5">
            {t(`reminders.failure.${failure.reason}`)}
          </AppText>
        )}
      </View>
    );
  };

  if (computeTriggerTimeMs(event.timeMs, 0) <= nowMs)
    return <Notice icon="clock-alert-outline" message={t('reminders.failure.eventPassed')} />;
  // The list returns once the user has granted permission in the system's settings.
  if (failure?.reason === 'permissionDenied' && isPermissionDenied) return <PermissionNotice />;
  return <ListCard>{LEAD_MINUTE_OPTIONS.map(renderLeadTime)}</ListCard>;
};
