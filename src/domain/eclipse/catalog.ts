import eclipseTable from '@assets/data/eclipses.json';

import { containsTime } from '../time/time-range';
import type { Coordinates } from '../types';
import { type BesselianElements, createShadowModel, type ShadowModel } from './besselian';
import type { LocalEclipseType } from './circumstances';

export type EclipseType = LocalEclipseType | 'hybrid';

export interface EclipseRecord {
  /** The ISO date of greatest eclipse. */
  id: string;
  type: EclipseType;
  greatestTimeMs: number;
  greatestPoint: Coordinates;
  /** The countries that hold most of the total or annular band, in path order. */
  countryNames: string[];
  besselianElements: BesselianElements;
}

export interface Eclipse extends EclipseRecord {
  model: ShadowModel;
}

let eclipses: Eclipse[] | undefined;

/** Lists the bundled eclipses in time order. Each row of the asset is one JSON string, which compiles quickly. */
export const listEclipses = (): Eclipse[] =>
  (eclipses ??= eclipseTable.map((row) => {
    const record = JSON.parse(row) as EclipseRecord;
    return { ...record, model: createShadowModel(record.besselianElements) };
  }));

export const findEclipse = (eclipseId: string): Eclipse | undefined =>
  listEclipses().find(({ id }) => id === eclipseId);

/** Returns the eclipse that is in progress somewhere on Earth within a few hours of `timeMs`. */
export const findEclipseAtTime = (timeMs: number): Eclipse | undefined =>
  listEclipses().find(({ model }) => containsTime(model.range, timeMs));
