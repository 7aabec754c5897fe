// Bessel's method (Explanatory Supplement to the Astronomical Almanac, chapter 11). Lengths are in
// equatorial Earth radii on the fundamental plane, which is perpendicular to the axis of the moon's shadow.
import { EARTH_EQUATORIAL_RADIUS_KM, type Site } from '../astronomy/site';
import { EARTH_ROTATION_RAD_PER_MS, toAstroTime } from '../astronomy/time-scales';
import { normalizeDeg, toDegrees, toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { TimeRange } from '../types';

/** NASA's polynomials, in ascending powers of the hours since `epochTtMs`. `d` and `mu` are in degrees. */
export interface BesselianElements {
  /** The reference instant in Terrestrial Time. */
  epochTtMs: number;
  x: number[];
  y: number[];
  d: number[];
  mu: number[];
  l1: number[];
  l2: number[];
  tanF1: number;
  tanF2: number;
}

/** The elements with ΔT applied. */
export interface ShadowModel extends BesselianElements {
  deltaTMs: number;
  /** The polynomials are valid in this range, which contains the whole eclipse. */
  range: TimeRange;
}

export interface ShadowAxis {
  x: number;
  y: number;
  declinationRad: number;
  greenwichHourAngleRad: number;
  penumbraRadius: number;
  /** Negative for an umbra, and positive for an antumbra. */
  umbraRadius: number;
}

/** The two discs as a site sees them. Sizes and offsets are in radii of the sun's disc. */
export interface EclipseView {
  timeMs: number;
  separation: number;
  moonRadius: number;
  /** The direction of the moon from the sun's center, counterclockwise from the zenith. */
  moonAngleRad: number;
  hourAngleRad: number;
  /** Geometric. */
  sunAltitudeDeg: number;
  sunAzimuthDeg: number;
}

const HALF_RANGE_MS = 4 * HOUR_MS;

export const createShadowModel = (elements: BesselianElements): ShadowModel => {
  const { tt, ut } = toAstroTime(elements.epochTtMs);
  const deltaTMs = (tt - ut) * DAY_MS;
  const epochMs = elements.epochTtMs - deltaTMs;
  return {
    ...elements,
    deltaTMs,
    range: { startMs: epochMs - HALF_RANGE_MS, endMs: epochMs + HALF_RANGE_MS },
  };
};

const evaluatePolynomial = (coefficients: number[], argument: number): number => {
  let value = 0;
  for (let index = coefficients.length - 1; index >= 0; index--)
    value = value * argument + coefficients[index]!;
  return value;
};

export const computeShadowAxis = (model: ShadowModel, timeMs: number): ShadowAxis => {
  const hours = (timeMs + model.deltaTMs - model.epochTtMs) / HOUR_MS;
  return {
    x: evaluatePolynomial(model.x, hours),
    y: evaluatePolynomial(model.y, hours),
    declinationRad: toRadians(evaluatePolynomial(model.d, hours)),
    greenwichHourAngleRad:
      toRadians(evaluatePolynomial(model.mu, hours)) - EARTH_ROTATION_RAD_PER_MS * model.deltaTMs,
    penumbraRadius: evaluatePolynomial(model.l1, hours),
    umbraRadius: evaluatePolynomial(model.l2, hours),
  };
};

/** Takes the shadow axis as the direction of the sun. They differ by under 0.002° during an eclipse. */
export const computeEclipseView = (model: ShadowModel, site: Site, timeMs: number): EclipseView => {
  const axis = computeShadowAxis(model, timeMs);
  const hourAngleRad = axis.greenwichHourAngleRad + site.lonRad;
  const sinH = Math.sin(hourAngleRad);
  const cosH = Math.cos(hourAngleRad);
  const sinD = Math.sin(axis.declinationRad);
  const cosD = Math.cos(axis.declinationRad);
  const radial = site.axisDistanceKm / EARTH_EQUATORIAL_RADIUS_KM;
  const axial = site.equatorDistanceKm / EARTH_EQUATORIAL_RADIUS_KM;

  const eastOffset = axis.x - radial * sinH;
  const northOffset = axis.y - (axial * cosD - radial * cosH * sinD);
  const zeta = axial * sinD + radial * cosH * cosD;
  const penumbraRadius = axis.penumbraRadius - zeta * model.tanF1;
  const umbraRadius = axis.umbraRadius - zeta * model.tanF2;
  const sunRadius = (penumbraRadius + umbraRadius) / 2;

  const { sinLat, cosLat } = site;
  const parallacticAngleRad = Math.atan2(cosLat * sinH, sinLat * cosD - cosLat * sinD * cosH);
  return {
    timeMs,
    separation: Math.sqrt(eastOffset * eastOffset + northOffset * northOffset) / sunRadius,
    moonRadius: (penumbraRadius - umbraRadius) / 2 / sunRadius,
    moonAngleRad: Math.atan2(eastOffset, northOffset) - parallacticAngleRad,
    hourAngleRad,
    sunAltitudeDeg: toDegrees(Math.asin(clamp(sinLat * sinD + cosLat * cosD * cosH, -1, 1))),
    sunAzimuthDeg: normalizeDeg(toDegrees(Math.atan2(-cosD * sinH, cosLat * sinD - sinLat * cosD * cosH))),
  };
};

/** The mean of the two cone angles is the sun's angular radius, to 0.3%. */
export const computeSunRadiusDeg = ({ tanF1, tanF2 }: BesselianElements): number =>
  toDegrees((tanF1 + tanF2) / 2);

type Discs = Pick<EclipseView, 'separation' | 'moonRadius'>;

/** Returns the covered fraction of the sun's area, from the intersection of two circles. It is 1 only in totality. */
export const computeObscurationFraction = ({ separation, moonRadius }: Discs): number => {
  if (separation >= 1 + moonRadius) return 0;
  if (separation <= Math.abs(1 - moonRadius)) return Math.min(1, moonRadius ** 2);
  const computeSegmentArea = (radius: number, otherRadius: number): number => {
    const cosine = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
    const halfAngleRad = Math.acos(clamp(cosine, -1, 1));
    return radius ** 2 * (halfAngleRad - Math.sin(2 * halfAngleRad) / 2);
  };
  const fraction = (computeSegmentArea(1, moonRadius) + computeSegmentArea(moonRadius, 1)) / Math.PI;
  return Math.min(fraction, 1 - Number.EPSILON);
};
