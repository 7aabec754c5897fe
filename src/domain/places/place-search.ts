import { z } from 'zod';

import { coordinatesSchema } from '../geodesy/coordinates';

export const MAX_PLACE_QUERY_LENGTH = 200;

export const placeQuerySchema = z.object({ q: z.string().max(MAX_PLACE_QUERY_LENGTH) });

/** `region` and `country` are empty when unknown. */
const placeResultSchema = coordinatesSchema.extend({
  name: z.string(),
  region: z.string(),
  country: z.string(),
});

export const placeResultsSchema = z.object({ results: z.array(placeResultSchema) });

export type PlaceResult = z.infer<typeof placeResultSchema>;
