import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;

/** Landscape phones, tablets and desktop browsers use the rail and side panels. */
export const useIsWideLayout = (): boolean => {
  const { width, height } = useWindowDimensions();
  return width > height || width >= TABLET_MIN_WIDTH;
};
