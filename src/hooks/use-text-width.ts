import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useElementSize } from './use-element-size';

/**
 * Returns a view's width divided by the system's text scale, and its onLayout handler. A layout compares it with a
 * width at the default text size, to leave out optional words. `estimate` applies until the first layout.
 */
export const useTextWidth = (estimate: number): [number, (event: LayoutChangeEvent) => void] => {
  const [{ width }, handleLayout] = useElementSize({ width: estimate, height: 0 });
  return [width / useWindowDimensions().fontScale, handleLayout];
};
