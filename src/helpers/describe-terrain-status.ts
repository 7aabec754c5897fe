import { t } from '@/i18n';

export type PendingTerrainStatus = 'loading' | 'needsConnection' | 'noCoverage';

export const describeTerrainStatus = (status: PendingTerrainStatus): string =>
  t(status === 'needsConnection' ? 'common.needsConnection' : `terrain.status.${status}`);
