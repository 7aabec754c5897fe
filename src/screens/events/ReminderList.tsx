import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { reconcileReminders } from '@/actions/reminder-schedule';
import { ActionButton } from '@/components/controls/ActionButton';
import { Notice } from '@/components/controls/Notice';
import { EmptyState } from '@/components/layout/EmptyState';
import { LIST_CONTENT_STYLE, NO_SCROLL_ANCHORING } from '@/components/layout/list-style';
import { ScreenScrollView } from '@/components/layout/Screen';
import { ExactAlarmHint } from '@/components/reminders/ExactAlarmHint';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { MAX_SCHEDULED_COUNT } from '@/domain/reminders/plan-schedule';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useRemindersStore } from '@/stores/reminders.store';

import { ReminderCard } from './ReminderCard';

interface ReminderListProps {
  onBrowse: () => void;
}

export const ReminderList = ({ onBrowse }: ReminderListProps): ReactElement => {
  const services = useServices();
  const nowMs = useCurrentMinuteMs();
  const reminders = useRemindersStore((state) => state.reminders).filter(({ timeMs }) => timeMs >= nowMs);
  const scheduleStatus = useRemindersStore((state) => state.scheduleStatus);

  if (reminders.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState title={t('reminders.empty.title')} message={t('reminders.empty.message')}>
          <ActionButton icon="calendar-star" label={t('reminders.empty.action')} onPress={onBrowse} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={reminders}
      keyExtractor={({ stored }) => stored.id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={
        <View className="gap-2">
          {scheduleStatus === 'permissionDenied' && <PermissionNotice />}
          {scheduleStatus === 'failed' && (
            <Notice
              icon="alert-circle-outline"
              title={t('reminders.status.failed.title')}
              message={t('reminders.status.failed.message')}
            >
              <ActionButton label={t('common.retry')} onPress={() => void reconcileReminders(services)} />
            </Notice>
          )}
          {reminders.length > MAX_SCHEDULED_COUNT && (
            <Notice
              icon="information-outline"
              message={t('reminders.limit', { count: MAX_SCHEDULED_COUNT })}
            />
          )}
          <ExactAlarmHint />
        </View>
      }
      renderItem={({ item }) => <ReminderCard reminder={item} />}
    />
  );
};
