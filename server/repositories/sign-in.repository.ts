/** The live code and the recent activity of one email address. */
export interface SignInState {
  code: { hash: string; expiresAtMs: number; attemptCount: number } | null;
  requestTimesMs: number[];
  failureTimesMs: number[];
}

export const INITIAL_SIGN_IN_STATE: SignInState = { code: null, requestTimesMs: [], failureTimesMs: [] };

export interface SignInTransition<Outcome> {
  state: SignInState;
  outcome: Outcome;
}

export interface SignInRepository {
  /** Reads, transforms and stores the state under one lock, and resolves to the transition's outcome. */
  updateState: <Outcome>(
    emailHash: string,
    nowMs: number,
    transform: (state: SignInState) => SignInTransition<Outcome>,
  ) => Promise<Outcome>;
  /** Deletes the states that were last updated before `timeMs`. */
  deleteStatesBefore: (timeMs: number) => Promise<void>;
}
