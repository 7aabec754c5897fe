import type { MessageKey } from '@/i18n';

import type { IconName } from '../controls/Icon';

interface TabDefinition {
  /** The route's file name in app/(tabs). */
  routeName: string;
  icon: IconName;
  labelKey: MessageKey;
}

export const TABS: TabDefinition[] = [
  { routeName: 'index', icon: 'map-outline', labelKey: 'common.tabs.map' },
  { routeName: 'find', icon: 'crosshairs', labelKey: 'common.tabs.find' },
  { routeName: 'events', icon: 'calendar-star', labelKey: 'common.tabs.events' },
  { routeName: 'locations', icon: 'map-marker-multiple-outline', labelKey: 'common.tabs.locations' },
  { routeName: 'forecast', icon: 'weather-sunset', labelKey: 'common.tabs.forecast' },
];
