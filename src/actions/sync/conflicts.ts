import { router } from 'expo-router';

import type { Location } from '@/domain/locations/location';
import { removeConflictSuffix } from '@/domain/sync/conflict-name';
import { t } from '@/i18n';
import type { Services } from '@/services/services';
import { getLocation, useLocationsStore } from '@/stores/locations.store';

import { commitLocationWrite, deleteLocation } from '../locations';
import { showToast } from '../toast';

type ConflictServices = Pick<Services, 'conflictRepository' | 'locationRepository' | 'elevation'>;

export interface Conflict {
  copy: Location;
  /** Null when the original has been deleted. */
  original: Location | null;
}

export type ConflictChoice = 'original' | 'copy' | 'both';

export const openConflict = ({ id }: Pick<Location, 'id'>): void => router.push(`/conflict/${id}`);

/** Resolves to null when `copyId` is not an unsettled conflict copy. */
export const loadConflict = async (
  { conflictRepository }: ConflictServices,
  copyId: string,
): Promise<Conflict | null> => {
  const copy = getLocation(copyId);
  const originalId = await conflictRepository.findOriginalId(
    useLocationsStore.getState().ownerAccountId,
    copyId,
  );
  return copy && originalId ? { copy, original: getLocation(originalId) ?? null } : null;
};

/** Returns the rows that put the copy's content in place of the original. */
const promoteCopy = ({ copy, original }: Conflict, nowIso: string): Location[] => {
  const promoted = { ...copy, name: removeConflictSuffix(copy.name), updatedAt: nowIso };
  if (!original) return [promoted];
  // The original keeps its id, which reminders refer to.
  return [
    { ...promoted, id: original.id, isHome: original.isHome },
    { ...copy, isHome: false, updatedAt: nowIso, deletedAt: nowIso },
  ];
};

/** Resolves to whether the choice was stored. */
export const settleConflict = async (
  services: ConflictServices,
  conflict: Conflict,
  choice: ConflictChoice,
): Promise<boolean> => {
  const { conflictRepository, locationRepository } = services;
  if (choice === 'original') return deleteLocation(services, conflict.copy);
  try {
    if (choice === 'copy') {
      const rows = promoteCopy(conflict, new Date().toISOString());
      await commitLocationWrite((owner) => locationRepository.writeLocations(owner, rows));
    }
    await commitLocationWrite((owner) => conflictRepository.detachCopy(owner, conflict.copy.id));
    showToast({ kind: 'success', title: t('sync.conflict.settled') });
    return true;
  } catch {
    showToast({
      kind: 'error',
      title: t('locations.writeFailure.title'),
      message: t('locations.writeFailure.message'),
    });
    return false;
  }
};
