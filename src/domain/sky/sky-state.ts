import { Observer as EngineObserver, Rotation_HOR_EQJ } from 'astronomy-engine';

import { isBodyUp } from '../astronomy/body-events';
import { computeMoonPhase } from '../astronomy/moon-phase';
import { computePosition } from '../astronomy/position';
import { toAstroTime } from '../astronomy/time-scales';
import type { Body, Coordinates, Observer, Vector3 } from '../types';
import { toDirectionVector } from './camera-projection';

/** The observer's axes, as J2000 unit vectors. */
export interface HorizonAxes {
  east: Vector3;
  north: Vector3;
  zenith: Vector3;
}

export interface BodyState {
  /** x east, y north, z up. */
  direction: Vector3;
  isUp: boolean;
}

/** Everything in the sky that changes with the selected time. */
export interface SkyState {
  axes: HorizonAxes;
  bodies: Record<Body, BodyState>;
  moonIlluminationFraction: number;
}

/** Includes precession and nutation, and no refraction. */
export const computeHorizonAxes = ({ lat, lon }: Coordinates, timeMs: number): HorizonAxes => {
  // The rows are the engine's horizontal axes: north, west and zenith.
  const { rot } = Rotation_HOR_EQJ(toAstroTime(timeMs), new EngineObserver(lat, lon, 0));
  const readAxis = (row: number, sign: number): Vector3 => ({
    x: sign * rot[row]![0]!,
    y: sign * rot[row]![1]!,
    z: sign * rot[row]![2]!,
  });
  return { east: readAxis(1, -1), north: readAxis(0, 1), zenith: readAxis(2, 1) };
};

export const computeSkyState = (observer: Observer, timeMs: number): SkyState => {
  const computeBodyState = (body: Body): BodyState => ({
    direction: toDirectionVector(computePosition(body, observer, timeMs)),
    isUp: isBodyUp(body, observer, timeMs),
  });
  return {
    axes: computeHorizonAxes(observer, timeMs),
    bodies: {
      sun: computeBodyState('sun'),
      moon: computeBodyState('moon'),
      galacticCenter: computeBodyState('galacticCenter'),
    },
    moonIlluminationFraction: computeMoonPhase(timeMs).illuminationFraction,
  };
};
