import { normalizeSignedDeg, toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import { computeFocalLengthPx, createLevelBasis, type PinholeCamera } from '../sky/camera-projection';
import type { AzimuthRange } from '../terrain/horizon-profile';
import type { HorizontalPosition } from '../types';
import { computeFieldOfView, type Lens, SENSOR_SIZES } from './lens';

/** Fractions of the field of view, measured from its center. */
const MAX_DISC_OFFSET = 0.35;
const SUBJECT_OFFSET = 0.15;
const HORIZON_OFFSET = 0.25;

/** Aims so that the disc is in the frame, with the subject's top and the horizon if the lens is wide enough. */
export const computeAim = (
  lens: Lens,
  disc: HorizontalPosition,
  top: HorizontalPosition | null,
): HorizontalPosition => {
  const { widthDeg, heightDeg } = computeFieldOfView(lens);
  const gapDeg = top ? normalizeSignedDeg(top.azimuthDeg - disc.azimuthDeg) : Infinity;
  const framedTop = Math.abs(gapDeg) < 2 * MAX_DISC_OFFSET * widthDeg ? top : null;
  const highestDeg = Math.max(disc.altitudeDeg, framedTop?.altitudeDeg ?? -90);
  return {
    azimuthDeg: disc.azimuthDeg + (framedTop ? gapDeg / 2 : 0),
    altitudeDeg: clamp(
      Math.max(highestDeg - SUBJECT_OFFSET * heightDeg, HORIZON_OFFSET * heightDeg),
      disc.altitudeDeg - MAX_DISC_OFFSET * heightDeg,
      disc.altitudeDeg + MAX_DISC_OFFSET * heightDeg,
    ),
  };
};

export const createShotCamera = (lens: Lens, aim: HorizontalPosition, width: number): PinholeCamera => {
  const { widthMm, heightMm } = SENSOR_SIZES[lens.sensorFormat];
  return {
    ...createLevelBasis(aim),
    focalLengthPx: computeFocalLengthPx(width, computeFieldOfView(lens).widthDeg),
    width,
    height: (width * heightMm) / widthMm,
  };
};

/** Returns azimuths that cover the frame from side to side. A tilted camera spans more of them. */
export const computeFramedAzimuths = (lens: Lens, aim: HorizontalPosition): AzimuthRange => {
  const { widthDeg } = computeFieldOfView(lens);
  const halfWidthDeg = Math.min(85, (0.6 * widthDeg) / Math.abs(Math.cos(toRadians(aim.altitudeDeg))));
  return { startDeg: aim.azimuthDeg - halfWidthDeg, endDeg: aim.azimuthDeg + halfWidthDeg };
};

/** Returns whether the whole disc is below the nearest point of `horizonProfile`, which must not be empty. */
export const isBehindSkyline = (
  disc: HorizontalPosition,
  radiusDeg: number,
  horizonProfile: HorizontalPosition[],
): boolean => {
  const gapsDeg = horizonProfile.map(({ azimuthDeg }) =>
    Math.abs(normalizeSignedDeg(azimuthDeg - disc.azimuthDeg)),
  );
  return disc.altitudeDeg + radiusDeg < horizonProfile[gapsDeg.indexOf(Math.min(...gapsDeg))]!.altitudeDeg;
};
