import { JobAbortedError, runInSlices } from '@/domain/jobs/job';
import { KmlError } from '@/domain/kml/kml-error';
import { createKmlParseJob } from '@/domain/kml/parse-kml';
import { type PreparedImport, prepareImport } from '@/domain/locations/prepare-import';
import { t } from '@/i18n';
import type { IncomingDocument } from '@/services/document-types';
import type { Services } from '@/services/services';
import { type ImportFailure, setImportStatus, useKmlImportStore } from '@/stores/kml-import.store';
import { useLocationsStore } from '@/stores/locations.store';

import { commitLocationWrite, type LocationServices } from './locations';
import { syncIfOnline } from './sync/sync';

type ImportServices = LocationServices & Pick<Services, 'documents'>;

/** A KMZ with photos may exceed the KML limit, but the whole file has to fit in memory. */
const MAX_FILE_BYTES = 200 * 1024 * 1024;

/** Where each step ends on the progress bar. Writing takes the rest. */
const PARSED_FRACTION = 0.6;
const CHECKED_FRACTION = 0.9;

const readDocument = async (
  services: ImportServices,
  document: IncomingDocument,
): Promise<PreparedImport> => {
  if (document.byteCount > MAX_FILE_BYTES) {
    throw new KmlError('fileTooLarge', `File size ${document.byteCount} exceeds ${MAX_FILE_BYTES} bytes.`);
  }
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  const reportProgress = (fraction: number): void => setImportStatus({ phase: 'running', fraction, cancel });
  reportProgress(0);

  const parseJob = createKmlParseJob(await document.readBytes());
  const parsed = await runInSlices(parseJob, controller.signal, (fraction) =>
    reportProgress(fraction * PARSED_FRACTION),
  );
  // Another device may have imported the same file.
  await syncIfOnline(controller.signal);
  const checkJob = prepareImport(parsed, {
    savedLocations: useLocationsStore.getState().locations,
    defaultName: t('locations.unnamed'),
    nowIso: new Date().toISOString(),
    createUuid: services.createUuid,
  });
  return runInSlices(checkJob, controller.signal, (fraction) =>
    reportProgress(PARSED_FRACTION + fraction * (CHECKED_FRACTION - PARSED_FRACTION)),
  );
};

const writeImport = async (
  services: ImportServices,
  { locations, summary }: PreparedImport,
): Promise<void> => {
  setImportStatus({ phase: 'running', fraction: CHECKED_FRACTION, cancel: null });
  try {
    await commitLocationWrite((owner) => services.locationRepository.writeLocations(owner, locations));
    setImportStatus({ phase: 'finished', summary });
  } catch {
    setImportStatus({ phase: 'failed', failure: 'writeFailed' });
  }
};

const toImportFailure = (error: unknown): ImportFailure => {
  if (!(error instanceof KmlError)) return 'readFailed';
  return error.code === 'noPoints' ? (error.noPointsReason ?? 'otherContent') : error.code;
};

/** Imports all of a file's new locations or none. `getDocument` returns null when the user cancels. */
const importDocument = async (
  services: ImportServices,
  getDocument: () => Promise<IncomingDocument | null> | IncomingDocument | null,
): Promise<void> => {
  try {
    const document = await getDocument();
    if (document) await writeImport(services, await readDocument(services, document));
  } catch (error) {
    const isCancelled = error instanceof JobAbortedError;
    setImportStatus(isCancelled ? null : { phase: 'failed', failure: toImportFailure(error) });
  }
};

export const importPickedKml = (services: ImportServices): Promise<void> =>
  importDocument(services, services.documents.pickDocument);

/** Imports the file that another app opened, if one is waiting. */
export const importIncomingKml = async (services: ImportServices): Promise<void> => {
  const { incomingUri } = useKmlImportStore.getState();
  if (!incomingUri) return;
  useKmlImportStore.setState({ incomingUri: null });
  await importDocument(services, () => services.documents.openDocument?.(incomingUri) ?? null);
};
