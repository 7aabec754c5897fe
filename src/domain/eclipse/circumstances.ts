import { computeRiseAltitudeDeg } from '../astronomy/horizon';
import { createSite } from '../astronomy/site';
import { findRootBetween } from '../math/find-root';
import { interpolateLinear } from '../math/numbers';
import { SECOND_MS } from '../time/durations';
import type { Coordinates } from '../types';
import {
  computeEclipseView,
  computeObscurationFraction,
  type EclipseView,
  type ShadowModel,
} from './besselian';

export type LocalEclipseType = 'total' | 'annular' | 'partial';

export interface LocalCircumstances {
  /** The type and the five contacts ignore the horizon. */
  eclipseType: LocalEclipseType;
  c1: EclipseView;
  c2: EclipseView | null;
  maximum: EclipseView;
  c3: EclipseView | null;
  c4: EclipseView;
  /** Not null only between `c1` and `c4`. */
  sunrise: EclipseView | null;
  sunset: EclipseView | null;
  /** The deepest instant with the sun up: `maximum`, `sunrise` or `sunset`. */
  visibleMaximum: EclipseView;
  /** 'partial' when the sun is down for the whole total or annular phase. */
  visibleType: LocalEclipseType;
  visibleObscurationFraction: number;
}

type ViewAtTime = (timeMs: number) => EclipseView;

const TOLERANCE_MS = 5;

/** Eclipse tables are for sea level with standard refraction. */
const RISE_ALTITUDE_DEG = computeRiseAltitudeDeg({ lat: 0, lon: 0, heightAboveGroundM: 0, refraction: true });

export const isSunUp = ({ sunAltitudeDeg }: EclipseView): boolean => sunAltitudeDeg >= RISE_ALTITUDE_DEG;

const computeOuterGap = ({ separation, moonRadius }: EclipseView): number => separation - (1 + moonRadius);

const computeInnerGap = ({ separation, moonRadius }: EclipseView): number =>
  separation - Math.abs(1 - moonRadius);

const getTypeAt = (view: EclipseView): LocalEclipseType => {
  if (computeInnerGap(view) >= 0) return 'partial';
  return view.moonRadius > 1 ? 'total' : 'annular';
};

const findView = (
  computeView: ViewAtTime,
  evaluate: (view: EclipseView) => number,
  startMs: number,
  endMs: number,
): EclipseView | null => {
  const timeMs = findRootBetween((argument) => evaluate(computeView(argument)), startMs, endMs, TOLERANCE_MS);
  return timeMs === null ? null : computeView(timeMs);
};

/** Splits the eclipse at a culmination, because a polar sun can both rise and set between `c1` and `c4`. */
const findHorizonCrossings = (computeView: ViewAtTime, c1: EclipseView, c4: EclipseView): EclipseView[] => {
  const culminationRad = Math.ceil(c1.hourAngleRad / Math.PI) * Math.PI;
  const fraction = (culminationRad - c1.hourAngleRad) / (c4.hourAngleRad - c1.hourAngleRad);
  const splitMs = interpolateLinear(c1.timeMs, c4.timeMs, Math.min(1, fraction));
  const computeClearanceDeg = (view: EclipseView): number => view.sunAltitudeDeg - RISE_ALTITUDE_DEG;
  return [
    findView(computeView, computeClearanceDeg, c1.timeMs, splitMs),
    findView(computeView, computeClearanceDeg, splitMs, c4.timeMs),
  ].filter((view) => view !== null);
};

/** Returns null when the penumbra misses the site, or the sun is down throughout. */
export const computeCircumstances = (
  model: ShadowModel,
  coordinates: Coordinates,
): LocalCircumstances | null => {
  const site = createSite(coordinates);
  const computeView: ViewAtTime = (timeMs) => computeEclipseView(model, site, timeMs);
  const { startMs, endMs } = model.range;

  const maximumMs = findRootBetween(
    (timeMs) =>
      computeView(timeMs + SECOND_MS).separation ** 2 - computeView(timeMs - SECOND_MS).separation ** 2,
    startMs,
    endMs,
    TOLERANCE_MS,
  );
  if (maximumMs === null) return null;
  const c1 = findView(computeView, computeOuterGap, startMs, maximumMs);
  const c4 = findView(computeView, computeOuterGap, maximumMs, endMs);
  if (!c1 || !c4) return null;

  const maximum = computeView(maximumMs);
  const crossings = findHorizonCrossings(computeView, c1, c4);
  const [visibleMaximum] = isSunUp(maximum)
    ? [maximum]
    : [...crossings].sort((a, b) => a.separation - b.separation);
  if (!visibleMaximum) return null;

  const isRising = (view: EclipseView): boolean => Math.sin(view.hourAngleRad) < 0;
  return {
    eclipseType: getTypeAt(maximum),
    c1,
    c2: findView(computeView, computeInnerGap, c1.timeMs, maximumMs),
    maximum,
    c3: findView(computeView, computeInnerGap, maximumMs, c4.timeMs),
    c4,
    sunrise: crossings.find(isRising) ?? null,
    sunset: crossings.find((view) => !isRising(view)) ?? null,
    visibleMaximum,
    visibleType: getTypeAt(visibleMaximum),
    visibleObscurationFraction: computeObscurationFraction(visibleMaximum),
  };
};

/** Returns the first instant of the eclipse with the sun up: `c1` or `sunrise`. */
export const getVisibleStart = ({ c1, sunrise }: LocalCircumstances): EclipseView =>
  isSunUp(c1) ? c1 : (sunrise ?? c1);

/** Returns the time between two contacts for which the sun is up. */
export const computeVisibleDurationMs = (
  { sunrise, sunset }: LocalCircumstances,
  start: EclipseView,
  end: EclipseView,
): number => {
  const computeRemainingMs = (crossing: EclipseView | null): number =>
    crossing && crossing.timeMs > start.timeMs ? Math.max(0, end.timeMs - crossing.timeMs) : 0;
  const initialMs = isSunUp(start) ? end.timeMs - start.timeMs : 0;
  return initialMs + computeRemainingMs(sunrise) - computeRemainingMs(sunset);
};
