import { create } from 'zustand';

import type { KmlErrorCode, NoPointsReason } from '@/domain/kml/kml-error';
import type { ImportSummary } from '@/domain/locations/prepare-import';

export type ImportFailure = Exclude<KmlErrorCode, 'noPoints'> | NoPointsReason | 'readFailed' | 'writeFailed';

export type ImportStatus =
  /** `cancel` is null once the locations are being written. */
  | { phase: 'running'; fraction: number; cancel: (() => void) | null }
  | { phase: 'finished'; summary: ImportSummary }
  | { phase: 'failed'; failure: ImportFailure };

interface KmlImportState {
  status: ImportStatus | null;
  /** A file that another app opened, waiting for the Locations screen. */
  incomingUri: string | null;
}

export const useKmlImportStore = create<KmlImportState>(() => ({ status: null, incomingUri: null }));

export const setImportStatus = (status: ImportStatus | null): void => useKmlImportStore.setState({ status });
