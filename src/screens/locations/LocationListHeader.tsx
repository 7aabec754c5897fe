import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { exportKml } from '@/actions/export-kml';
import { importPickedKml } from '@/actions/import-kml';
import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SearchField } from '@/components/forms/SearchField';
import type { Location } from '@/domain/locations/location';
import { SORT_ORDERS } from '@/domain/locations/query-locations';
import { formatNumber } from '@/helpers/format-number';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useLocationsStore } from '@/stores/locations.store';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

import { useIsImporting } from './use-is-importing';

const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: t(`locations.sort.${value}`) }));

interface LocationListHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
  matches: Location[];
}

export const LocationListHeader = ({
  query,
  onChangeQuery,
  matches,
}: LocationListHeaderProps): ReactElement => {
  const services = useServices();
  const sortOrder = useSettingsStore((state) => state.locationSortOrder);
  const totalCount = useLocationsStore((state) => state.locations.length);
  const isImporting = useIsImporting();
  const [isExporting, setIsExporting] = useState(false);
  const isWide = useIsWideLayout();
  const columnClass = isWide ? 'flex-1' : 'grow-0';
  const isFiltered = matches.length < totalCount;

  const exportMatches = async (): Promise<void> => {
    if (isExporting) return;
    setIsExporting(true);
    await exportKml(services, matches);
    setIsExporting(false);
  };

  return (
    <View className="gap-2">
      <View className={`gap-2 ${isWide ? 'flex-row items-center' : 'flex-col'}`}>
        <View className={columnClass}>
          <SearchField label={t('locations.searchLabel')} value={query} onChangeText={onChangeQuery} />
        </View>
        <View className={columnClass}>
          <SegmentedControl
            options={SORT_OPTIONS}
            value={sortOrder}
            onChange={(locationSortOrder) => updateSettings({ locationSortOrder })}
          />
        </View>
      </View>
      <View className="-mt-1 mb-1 min-h-11 flex-row items-center gap-2">
        <AppText variant="caption" color="secondary" className="flex-1">
          {isFiltered
            ? t('locations.matchCount', {
                matchCount: formatNumber(matches.length),
                total: formatNumber(totalCount),
              })
            : t('locations.count', { count: totalCount, formattedCount: formatNumber(totalCount) })}
        </AppText>
        {!isImporting && (
          <Chip
            icon="tray-arrow-down"
            label={t('kml.import.shortAction')}
            accessibilityLabel={t('kml.import.action')}
            onPress={() => void importPickedKml(services)}
          />
        )}
        {matches.length > 0 && (
          <Chip
            icon="tray-arrow-up"
            label={t(isFiltered ? 'kml.export.shortMatchesAction' : 'kml.export.shortAction')}
            accessibilityLabel={t(isFiltered ? 'kml.export.matchesAction' : 'kml.export.action')}
            onPress={() => void exportMatches()}
          />
        )}
      </View>
    </View>
  );
};
