import type { BaseVersion, PushRequest, RemoteLocation } from '@/domain/sync/protocol';

import type { UnversionedLocation } from '../repositories/location.repository';

export interface WriteResolution {
  /** The version to store, or null to leave the stored row as it is. */
  winner: UnversionedLocation | null;
  /** The edit to keep as a conflict copy. */
  loser: UnversionedLocation | null;
  /** Whether the row holds the incoming content afterwards. */
  isApplied: boolean;
}

interface ConcurrentVersions {
  incoming: UnversionedLocation;
  stored: RemoteLocation;
  base: BaseVersion | undefined;
}

const hasSamePosition = (first: BaseVersion, second: BaseVersion): boolean =>
  first.lat === second.lat && first.lon === second.lon;

/** Compares what a user enters. The elevation and the time zone are derived, and the home flag is merged. */
const hasSameContent = (first: BaseVersion, second: BaseVersion): boolean => {
  if (first.deletedAt !== null || second.deletedAt !== null) {
    return first.deletedAt !== null && second.deletedAt !== null;
  }
  return first.name === second.name && first.notes === second.notes && hasSamePosition(first, second);
};

const getNewerVersion = ({ incoming, stored }: ConcurrentVersions): UnversionedLocation =>
  Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt) ? incoming : stored;

/** Returns the flag of the version that changed it. Without a base, that is taken to be the newer version. */
const mergeHomeFlags = (versions: ConcurrentVersions): boolean => {
  const { incoming, stored, base } = versions;
  if (!base) return getNewerVersion(versions).isHome;
  return incoming.isHome === base.isHome ? stored.isHome : incoming.isHome;
};

/** Returns `content` with the merged metadata of both versions, or null when that equals the stored row. */
const mergeMetadata = (
  content: UnversionedLocation,
  versions: ConcurrentVersions,
): UnversionedLocation | null => {
  const { incoming, stored } = versions;
  const isHome = content.deletedAt === null && mergeHomeFlags(versions);
  const elevationM =
    [stored, incoming].find((version) => version.elevationM !== null && hasSamePosition(version, content))
      ?.elevationM ?? null;
  const conflictOf = incoming.conflictOf === null ? null : stored.conflictOf;
  const isUnchanged =
    content === stored &&
    isHome === stored.isHome &&
    elevationM === stored.elevationM &&
    conflictOf === stored.conflictOf;
  if (isUnchanged) return null;
  return { ...content, isHome, elevationM, conflictOf, updatedAt: getNewerVersion(versions).updatedAt };
};

const dropIfDeleted = (location: UnversionedLocation): UnversionedLocation | null =>
  location.deletedAt === null ? location : null;

/** A three-way merge: a stale write is a conflict only when both versions changed the content of `base`. */
export const resolveWrite = (
  incoming: UnversionedLocation,
  { baseRevision, base }: Pick<PushRequest, 'baseRevision' | 'base'>,
  stored: RemoteLocation | null,
): WriteResolution => {
  if (!stored || stored.revision === baseRevision) return { winner: incoming, loser: null, isApplied: true };

  const versions = { incoming, stored, base };
  if (hasSameContent(incoming, stored)) {
    return { winner: mergeMetadata(stored, versions), loser: null, isApplied: true };
  }
  if (base && hasSameContent(incoming, base)) {
    return { winner: mergeMetadata(stored, versions), loser: null, isApplied: false };
  }
  if (base && hasSameContent(stored, base)) {
    return { winner: mergeMetadata(incoming, versions), loser: null, isApplied: true };
  }
  return getNewerVersion(versions) === incoming
    ? { winner: incoming, loser: dropIfDeleted(stored), isApplied: true }
    : { winner: null, loser: dropIfDeleted(incoming), isApplied: false };
};
