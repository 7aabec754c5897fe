import { findTimeZoneId } from '../time/time-zone';
import type { LocationDraft, UnsavedLocation } from './location';

export const createLocation = (draft: LocationDraft, id: string, nowIso: string): UnsavedLocation => ({
  ...draft,
  id,
  elevationM: null,
  timeZoneId: findTimeZoneId(draft),
  createdAt: nowIso,
  updatedAt: nowIso,
  deletedAt: null,
});

/** New coordinates reset the elevation and the time zone, which are derived from them. */
export const applyDraft = (
  location: UnsavedLocation,
  draft: LocationDraft,
  nowIso: string,
): UnsavedLocation => {
  const hasMoved = draft.lat !== location.lat || draft.lon !== location.lon;
  return {
    ...location,
    ...draft,
    ...(hasMoved && { elevationM: null, timeZoneId: findTimeZoneId(draft) }),
    updatedAt: nowIso,
    deletedAt: null,
  };
};
