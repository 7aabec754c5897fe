import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PositionReadouts } from './PositionReadouts';
import { FineScrubbingButton, Scrubber } from './Scrubber';
import { type TimelineSource, usePinTimelineSource } from './timeline-source';

interface SourceTimelineProps {
  source: TimelineSource;
}

export const SourceTimeline = ({ source }: SourceTimelineProps): ReactElement => (
  <View>
    <View className="-my-1 -mr-2.5 flex-row items-center">
      <PositionReadouts source={source} />
      <FineScrubbingButton />
    </View>
    <Scrubber source={source} />
  </View>
);

/** The timeline at the pin. */
export const Timeline = (): ReactElement => <SourceTimeline source={usePinTimelineSource()} />;

/** The timeline at the pin without its readouts, for a low window. */
export const TimelineStrip = (): ReactElement => (
  <View className="-mr-3 flex-row pt-1">
    <View className="flex-1">
      <Scrubber source={usePinTimelineSource()} />
    </View>
    <View className="pt-4">
      <FineScrubbingButton />
    </View>
  </View>
);
