import { normalizeSignedDeg, toDegrees, toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import { createLevelBasis, type PinholeCamera } from '../sky/camera-projection';
import type { AzimuthRange } from '../terrain/horizon-profile';
import type { HorizontalPosition } from '../types';
import { computeFieldOfView, getSensorSize, type Lens } from './lens';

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

/** The lens's frame fills the image from top to bottom, and is centered between its sides. */
export interface ShotCamera extends PinholeCamera {
  frameWidth: number;
}

/** Fits the frame into an image that is `width` wide and at most `maxHeight` high. */
export const createShotCamera = (
  lens: Lens,
  aim: HorizontalPosition,
  width: number,
  maxHeight: number,
): ShotCamera => {
  const { widthMm, heightMm } = getSensorSize(lens);
  const pixelsPerMm = Math.min(width / widthMm, maxHeight / heightMm);
  return {
    ...createLevelBasis(aim),
    focalLengthPx: lens.focalLengthMm * pixelsPerMm,
    width,
    height: heightMm * pixelsPerMm,
    frameWidth: widthMm * pixelsPerMm,
  };
};

/** Returns azimuths that cover the image from side to side. A tilted camera spans more of them. */
export const computeVisibleAzimuths = (camera: PinholeCamera, aim: HorizontalPosition): AzimuthRange => {
  const widthDeg = toDegrees(2 * Math.atan(camera.width / 2 / camera.focalLengthPx));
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
