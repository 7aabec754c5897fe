import { z } from 'zod';

import { coordinateParametersSchema } from './geodesy/coordinates';
import { MAX_NAME_LENGTH } from './locations/location';
import { truncateCodePoints } from './text/code-points';
import type { Coordinates } from './types';

/** A pin and a time, as a link carries them. */
export interface PlanLink extends Coordinates {
  timeMs?: number;
  name?: string;
}

const parametersSchema = coordinateParametersSchema.extend({
  time: z.iso.datetime({ offset: true }).optional(),
  name: z.string().optional(),
});

/** Returns the route that opens the plan, on the web and under the ridgelight:// scheme. */
export const createPlanPath = ({ lat, lon, timeMs, name }: PlanLink): string => {
  const parameters = [`lat=${lat.toFixed(6)}`, `lon=${lon.toFixed(6)}`];
  if (timeMs !== undefined) parameters.push(`time=${new Date(timeMs).toISOString()}`);
  if (name) parameters.push(`name=${encodeURIComponent(name)}`);
  return `/plan?${parameters.join('&')}`;
};

/** Returns null when the query parameters are not a valid plan. */
export const parsePlanParameters = (parameters: unknown): PlanLink | null => {
  const { data } = parametersSchema.safeParse(parameters);
  if (!data) return null;
  return {
    lat: data.lat,
    lon: data.lon,
    timeMs: data.time === undefined ? undefined : Date.parse(data.time),
    name: data.name ? truncateCodePoints(data.name, MAX_NAME_LENGTH) : undefined,
  };
};
