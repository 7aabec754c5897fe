export interface NewSession {
  email: string;
  tokenHash: string;
  expiresAtMs: number;
}

export interface AccountRepository {
  /** Creates the account if `email` has none, and resolves to the account's id. */
  createSession: (session: NewSession) => Promise<string>;
  /** Resolves to null when the session is unknown or expired. */
  findAccountId: (tokenHash: string, nowMs: number) => Promise<string | null>;
  deleteSession: (tokenHash: string) => Promise<void>;
  deleteExpiredSessions: (nowMs: number) => Promise<void>;
  /** Deletes the account with everything that belongs to it. */
  deleteAccount: (accountId: string) => Promise<void>;
}
