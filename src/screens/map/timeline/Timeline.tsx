import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { useElementSize } from '@/hooks/use-element-size';
import { t } from '@/i18n';
import { useMapViewStore } from '@/stores/map-view.store';

import { DayScrubber } from './DayScrubber';
import { FineScrubber } from './FineScrubber';
import { PositionReadout } from './PositionReadout';
import { type TimelineSource, usePinTimelineSource } from './timeline-source';

const MIN_WIDTH_FOR_NAMES = 430;

interface SourceTimelineProps {
  source: TimelineSource;
}

export const SourceTimeline = ({ source }: SourceTimelineProps): ReactElement => {
  const [{ width }, handleLayout] = useElementSize({ width: 358, height: 0 });
  const isFineScrubbing = useMapViewStore((state) => state.isFineScrubbing);
  return (
    <View onLayout={handleLayout}>
      <View className="-my-1 -mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row gap-3.5">
          {source.bodies.map((body) => (
            <PositionReadout
              key={body}
              body={body}
              observer={source.observer}
              hasName={width >= MIN_WIDTH_FOR_NAMES}
            />
          ))}
        </View>
        <IconButton
          icon={isFineScrubbing ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t('map.timeline.fine')}
          color="secondary"
          isActive={isFineScrubbing}
          onPress={() => useMapViewStore.setState({ isFineScrubbing: !isFineScrubbing })}
        />
      </View>
      {isFineScrubbing ? (
        <FineScrubber source={source} width={width} />
      ) : (
        <DayScrubber source={source} width={width} />
      )}
    </View>
  );
};

/** The timeline at the pin. */
export const Timeline = (): ReactElement => <SourceTimeline source={usePinTimelineSource()} />;
