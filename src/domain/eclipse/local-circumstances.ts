import { containsTime } from '../time/time-range';
import type { Coordinates, TimeRange } from '../types';
import { type Eclipse, findEclipse, listEclipses } from './catalog';
import { computeCircumstances, type LocalCircumstances } from './circumstances';

/** Returns null when the eclipse is not visible from `coordinates`. `eclipseId` is the ISO date. */
export const computeLocalCircumstances = (
  eclipseId: string,
  coordinates: Coordinates,
): LocalCircumstances | null => {
  const eclipse = findEclipse(eclipseId);
  if (!eclipse) throw new RangeError(`eclipseId "${eclipseId}" is not in the eclipse catalog.`);
  return computeCircumstances(eclipse.model, coordinates);
};

export interface LocalEclipse {
  eclipse: Eclipse;
  circumstances: LocalCircumstances | null;
  /** The visible maximum, or greatest eclipse when nothing is visible. Lists show this instant. */
  timeMs: number;
}

export const computeLocalEclipse = (eclipse: Eclipse, coordinates: Coordinates): LocalEclipse => {
  const circumstances = computeCircumstances(eclipse.model, coordinates);
  return { eclipse, circumstances, timeMs: circumstances?.visibleMaximum.timeMs ?? eclipse.greatestTimeMs };
};

export const findEclipses = (range: TimeRange, coordinates: Coordinates): LocalEclipse[] =>
  listEclipses()
    .filter(({ model }) => model.range.startMs < range.endMs && model.range.endMs > range.startMs)
    .map((eclipse) => computeLocalEclipse(eclipse, coordinates))
    .filter(({ timeMs }) => containsTime(range, timeMs));
