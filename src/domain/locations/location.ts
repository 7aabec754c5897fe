import { z } from 'zod';

import { coordinatesSchema } from '../geodesy/coordinates';
import { countCodePoints, removeUnstorableCharacters } from '../text/code-points';

/** Both limits count code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 10_000;

const MAX_TIME_ZONE_ID_LENGTH = 64;
const MAX_ABSOLUTE_ELEVATION_M = 12_000;

/** The message of each issue that the name and the notes can raise. */
export type TextIssue = 'required' | 'tooLong' | 'invalidCharacter';

const limitText = (schema: z.ZodString, maxLength: number): z.ZodString =>
  schema
    .refine((text) => countCodePoints(text) <= maxLength, 'tooLong' satisfies TextIssue)
    .refine((text) => removeUnstorableCharacters(text) === text, 'invalidCharacter' satisfies TextIssue);

/** What a user enters. The editor, the import and the server all validate with it. */
export const locationDraftSchema = coordinatesSchema.extend({
  name: limitText(
    z
      .string()
      .trim()
      .min(1, 'required' satisfies TextIssue),
    MAX_NAME_LENGTH,
  ),
  notes: limitText(z.string(), MAX_NOTES_LENGTH),
  isHome: z.boolean(),
});

const dateTimeSchema = z.iso.datetime({ offset: true });

/** A location without `id` and `syncState`: the fields that a device sends to the server. */
export const locationContentSchema = locationDraftSchema.extend({
  elevationM: z.number().min(-MAX_ABSOLUTE_ELEVATION_M).max(MAX_ABSOLUTE_ELEVATION_M).nullable(),
  timeZoneId: limitText(z.string().min(1), MAX_TIME_ZONE_ID_LENGTH),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  deletedAt: dateTimeSchema.nullable(),
});

export type LocationDraft = z.infer<typeof locationDraftSchema>;
export type LocationContent = z.infer<typeof locationContentSchema>;

export type SyncState = 'local' | 'synced' | 'pending' | 'conflict';

export interface Location extends LocationContent {
  id: string;
  syncState: SyncState;
}

/** A location before storage has assigned its sync state. */
export type UnsavedLocation = Omit<Location, 'syncState'>;
