import { useServices } from '@/hooks/use-services';

/** Returns the width of a map label that holds a time in the phone's clock style. */
export const useTimeLabelWidthPx = (): number => (useServices().device.uses24HourClock ? 52 : 72);
