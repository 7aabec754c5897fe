import { computePosition } from '../astronomy/position';
import { computeDestination } from '../geodesy/geodesic';
import { computeSphericalDistanceM } from '../geodesy/spherical-distance';
import type { Job } from '../jobs/job';
import { toRadians } from '../math/angles';
import { findRoot } from '../math/find-root';
import { computeCurvature, getEffectiveRadiusM } from '../terrain/curvature';
import { computeSubjectTopPosition, type Subject } from '../terrain/line-of-sight';
import { computeDiscRadiusDeg, type DiscBody } from '../terrain/upper-limb';
import { MINUTE_MS } from '../time/durations';
import type { Coordinates, Observer, TimedPosition, TimeRange } from '../types';

export interface TrackRequest {
  body: DiscBody;
  subject: Subject;
  camera: Pick<Observer, 'heightAboveGroundM' | 'refraction'>;
  range: TimeRange;
}

/** The body as the subject's top sees it. Its light passes the top and reaches the ground along this ray. */
export interface TrackRay extends TimedPosition {
  /** Consecutive rays have consecutive indexes. */
  rayIndex: number;
}

export interface TrackEstimate extends TrackRay {
  distanceM: number;
}

/** A position from which the center of the disc is on the subject's top. */
export interface TrackPoint extends Coordinates {
  timeMs: number;
  distanceM: number;
  /** The diameter of the disc, measured at the subject. */
  discSizeM: number;
  /** How far to either side the top stays inside the disc. */
  leewayM: number;
}

/** Continuous pieces of the line, in time order. */
export type ObserverTrack = TrackPoint[][];

export const TRACK_DISTANCE_LIMITS_M = { min: 100, max: 30_000 };
const ALTITUDE_LIMITS_DEG = { min: -1, max: 45 };

const SCAN_STEP_COUNT = 8;
const DISTANCE_TOLERANCE_M = 0.005;
/** A larger ratio between neighbors is a jump from one ridge to another. */
const MAX_DISTANCE_RATIO = 1.5;

/** The point moves fastest while the body is low. */
const getStepMs = (altitudeDeg: number): number =>
  altitudeDeg > -3 && altitudeDeg < 15 ? MINUTE_MS : 5 * MINUTE_MS;

export function* listTrackRays({ body, subject, camera, range }: TrackRequest): Job<TrackRay[], void> {
  const rays: TrackRay[] = [];
  const observer = { ...subject, refraction: camera.refraction };
  for (let timeMs = range.startMs, rayIndex = 0; timeMs < range.endMs; rayIndex++) {
    const position = computePosition(body, observer, timeMs);
    if (position.altitudeDeg > ALTITUDE_LIMITS_DEG.min && position.altitudeDeg < ALTITUDE_LIMITS_DEG.max)
      rays.push({ ...position, rayIndex });
    timeMs += getStepMs(position.altitudeDeg);
    yield;
  }
  return rays;
}

export const getRayRadiusM = ({ subject, camera }: TrackRequest, { azimuthDeg }: TrackRay): number =>
  getEffectiveRadiusM(computeCurvature({ lat: subject.lat, refraction: camera.refraction }, azimuthDeg));

export const getPointOnRay = (subject: Subject, ray: TrackRay, distanceM: number): Coordinates =>
  computeDestination(subject, ray.azimuthDeg + 180, distanceM);

/** The distances between which an estimate is refined. */
export const getSearchSpanM = ({ distanceM }: TrackEstimate): [nearM: number, farM: number] => [
  0.96 * distanceM - 40,
  1.04 * distanceM + 40,
];

/** Solves with the models of the line of sight and of the map. Returns null when the span has no solution. */
const refineEstimate = (
  { body, subject, camera }: TrackRequest,
  estimate: TrackEstimate,
  getGroundM: (point: Coordinates) => number,
): TrackPoint | null => {
  const { timeMs } = estimate;
  const subjectGroundM = getGroundM(subject);
  const computeExcessDeg = (distanceM: number): number => {
    const observer = { ...camera, ...getPointOnRay(subject, estimate, distanceM) };
    const top = computeSubjectTopPosition(observer, subject, getGroundM(observer), subjectGroundM);
    return top.altitudeDeg - computePosition(body, observer, timeMs).altitudeDeg;
  };

  const [nearM, farM] = getSearchSpanM(estimate);
  let start = nearM;
  let startValue = computeExcessDeg(start);
  for (let step = 1; step <= SCAN_STEP_COUNT && startValue > 0; step++) {
    const end = nearM + ((farM - nearM) * step) / SCAN_STEP_COUNT;
    const endValue = computeExcessDeg(end);
    if (endValue <= 0) {
      const distanceM = findRoot(
        computeExcessDeg,
        { start, end, startValue, endValue },
        DISTANCE_TOLERANCE_M,
      );
      const point = getPointOnRay(subject, estimate, distanceM);
      const leewayM = distanceM * Math.tan(toRadians(computeDiscRadiusDeg(body, point, timeMs)));
      return { ...point, timeMs, distanceM, discSizeM: 2 * leewayM, leewayM };
    }
    start = end;
    startValue = endValue;
  }
  return null;
};

export function* refineTrack(
  request: TrackRequest,
  estimates: TrackEstimate[],
  getGroundM: (point: Coordinates) => number,
): Job<ObserverTrack, void> {
  const observerTrack: ObserverTrack = [];
  let previous: TrackEstimate | null = null;
  for (const estimate of estimates) {
    const point = refineEstimate(request, estimate, getGroundM);
    yield;
    if (!point) continue;
    const isContinuous =
      previous?.rayIndex === estimate.rayIndex - 1 &&
      Math.abs(Math.log(estimate.distanceM / previous.distanceM)) < Math.log(MAX_DISTANCE_RATIO);
    if (isContinuous) observerTrack.at(-1)!.push(point);
    else observerTrack.push([point]);
    previous = estimate;
  }
  return observerTrack;
}

/** Computes the track for ground that is level with the subject's base. */
export function* computeLevelTrack(request: TrackRequest): Job<ObserverTrack, void> {
  const dropM = request.subject.heightAboveGroundM - request.camera.heightAboveGroundM;
  const rays = yield* listTrackRays(request);
  const estimates = rays
    .map((ray) => {
      // The nearer root of slope·d − d²/2R = drop. It is NaN when the ray passes over the horizon.
      const radiusM = getRayRadiusM(request, ray);
      const slope = Math.tan(toRadians(ray.altitudeDeg));
      return { ...ray, distanceM: radiusM * (slope - Math.sqrt(slope ** 2 - (2 * dropM) / radiusM)) };
    })
    .filter(
      ({ distanceM }) => distanceM >= TRACK_DISTANCE_LIMITS_M.min && distanceM <= TRACK_DISTANCE_LIMITS_M.max,
    );
  return yield* refineTrack(request, estimates, () => 0);
}

export const findNearestTrackPoint = (
  points: TrackPoint[],
  position: Coordinates,
): TrackPoint | undefined => {
  const distancesM = points.map((point) => computeSphericalDistanceM(point, position));
  return points[distancesM.indexOf(Math.min(...distancesM))];
};
