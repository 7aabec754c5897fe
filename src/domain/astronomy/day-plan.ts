import type { Body, Observer, TimedPosition, TimeRange } from '../types';
import { type AltitudeProfile, computeAltitudeProfile } from './altitude-profile';
import { type BodyEvents, computeProfileEvents } from './body-events';
import { computeLightPeriods, type LightPeriods } from './light';
import { computePath } from './position';

export interface BodyPlan extends BodyEvents {
  path: TimedPosition[];
}

/** Everything about one day at one pin that does not depend on the selected time. */
export interface DayPlan extends Record<Body, BodyPlan> {
  range: TimeRange;
  lightPeriods: LightPeriods;
}

/** One point every 15 minutes of a 24-hour day. */
const PATH_POINT_COUNT = 97;

const computeBodyPlan = (profile: AltitudeProfile, observer: Observer): BodyPlan => ({
  ...computeProfileEvents(profile, observer),
  path: computePath(profile.body, observer, profile.range, PATH_POINT_COUNT),
});

export const computeDayPlan = (observer: Observer, range: TimeRange): DayPlan => {
  const sunProfile = computeAltitudeProfile('sun', observer, range);
  return {
    range,
    lightPeriods: computeLightPeriods(sunProfile, observer),
    sun: computeBodyPlan(sunProfile, observer),
    moon: computeBodyPlan(computeAltitudeProfile('moon', observer, range), observer),
    galacticCenter: computeBodyPlan(computeAltitudeProfile('galacticCenter', observer, range), observer),
  };
};
