import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SegmentedScreen } from '@/components/layout/SegmentedScreen';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { CalendarList } from './CalendarList';
import { EclipseList } from './EclipseList';
import { ReminderList } from './ReminderList';

const SECTIONS = ['calendar', 'eclipses', 'reminders'] as const;

export const EventsScreen = (): ReactElement => {
  const { notifications } = useServices();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('calendar');
  const subtitle = `${usePinName()} · ${useFormatter().formatTimeZone(useCurrentMinuteMs())}`;
  const options = SECTIONS.filter((value) => value !== 'reminders' || notifications).map((value) => ({
    value,
    label: t(`events.sections.${value}`),
  }));
  return (
    <SegmentedScreen
      kind="tab"
      title={t('common.tabs.events')}
      subtitle={subtitle}
      control={<SegmentedControl options={options} value={section} onChange={setSection} />}
    >
      <View className="flex-1">
        {section === 'calendar' && <CalendarList />}
        {section === 'eclipses' && <EclipseList />}
        {section === 'reminders' && <ReminderList onBrowse={() => setSection('calendar')} />}
      </View>
    </SegmentedScreen>
  );
};
