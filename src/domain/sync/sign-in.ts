import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

/** One ASCII address. It is validated before it is lowercased, because U+212A lowercases to an ASCII "k". */
export const emailSchema = z.string().trim().max(MAX_EMAIL_LENGTH).pipe(z.email().toLowerCase());

export const codeSchema = z.string().regex(/^\d{6}$/, `Expected ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });

/** `accountId` changes when an address signs up again after its account was deleted. */
export const verifyResponseSchema = z.object({ token: z.string(), accountId: z.string() });

export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
