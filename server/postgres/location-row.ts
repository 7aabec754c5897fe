import type { RemoteLocation } from '@/domain/sync/protocol';

import type { LocationRow } from './tables';

export const toLocationRow = (accountId: string, location: RemoteLocation): LocationRow => ({
  account_id: accountId,
  id: location.id,
  revision: location.revision,
  name: location.name,
  lat: location.lat,
  lon: location.lon,
  elevation_m: location.elevationM,
  time_zone_id: location.timeZoneId,
  notes: location.notes,
  is_home: location.isHome,
  conflict_of: location.conflictOf,
  created_at: new Date(location.createdAt),
  updated_at: new Date(location.updatedAt),
  deleted_at: location.deletedAt === null ? null : new Date(location.deletedAt),
});

export const fromLocationRow = (row: LocationRow): RemoteLocation => ({
  id: row.id,
  revision: row.revision,
  name: row.name,
  lat: row.lat,
  lon: row.lon,
  elevationM: row.elevation_m,
  timeZoneId: row.time_zone_id,
  notes: row.notes,
  isHome: row.is_home,
  conflictOf: row.conflict_of,
  createdAt: row.created_at.toISOString(),
  updatedAt: row.updated_at.toISOString(),
  deletedAt: row.deleted_at?.toISOString() ?? null,
});
