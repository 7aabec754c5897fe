import { CODE_LIFETIME_MINUTES } from '@/domain/sync/sign-in';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import type { SignInState, SignInTransition } from '../repositories/sign-in.repository';
import { areHashesEqual } from './secrets';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 20;

const dropExpiredEntries = (state: SignInState, nowMs: number): SignInState => ({
  code: state.code && state.code.expiresAtMs > nowMs ? state.code : null,
  requestTimesMs: state.requestTimesMs.filter((timeMs) => timeMs > nowMs - HOUR_MS),
  failureTimesMs: state.failureTimesMs.filter((timeMs) => timeMs > nowMs - DAY_MS),
});

const isLocked = (state: SignInState): boolean => state.failureTimesMs.length >= MAX_FAILURES_PER_DAY;

/** Replaces the address's live code, unless the address is over a limit. */
export const issueCode = (
  storedState: SignInState,
  codeHash: string,
  nowMs: number,
): SignInTransition<'issued' | 'tooManyCodes' | 'signInLocked'> => {
  const state = dropExpiredEntries(storedState, nowMs);
  if (isLocked(state)) return { state, outcome: 'signInLocked' };
  if (state.requestTimesMs.length >= MAX_CODES_PER_HOUR) return { state, outcome: 'tooManyCodes' };
  const code = { hash: codeHash, expiresAtMs: nowMs + CODE_LIFETIME_MINUTES * MINUTE_MS, attemptCount: 0 };
  return { state: { ...state, code, requestTimesMs: [...state.requestTimesMs, nowMs] }, outcome: 'issued' };
};

/** Removes an undelivered code's request from the hourly count, so that a mail outage locks nobody out. */
export const refundRequest = (state: SignInState, requestTimeMs: number): SignInTransition<void> => {
  const requestIndex = state.requestTimesMs.indexOf(requestTimeMs);
  const requestTimesMs = state.requestTimesMs.filter((_, index) => index !== requestIndex);
  return { state: { ...state, requestTimesMs }, outcome: undefined };
};

/** Consumes the live code when `codeHash` matches it, and counts a failure when it does not. */
export const attemptCode = (
  storedState: SignInState,
  codeHash: string,
  nowMs: number,
): SignInTransition<'accepted' | 'invalidCode' | 'signInLocked'> => {
  const state = dropExpiredEntries(storedState, nowMs);
  if (isLocked(state)) return { state, outcome: 'signInLocked' };
  if (!state.code) return { state, outcome: 'invalidCode' };
  if (areHashesEqual(state.code.hash, codeHash))
    return { state: { ...state, code: null }, outcome: 'accepted' };

  const attemptCount = state.code.attemptCount + 1;
  const code = attemptCount < MAX_ATTEMPTS_PER_CODE ? { ...state.code, attemptCount } : null;
  return {
    state: { ...state, code, failureTimesMs: [...state.failureTimesMs, nowMs] },
    outcome: 'invalidCode',
  };
};
