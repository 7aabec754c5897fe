import { intersectRanges } from '../time/time-range';
import type { Body, Observer, TimeRange } from '../types';
import { findProfileRanges } from './altitude-crossings';
import { computeAltitudeProfile } from './altitude-profile';
import { computeRiseAltitudeDeg } from './horizon';
import { ASTRONOMICAL_TWILIGHT_DEG } from './light';

export interface MilkyWayNight {
  /** Astronomical darkness. */
  darkRanges: TimeRange[];
  /** The galactic center is up in astronomical darkness. */
  visibleRanges: TimeRange[];
  /** The parts of `visibleRanges` in which the moon is down. */
  moonFreeRanges: TimeRange[];
}

export const computeMilkyWayNight = (
  observer: Observer,
  range: TimeRange,
  minGeometricAltitudeDeg: number = computeRiseAltitudeDeg(observer),
): MilkyWayNight => {
  const findRanges = (body: Body, side: 'above' | 'below', altitudeDeg: number): TimeRange[] =>
    findProfileRanges(computeAltitudeProfile(body, observer, range), side, altitudeDeg);

  const darkRanges = findRanges('sun', 'below', ASTRONOMICAL_TWILIGHT_DEG);
  const visibleRanges = intersectRanges(
    darkRanges,
    findRanges('galacticCenter', 'above', minGeometricAltitudeDeg),
  );
  const moonDownRanges = findRanges('moon', 'below', computeRiseAltitudeDeg(observer));
  return { darkRanges, visibleRanges, moonFreeRanges: intersectRanges(visibleRanges, moonDownRanges) };
};
