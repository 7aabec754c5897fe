import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LENGTH } from '@/domain/sync/sign-in';

const TOKEN_BYTE_COUNT = 32;

export const generateCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const generateToken = (): string => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');

const computeHmac = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('hex');

/** A keyed hash, because a plain hash of six digits is reversed by enumeration. */
export const hashCode = (secret: string, email: string, code: string): string =>
  computeHmac(secret, `code:${email}:${code}`);

/** Keys the sign-in limits, so that an address without an account is never stored. */
export const hashEmail = (secret: string, email: string): string => computeHmac(secret, `email:${email}`);

export const areHashesEqual = (first: string, second: string): boolean =>
  timingSafeEqual(Buffer.from(first, 'hex'), Buffer.from(second, 'hex'));
