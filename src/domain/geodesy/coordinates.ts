import { z } from 'zod';

import type { Coordinates } from '../types';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
}) satisfies z.ZodType<Coordinates>;

/** Returns the GeoJSON position, which has the longitude first. */
export const toLonLat = ({ lat, lon }: Coordinates): [lon: number, lat: number] => [lon, lat];

const numberParameterSchema = z.string().trim().min(1).transform(Number);

/** Coordinates in a URL's query. */
export const coordinateParametersSchema = z.object({
  lat: numberParameterSchema.pipe(coordinatesSchema.shape.lat),
  lon: numberParameterSchema.pipe(coordinatesSchema.shape.lon),
});
