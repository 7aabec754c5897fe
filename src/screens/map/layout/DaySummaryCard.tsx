import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { PositionReadouts } from '@/components/timeline/PositionReadouts';
import { usePinTimelineSource } from '@/components/timeline/timeline-source';
import { t } from '@/i18n';

import { Details } from '../details/Details';
import { EventSummary } from '../summary/EventSummary';

interface DaySummaryCardProps {
  showsDetails: boolean;
  onToggleDetails: () => void;
}

/** The positions over the day's events, which expand into Details. */
export const DaySummaryCard = ({ showsDetails, onToggleDetails }: DaySummaryCardProps): ReactElement => (
  <>
    <View className="-mr-2.5 -mt-2.5 flex-row items-center">
      <PositionReadouts source={usePinTimelineSource()} />
      <IconButton
        icon={showsDetails ? 'chevron-up' : 'chevron-down'}
        label={t(showsDetails ? 'map.timeline.hideDetails' : 'map.timeline.showDetails')}
        onPress={onToggleDetails}
      />
    </View>
    {showsDetails ? (
      <Details />
    ) : (
      <View className="-my-1.5 pl-1">
        <EventSummary layout="grid" />
      </View>
    )}
  </>
);
