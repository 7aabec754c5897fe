import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTextWidth } from '@/hooks/use-text-width';

import { PositionReadout } from './PositionReadout';
import type { TimelineSource } from './timeline-source';

const MIN_WIDTH_FOR_NAMES = 396;

interface PositionReadoutsProps {
  source: TimelineSource;
}

/** The position of each of the timeline's bodies. It fills the free width of a row. */
export const PositionReadouts = ({ source: { bodies, observer } }: PositionReadoutsProps): ReactElement => {
  const [width, handleLayout] = useTextWidth(0);
  return (
    <View className="flex-1 flex-row gap-3" onLayout={handleLayout}>
      {bodies.map((body) => (
        <PositionReadout key={body} body={body} observer={observer} hasName={width >= MIN_WIDTH_FOR_NAMES} />
      ))}
    </View>
  );
};
