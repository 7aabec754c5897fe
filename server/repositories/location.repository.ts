import type { RemoteLocation } from '@/domain/sync/protocol';

export type UnversionedLocation = Omit<RemoteLocation, 'revision'>;

export interface MutationOutcome {
  conflictCopyId: string | null;
  appliedRevision: number | null;
}

/** One account's rows, while that account is locked. */
export interface LocationTransaction {
  findLocation: (id: string) => Promise<RemoteLocation | null>;
  findHome: () => Promise<RemoteLocation | null>;
  /** Inserts or replaces the row, with the account's next revision. */
  saveLocation: (location: UnversionedLocation) => Promise<RemoteLocation>;
  findMutation: (locationId: string, mutationId: string) => Promise<MutationOutcome | null>;
  saveMutation: (locationId: string, mutationId: string, outcome: MutationOutcome) => Promise<void>;
}

export interface LocationRepository {
  /** Lists rows after `sinceRevision`, tombstones included, in ascending order of revision. */
  listChanges: (accountId: string, sinceRevision: number, limit: number) => Promise<RemoteLocation[]>;
  /**
   * Runs `task` atomically while holding the account's lock, so revisions commit in order.
   * Resolves to null when the account does not exist.
   */
  runTransaction: <Result>(
    accountId: string,
    task: (transaction: LocationTransaction) => Promise<Result>,
  ) => Promise<Result | null>;
}
