import type { Location } from '@/domain/locations/location';
import { getLocationChanges, putLocation, type ServerSession } from '@/services/server-api';
import { isRejectionError } from '@/services/server-client';
import type { Services } from '@/services/services';
import type { Upload, UploadResult } from '@/storage/sync.repository';

/** Batches start small, so that progress shows early, and double, because each one costs two commits. */
const MIN_BATCH_SIZE = 48;
const MAX_BATCH_SIZE = 192;

/** A browser opens six connections to one host. */
const PARALLEL_REQUEST_COUNT = 6;

type ExchangeServices = Pick<Services, 'syncRepository' | 'createUuid'>;

export interface Exchange {
  accountId: string;
  /** Responses that arrive after `session.signal` is aborted are discarded. */
  session: ServerSession;
  /** Receives the changed rows after each commit. */
  onChange: (changed: Location[]) => Promise<void>;
}

const throwIfAborted = ({ signal }: ServerSession): void => {
  if (signal?.aborted) throw new Error('The sync was aborted.');
};

const sendUpload = async (session: ServerSession, { id, request }: Upload): Promise<UploadResult> => {
  try {
    return { id, request, response: await putLocation(session, id, request) };
  } catch (error) {
    if (isRejectionError(error)) return { id, request, response: null };
    throw error;
  }
};

/** A home goes last. It makes the server revise the previous home, whose own upload would then be stale. */
const groupUploads = (uploads: Upload[]): Upload[][] => {
  const others = uploads.filter(({ request }) => !request.isHome);
  const groups: Upload[][] = [];
  while (others.length > 0) groups.push(others.splice(0, PARALLEL_REQUEST_COUNT));
  return [...groups, ...uploads.filter(({ request }) => request.isHome).map((home) => [home])];
};

/** Stops after the first group with a failure, and returns the results that arrived until then. */
const sendUploads = async (
  session: ServerSession,
  uploads: Upload[],
): Promise<{ results: UploadResult[]; failure?: PromiseRejectedResult }> => {
  const results: UploadResult[] = [];
  for (const group of groupUploads(uploads)) {
    const outcomes = await Promise.allSettled(group.map((upload) => sendUpload(session, upload)));
    results.push(...outcomes.filter((outcome) => outcome.status === 'fulfilled').map(({ value }) => value));
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) return { results, failure };
  }
  return { results };
};

const pushLocations = async (
  { syncRepository, createUuid }: ExchangeServices,
  { accountId, session, onChange }: Exchange,
): Promise<void> => {
  for (let batchSize = MIN_BATCH_SIZE; ; batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE)) {
    const uploads = await syncRepository.prepareUploads(accountId, batchSize, createUuid);
    if (uploads.length === 0) return;
    const { results, failure } = await sendUploads(session, uploads);
    throwIfAborted(session);
    await onChange(await syncRepository.storeUploadResults(accountId, results));
    if (failure) throw failure.reason;
  }
};

const pullLocations = async (
  { syncRepository }: ExchangeServices,
  { accountId, session, onChange }: Exchange,
): Promise<void> => {
  for (;;) {
    const page = await getLocationChanges(session, await syncRepository.readCursor(accountId));
    throwIfAborted(session);
    await onChange(await syncRepository.storePage(accountId, page));
    if (!page.hasMore) return;
  }
};

/** Pushes every pending row, then pulls. It can be interrupted at any point, and must not run twice at once. */
export const exchangeLocations = async (services: ExchangeServices, exchange: Exchange): Promise<void> => {
  await pushLocations(services, exchange);
  await pullLocations(services, exchange);
};
