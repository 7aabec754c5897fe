import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size and its onLayout handler. `estimate` applies until the first layout. */
export const useElementSize = (estimate: Size): [Size, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState(estimate);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen in the background reports a size of zero on the web.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
};
