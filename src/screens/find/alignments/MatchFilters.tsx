import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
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
  const toggleLight = (light: LightCondition): void =>
    onChangeLights(lights.includes(light) ? lights.filter((other) => other !== light) : [...lights, light]);

  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="heading" role="heading" className="shrink">
          {shownCount === totalCount
            ? t('find.results.count', { count: totalCount })
            : t('find.results.filteredCount', { shown: shownCount, total: totalCount })}
        </AppText>
        <Chip
          variant="floating"
          icon="swap-vertical"
          label={orderLabel}
          accessibilityLabel={t('find.results.changeOrder', { order: orderLabel.toLowerCase() })}
          onPress={() => updateFindState({ order: order === 'date' ? 'light' : 'date' })}
        />
      </View>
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
    </>
  );
};
