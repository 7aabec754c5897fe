import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** Small phones and phones in landscape have no room for decoration above a screen's main action. */
export const useIsShortWindow = (): boolean => useWindowDimensions().height < MIN_TALL_HEIGHT;
