import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import type { LightCondition } from '@/domain/astronomy/light';
import { LIGHTS_BY_QUALITY } from '@/domain/search/alignment-match';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';

interface MatchFiltersProps {
  shownCount: number;
  totalCount: number;
  lights: LightCondition[];
  onChangeLights: (lights: LightCondition[]) => void;
}

export const MatchFilters = ({
  shownCount,
  totalCount,
  lights,
  onChangeLights,
}: MatchFiltersProps): ReactElement => {
  const order = useFindStore((state) => state.order);
  const orderLabel = t(`find.results.order.${order}`);
  const [isExpanded, setIsExpanded] = useState(lights.length > 0);
  // Collapsing clears the selection, so that no filter applies unseen.
  const toggleFilter = (): void => {
    setIsExpanded(!isExpanded);
    onChangeLights([]);
  };
  const toggleLight = (light: LightCondition): void =>
    onChangeLights(lights.includes(light) ? lights.filter((other) => other !== light) : [...lights, light]);

  return (
    <>
      <View className="flex-row items-center">
        <AppText variant="heading" role="heading" className="flex-1">
          {shownCount === totalCount
            ? t('find.results.count', { count: totalCount })
            : t('find.results.filteredCount', { shown: shownCount, total: totalCount })}
        </AppText>
        <IconButton
          icon="filter-variant"
          color="secondary"
          label={t('find.results.filter')}
          isActive={isExpanded}
          onPress={toggleFilter}
        />
        <Chip
          variant="floating"
          icon="swap-vertical"
          label={orderLabel}
          accessibilityLabel={t('find.results.changeOrder', { order: orderLabel.toLowerCase() })}
          onPress={() => updateFindState({ order: order === 'date' ? 'light' : 'date' })}
        />
      </View>
      {isExpanded && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {LIGHTS_BY_QUALITY.map((light) => (
            <Chip
              key={light}
              label={t(`astronomy.light.${light}`)}
              isSelected={lights.includes(light)}
              onPress={() => toggleLight(light)}
            />
          ))}
        </View>
      )}
    </>
  );
};
