import type { RemoteLocation } from '@/domain/sync/protocol';

import type { UnversionedLocation } from '../repositories/location.repository';

export interface WriteResolution {
  /** The version to store, or null to leave the stored row as it is. */
  winner: UnversionedLocation | null;
  /** The edit to keep as a conflict copy. */
  loser: UnversionedLocation | null;
  /** Whether the row holds the incoming content afterwards. */
  isApplied: boolean;
}

/** Compares what a user enters. The elevation and the time zone are derived, and the home flag is merged. */
const hasSameContent = (first: UnversionedLocation, second: UnversionedLocation): boolean => {
  if (first.deletedAt !== null || second.deletedAt !== null) {
    return first.deletedAt !== null && second.deletedAt !== null;
  }
  return (['name', 'notes', 'lat', 'lon'] as const).every((field) => first[field] === second[field]);
};

const isNewer = (incoming: UnversionedLocation, stored: RemoteLocation): boolean =>
  Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);

/** Merges two versions with the same content. Returns null when the stored row needs no change. */
const mergeVersions = (incoming: UnversionedLocation, stored: RemoteLocation): UnversionedLocation | null => {
  const { isHome, updatedAt } = isNewer(incoming, stored) ? incoming : stored;
  const elevationM = stored.elevationM ?? incoming.elevationM;
  const conflictOf = incoming.conflictOf === null ? null : stored.conflictOf;
  const isUnchanged =
    isHome === stored.isHome && elevationM === stored.elevationM && conflictOf === stored.conflictOf;
  return isUnchanged ? null : { ...stored, isHome, updatedAt, elevationM, conflictOf };
};

const dropIfDeleted = (location: UnversionedLocation): UnversionedLocation | null =>
  location.deletedAt === null ? location : null;

export const resolveWrite = (
  incoming: UnversionedLocation,
  baseRevision: number,
  stored: RemoteLocation | null,
): WriteResolution => {
  if (!stored || stored.revision === baseRevision) return { winner: incoming, loser: null, isApplied: true };
  if (hasSameContent(incoming, stored)) {
    return { winner: mergeVersions(incoming, stored), loser: null, isApplied: true };
  }
  if (isNewer(incoming, stored)) return { winner: incoming, loser: dropIfDeleted(stored), isApplied: true };
  return { winner: null, loser: dropIfDeleted(incoming), isApplied: false };
};
