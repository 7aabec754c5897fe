import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useElementSize } from '@/hooks/use-element-size';
import { t } from '@/i18n';
import { useMapViewStore } from '@/stores/map-view.store';

import { IconButton } from '../controls/IconButton';
import { DayScrubber } from './DayScrubber';
import { FineScrubber } from './FineScrubber';
import type { TimelineSource } from './timeline-source';

interface ScrubberProps {
  source: TimelineSource;
}

/** The whole day or the ruler of minutes, at the width of its parent. */
export const Scrubber = ({ source }: ScrubberProps): ReactElement => {
  const [{ width }, handleLayout] = useElementSize({ width: 358, height: 0 });
  const ActiveScrubber = useMapViewStore((state) => state.isFineScrubbing) ? FineScrubber : DayScrubber;
  return (
    <View onLayout={handleLayout}>
      <ActiveScrubber source={source} width={width} />
    </View>
  );
};

export const FineScrubbingButton = (): ReactElement => {
  const isFineScrubbing = useMapViewStore((state) => state.isFineScrubbing);
  return (
    <IconButton
      icon={isFineScrubbing ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t('map.timeline.fine')}
      color="secondary"
      isActive={isFineScrubbing}
      onPress={() => useMapViewStore.setState({ isFineScrubbing: !isFineScrubbing })}
    />
  );
};
