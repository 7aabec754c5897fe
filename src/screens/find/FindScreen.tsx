import type { ReactElement } from 'react';

import { addSubjectOnMap } from '@/actions/find';
import { Chip } from '@/components/controls/Chip';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SegmentedScreen } from '@/components/layout/SegmentedScreen';
import { usePinName } from '@/hooks/use-pin-name';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';
import { usePinStore } from '@/stores/pin.store';

import { AlignmentSearch } from './alignments/AlignmentSearch';
import { MilkyWaySearch } from './milky-way/MilkyWaySearch';

const MODES = ['alignments', 'milkyWay'] as const;

export const FindScreen = (): ReactElement => {
  const mode = useFindStore((state) => state.mode);
  const hasSubject = usePinStore((state) => state.secondary !== null);
  return (
    <SegmentedScreen
      isFullWidth
      kind="tab"
      title={t('common.tabs.find')}
      subtitle={usePinName()}
      headerAccessory={
        mode === 'alignments' &&
        !hasSubject && (
          <Chip
            variant="floating"
            icon="map-marker-plus-outline"
            label={t('find.addSubject')}
            onPress={addSubjectOnMap}
          />
        )
      }
      control={
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`find.mode.${value}`) }))}
          value={mode}
          onChange={(value) => updateFindState({ mode: value })}
        />
      }
    >
      {mode === 'alignments' ? <AlignmentSearch /> : <MilkyWaySearch />}
    </SegmentedScreen>
  );
};
