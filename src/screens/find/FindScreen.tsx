import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePinName } from '@/hooks/use-pin-name';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';

import { AlignmentSearch } from './alignments/AlignmentSearch';
import { MilkyWaySearch } from './milky-way/MilkyWaySearch';

const MODES = ['alignments', 'milkyWay'] as const;

export const FindScreen = (): ReactElement => {
  const mode = useFindStore((state) => state.mode);
  const isWide = useIsWideLayout();
  const modeControl = (
    <View className={isWide ? 'w-1/2 pl-2' : 'px-4 pb-3'}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`find.mode.${value}`) }))}
        value={mode}
        onChange={(value) => updateFindState({ mode: value })}
      />
    </View>
  );
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.find')}
      subtitle={usePinName()}
      headerAccessory={isWide && modeControl}
    >
      {!isWide && modeControl}
      {mode === 'alignments' ? <AlignmentSearch /> : <MilkyWaySearch />}
    </Screen>
  );
};
