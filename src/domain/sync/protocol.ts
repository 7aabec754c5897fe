import { z } from 'zod';

import { locationContentSchema } from '../locations/location';

export const MAX_PAGE_SIZE = 1000;

/** The largest value of a PostgreSQL integer. */
const MAX_REVISION = 2 ** 31 - 1;

const revisionSchema = z.int().min(0).max(MAX_REVISION);

export const idSchema = z.guid().toLowerCase();

/** On a conflict copy that the user has not settled, the id of the location whose version it lost to. */
const conflictOfSchema = idSchema.nullable();

export const remoteLocationSchema = locationContentSchema.extend({
  id: idSchema,
  revision: revisionSchema,
  conflictOf: conflictOfSchema,
});

export const pullQuerySchema = z.object({
  since: z.coerce.number().pipe(revisionSchema).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export const pullResponseSchema = z.object({
  locations: z.array(remoteLocationSchema),
  cursor: revisionSchema,
  hasMore: z.boolean(),
});

const baseVersionSchema = locationContentSchema.pick({
  name: true,
  notes: true,
  lat: true,
  lon: true,
  isHome: true,
  deletedAt: true,
});

export const pushRequestSchema = locationContentSchema.extend({
  baseRevision: revisionSchema,
  /** The version that the edit was made on. It tells the server which side changed the content. */
  base: baseVersionSchema.optional(),
  mutationId: idSchema,
  conflictOf: conflictOfSchema.default(null),
});

export const pushResponseSchema = z.object({
  location: remoteLocationSchema,
  conflictCopy: remoteLocationSchema.nullable(),
  /** The revision that holds the request's content, or null when the request lost a conflict. */
  appliedRevision: revisionSchema.nullable(),
});

export type BaseVersion = z.infer<typeof baseVersionSchema>;
export type RemoteLocation = z.infer<typeof remoteLocationSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
