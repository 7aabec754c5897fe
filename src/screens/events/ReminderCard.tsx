import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { cancelReminder } from '@/actions/reminders';
import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { computeTriggerTimeMs, type ResolvedReminder } from '@/domain/reminders/reminder';
import {
  createReminderPath,
  describeEventInstant,
  describeLead,
  describeTimeAndPlace,
} from '@/helpers/describe-reminder';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { Countdown } from './Countdown';
import { EventIcon } from './EventIcon';

interface ReminderCardProps {
  reminder: ResolvedReminder;
}

export const ReminderCard = ({ reminder }: ReminderCardProps): ReactElement => {
  const services = useServices();
  const { stored, timeMs, occurs, placeName } = reminder;
  const hasPassed = computeTriggerTimeMs(timeMs, stored.leadMinutes) <= useCurrentMinuteMs();
  const title = describeEventInstant(reminder);
  const lead = describeLead(stored.leadMinutes);
  const leadStatus = hasPassed ? t('reminders.triggerPassed', { lead }) : lead;
  return (
    <Card className="mt-2">
      <ListRow
        leading={<EventIcon event={reminder} />}
        title={title}
        detail={describeTimeAndPlace(reminder, services.device.uses24HourClock)}
        badge={
          <AppText variant="caption" color={occurs && !hasPassed ? 'accent' : 'warning'} className="w-full">
            {occurs ? leadStatus : t('reminders.doesNotOccur', { place: placeName })}
          </AppText>
        }
        value={<Countdown timeMs={timeMs} />}
        accessory={
          <IconButton
            icon="bell-cancel-outline"
            color="secondary"
            label={t('reminders.cancel', { event: title, lead })}
            onPress={() => void cancelReminder(services, stored)}
          />
        }
        onPress={() => router.navigate(createReminderPath(reminder))}
      />
    </Card>
  );
};
