import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { setControlRect } from '@/stores/map-view.store';

interface ControlGroupProps {
  id: string;
  className: string;
  children: ReactNode;
}

/** Positions controls over the map, and records their rectangle so that map labels avoid it. */
export const ControlGroup = ({ id, className, children }: ControlGroupProps): ReactElement => {
  useEffect(() => () => setControlRect(id, { x: 0, y: 0, width: 0, height: 0 }), [id]);
  return (
    <View
      pointerEvents="box-none"
      className={`absolute ${className}`}
      onLayout={({ nativeEvent }) => setControlRect(id, nativeEvent.layout)}
    >
      {children}
    </View>
  );
};
