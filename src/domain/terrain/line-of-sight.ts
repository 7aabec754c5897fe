import { computeDestination, measureGeodesic } from '../geodesy/geodesic';
import type { Coordinates, HorizontalPosition, Observer } from '../types';
import { computeCurvature, computeElevationAngleDeg, getEffectiveRadiusM } from './curvature';
import { createElevationProfileQuery, type ProfileSample } from './elevation-profile';
import type { TerrainQuery } from './terrain';

export interface Subject extends Coordinates {
  heightAboveGroundM: number;
}

export interface SightSample extends ProfileSample {
  /** The sight line's elevation. Over level ground it sags, because the Earth bulges between its ends. */
  sightElevationM: number;
}

export interface Obstruction extends SightSample, Coordinates {}

export interface LineOfSight {
  distanceM: number;
  /** The apparent direction of the subject's top. */
  top: HorizontalPosition;
  samples: SightSample[];
  /** The point where the ground is highest above the sight line, or null when the view is clear. */
  obstruction: Obstruction | null;
}

/** Without this margin, noise in the data would block any line that starts or ends at ground level. */
const OBSTRUCTION_TOLERANCE_M = 1;

/** Returns the apparent direction of the subject's top. Equal ground elevations mean level ground. */
export const computeSubjectTopPosition = (
  observer: Observer,
  subject: Subject,
  observerGroundM: number,
  subjectGroundM: number,
): HorizontalPosition => {
  const { distanceM, bearingDeg } = measureGeodesic(observer, subject);
  return {
    azimuthDeg: bearingDeg,
    altitudeDeg: computeElevationAngleDeg(
      computeCurvature(observer, bearingDeg),
      observerGroundM + observer.heightAboveGroundM,
      subjectGroundM + subject.heightAboveGroundM,
      distanceM,
    ),
  };
};

export const computeIntrusionM = ({ elevationM, sightElevationM }: SightSample): number =>
  elevationM - sightElevationM;

const analyzeProfile = (observer: Observer, subject: Subject, profile: ProfileSample[]): LineOfSight => {
  const observerGroundM = profile[0]!.elevationM;
  const { elevationM: subjectGroundM, distanceM: lengthM } = profile.at(-1)!;
  const top = computeSubjectTopPosition(observer, subject, observerGroundM, subjectGroundM);
  const eyeElevationM = observerGroundM + observer.heightAboveGroundM;
  const slope = lengthM > 0 ? (subjectGroundM + subject.heightAboveGroundM - eyeElevationM) / lengthM : 0;
  const radiusM = getEffectiveRadiusM(computeCurvature(observer, top.azimuthDeg));

  const samples = profile.map(({ distanceM, elevationM }) => ({
    distanceM,
    elevationM,
    sightElevationM: eyeElevationM + slope * distanceM - (distanceM * (lengthM - distanceM)) / (2 * radiusM),
  }));
  const highest = samples.reduce((best, sample) =>
    computeIntrusionM(sample) > computeIntrusionM(best) ? sample : best,
  );
  const obstruction =
    computeIntrusionM(highest) > OBSTRUCTION_TOLERANCE_M
      ? { ...highest, ...computeDestination(observer, top.azimuthDeg, highest.distanceM) }
      : null;
  return { distanceM: lengthM, top, samples, obstruction };
};

export const createLineOfSightQuery = (observer: Observer, subject: Subject): TerrainQuery<LineOfSight> => {
  const profileQuery = createElevationProfileQuery(observer, subject);
  return {
    tiles: profileQuery.tiles,
    *compute(terrain) {
      return analyzeProfile(observer, subject, yield* profileQuery.compute(terrain));
    },
  };
};
