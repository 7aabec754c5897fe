import { applyDraft, createLocation } from '@/domain/locations/apply-draft';
import {
  type Location,
  type LocationDraft,
  locationDraftSchema,
  type UnsavedLocation,
} from '@/domain/locations/location';
import { createElevationQuery } from '@/domain/terrain/point-elevation';
import { TerrainCoverageError } from '@/domain/terrain/tiles';
import { t } from '@/i18n';
import { TerrainUnavailableError } from '@/services/elevation.service';
import type { Services } from '@/services/services';
import type { OwnerAccountId } from '@/storage/location.repository';
import { getHomeLocation, getLocation, mergeLocations, useLocationsStore } from '@/stores/locations.store';

import { showToast } from './toast';

export type LocationServices = Pick<Services, 'locationRepository' | 'createUuid' | 'elevation'>;

type WriteServices = Pick<Services, 'locationRepository' | 'elevation'>;

type LocationWrite = (owner: OwnerAccountId) => Promise<Location[]>;

const getOwner = (): OwnerAccountId => useLocationsStore.getState().ownerAccountId;

/** Replaces the list with the stored rows of the current owner. */
export const loadLocations = async ({
  locationRepository,
}: Pick<Services, 'locationRepository'>): Promise<void> => {
  const owner = getOwner();
  const locations = await locationRepository.listLocations(owner);
  if (owner === getOwner()) useLocationsStore.setState({ locations });
};

/** Every local write goes through here. The list changes only after the transaction has committed. */
export const commitLocationWrite = async (write: LocationWrite): Promise<Location[]> => {
  const owner = getOwner();
  const changed = await write(owner);
  if (owner === getOwner()) mergeLocations(changed);
  return changed;
};

/** Resolves to the first changed row, or to null after reporting a failure. */
export const commitOrReport = async (write: LocationWrite): Promise<Location | null> => {
  try {
    return (await commitLocationWrite(write))[0] ?? null;
  } catch {
    showToast({
      kind: 'error',
      title: t('locations.writeFailure.title'),
      message: t('locations.writeFailure.message'),
    });
    return null;
  }
};

/** Does not wait for the elevation. If that is unavailable, it is looked up when the location is next opened. */
const writeLocation = async (
  services: WriteServices,
  location: UnsavedLocation,
): Promise<Location | null> => {
  const saved = await commitOrReport((owner) =>
    services.locationRepository.writeLocations(owner, [location]),
  );
  if (saved?.elevationM === null) void lookUpElevation(services, saved);
  return saved;
};

/** Saves a new location. Resolves to null after reporting a failure. */
export const saveLocation = (services: LocationServices, draft: LocationDraft): Promise<Location | null> => {
  const location = createLocation(
    locationDraftSchema.parse(draft),
    services.createUuid(),
    new Date().toISOString(),
  );
  return writeLocation(services, location);
};

/** Also restores a location that was deleted meanwhile. Resolves to null after reporting a failure. */
export const updateLocation = (
  services: WriteServices,
  location: Location,
  draft: LocationDraft,
): Promise<Location | null> => {
  const current = getLocation(location.id) ?? location;
  const updated = applyDraft(current, locationDraftSchema.parse(draft), new Date().toISOString());
  return writeLocation(services, updated);
};

/** Deletes softly and offers undo. Resolves to whether the location was deleted. */
export const deleteLocation = async (services: WriteServices, location: Location): Promise<boolean> => {
  const ownerAtDeletion = getOwner();
  const deleted = await commitOrReport((owner) =>
    services.locationRepository.markLocationDeleted(owner, location.id, new Date().toISOString()),
  );
  if (!deleted) return false;

  const restoreLocation = (): void => {
    if (ownerAtDeletion !== getOwner()) return;
    void updateLocation(services, deleted, { ...deleted, isHome: location.isHome && !getHomeLocation() });
  };
  showToast({
    kind: 'info',
    title: t('locations.deleted', { name: deleted.name }),
    action: { label: t('common.undo'), onPress: restoreLocation },
  });
  return true;
};

/** Stores the elevation that was looked up for `lat` and `lon`, unless the location has moved since. */
export const storeLocationElevation = async (
  { locationRepository }: Pick<Services, 'locationRepository'>,
  location: Pick<Location, 'id' | 'lat' | 'lon'>,
  elevationM: number,
): Promise<void> => {
  await commitOrReport((owner) => locationRepository.writeElevation(owner, location, elevationM));
};

const lookUpElevation = async (services: WriteServices, location: Location): Promise<void> => {
  try {
    await storeLocationElevation(
      services,
      location,
      await services.elevation.runQuery(createElevationQuery(location)),
    );
  } catch (error) {
    if (!(error instanceof TerrainUnavailableError || error instanceof TerrainCoverageError)) throw error;
  }
};
