import type { Units } from '@/domain/settings';

import { formatAzimuth } from './format-angle';
import { formatDistance, formatHeight } from './format-length';
import { createTimeFormatter, type TimeFormatter } from './format-time';

export interface FormatterOptions {
  timeZoneId: string;
  uses24HourClock: boolean;
  units: Units;
  /** Null when bearings refer to true north. */
  declinationDeg: number | null;
}

/** The formats that depend on the pin's time zone or on Settings. */
export interface Formatter extends TimeFormatter {
  formatAzimuth: (trueAzimuthDeg: number, fractionDigits?: number) => string;
  formatDistance: (distanceM: number) => string;
  formatHeight: (heightM: number) => string;
}

export const createFormatter = ({
  timeZoneId,
  uses24HourClock,
  units,
  declinationDeg,
}: FormatterOptions): Formatter => ({
  ...createTimeFormatter(timeZoneId, uses24HourClock),
  formatAzimuth: (trueAzimuthDeg, fractionDigits) =>
    formatAzimuth(trueAzimuthDeg, declinationDeg, fractionDigits),
  formatDistance: (distanceM) => formatDistance(distanceM, units),
  formatHeight: (heightM) => formatHeight(heightM, units),
});
