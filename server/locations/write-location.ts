import { randomUUID } from 'node:crypto';

import { clamp } from '@/domain/math/numbers';
import { addConflictSuffix } from '@/domain/sync/conflict-name';
import type { PushRequest, PushResponse, RemoteLocation } from '@/domain/sync/protocol';

import type {
  LocationTransaction,
  MutationOutcome,
  UnversionedLocation,
} from '../repositories/location.repository';
import { resolveWrite } from './resolve-write';

/** Returns the time in UTC, limited to the years from 1970 until `nowMs`. */
const clampDateTime = (dateTime: string, nowMs: number): string =>
  new Date(clamp(Date.parse(dateTime), 0, nowMs)).toISOString();

/** Times are clamped so that a fast clock does not win later conflicts. */
const toIncomingLocation = (id: string, request: PushRequest, nowMs: number): UnversionedLocation => {
  const { baseRevision: _baseRevision, base: _base, mutationId: _mutationId, ...content } = request;
  return {
    ...content,
    id,
    isHome: content.isHome && content.deletedAt === null,
    createdAt: clampDateTime(content.createdAt, nowMs),
    updatedAt: clampDateTime(content.updatedAt, nowMs),
    deletedAt: content.deletedAt === null ? null : clampDateTime(content.deletedAt, nowMs),
  };
};

const createConflictCopy = (loser: UnversionedLocation): UnversionedLocation => ({
  ...loser,
  id: randomUUID(),
  name: addConflictSuffix(loser.name),
  isHome: false,
  conflictOf: loser.id,
});

const saveWinner = async (
  transaction: LocationTransaction,
  winner: UnversionedLocation,
): Promise<RemoteLocation> => {
  const previousHome = winner.isHome ? await transaction.findHome() : null;
  if (previousHome && previousHome.id !== winner.id) {
    await transaction.saveLocation({ ...previousHome, isHome: false });
  }
  return transaction.saveLocation(winner);
};

const replayMutation = async (
  transaction: LocationTransaction,
  location: RemoteLocation,
  { conflictCopyId, appliedRevision }: MutationOutcome,
): Promise<PushResponse> => ({
  location,
  conflictCopy: conflictCopyId === null ? null : await transaction.findLocation(conflictCopyId),
  appliedRevision,
});

/** Applies one PUT. A replay writes nothing, and returns the recorded outcome with the current rows. */
export const writeLocation = async (
  transaction: LocationTransaction,
  id: string,
  request: PushRequest,
  nowMs: number,
): Promise<PushResponse> => {
  const stored = await transaction.findLocation(id);
  if (stored) {
    const outcome = await transaction.findMutation(id, request.mutationId);
    if (outcome) return replayMutation(transaction, stored, outcome);
  }

  const incoming = toIncomingLocation(id, request, nowMs);
  const { winner, loser, isApplied } = resolveWrite(incoming, request, stored);
  // A write without a stored row always has a winner.
  const location = winner ? await saveWinner(transaction, winner) : stored!;
  const conflictCopy = loser && (await transaction.saveLocation(createConflictCopy(loser)));
  const appliedRevision = isApplied ? location.revision : null;
  await transaction.saveMutation(id, request.mutationId, {
    conflictCopyId: conflictCopy?.id ?? null,
    appliedRevision,
  });
  return { location, conflictCopy, appliedRevision };
};
