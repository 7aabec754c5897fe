import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findAlignmentsAt, openWhereToStand } from '@/actions/find';
import { ActionButton } from '@/components/controls/ActionButton';
import { useSubjectView } from '@/hooks/use-subject-view';
import { t } from '@/i18n';
import { useFindStore } from '@/stores/find.store';

export const SubjectActions = (): ReactElement | null => {
  const subjectView = useSubjectView();
  const target = useFindStore((state) => state.criteria?.target ?? 'moon');
  if (!subjectView) return null;
  const { top, terrainStatus } = subjectView;
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow">
        <ActionButton
          isCompact
          label={t('find.here')}
          isDisabled={terrainStatus === 'loading'}
          onPress={() => findAlignmentsAt(top, terrainStatus !== 'ready')}
        />
      </View>
      <View className="grow">
        <ActionButton
          isCompact
          variant="secondary"
          label={t('shot.stand.title')}
          onPress={() => openWhereToStand(target)}
        />
      </View>
    </View>
  );
};
