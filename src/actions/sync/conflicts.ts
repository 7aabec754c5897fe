import { router } from 'expo-router';

import type { Location } from '@/domain/locations/location';
import { restoreCopyName } from '@/domain/sync/conflict-name';
import { t } from '@/i18n';
import type { Services } from '@/services/services';
import type { OwnerAccountId } from '@/storage/location.repository';
import { getLocation, useLocationsStore } from '@/stores/locations.store';

import { commitOrReport, deleteLocation } from '../locations';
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

/** Applies the choice in one transaction, and resolves to the changed rows. */
const writeChoice = (
  { conflictRepository, locationRepository }: ConflictServices,
  owner: OwnerAccountId,
  { copy, original }: Conflict,
  choice: 'copy' | 'both',
): Promise<Location[]> => {
  if (choice === 'both') return conflictRepository.detachCopy(owner, copy);
  const nowIso = new Date().toISOString();
  const promoted = { ...copy, name: restoreCopyName(copy.name, original?.name), updatedAt: nowIso };
  if (!original) return conflictRepository.detachCopy(owner, promoted);
  // The original keeps its id, which reminders refer to.
  return locationRepository.writeLocations(owner, [
    { ...promoted, id: original.id, isHome: original.isHome },
    { ...copy, isHome: false, updatedAt: nowIso, deletedAt: nowIso },
  ]);
};

/** Resolves to whether the choice was stored. */
export const settleConflict = async (
  services: ConflictServices,
  conflict: Conflict,
  choice: ConflictChoice,
): Promise<boolean> => {
  if (choice === 'original') return deleteLocation(services, conflict.copy);
  const settled = await commitOrReport((owner) => writeChoice(services, owner, conflict, choice));
  if (settled) showToast({ kind: 'success', title: t('sync.conflict.settled') });
  return settled !== null;
};
