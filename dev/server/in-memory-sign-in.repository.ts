import {
  INITIAL_SIGN_IN_STATE,
  type SignInRepository,
  type SignInState,
} from '../../server/repositories/sign-in.repository';

export const createInMemorySignInRepository = (): SignInRepository => {
  const rows = new Map<string, { state: SignInState; updatedAtMs: number }>();
  return {
    updateState: async (emailHash, nowMs, transform) => {
      const { state, outcome } = transform(rows.get(emailHash)?.state ?? INITIAL_SIGN_IN_STATE);
      rows.set(emailHash, { state, updatedAtMs: nowMs });
      return outcome;
    },
    deleteStatesBefore: async (timeMs) => {
      for (const [emailHash, { updatedAtMs }] of rows) if (updatedAtMs < timeMs) rows.delete(emailHash);
    },
  };
};
