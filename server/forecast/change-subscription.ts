import { z } from 'zod';

import { FORECAST_PRODUCT_ID } from '@/domain/forecast/protocol';

import type { SubscriptionRepository } from '../repositories/subscription.repository';

const USAGE = 'Usage: npm run subscription -- grant EMAIL [YYYY-MM-DD] | end EMAIL';

const emailSchema = z.string().trim().toLowerCase();
const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), emailSchema, z.iso.date().optional()]),
  z.tuple([z.literal('end'), emailSchema]),
]);

/** Grants a subscription until the start of a UTC date or without an end, or ends it now. Resolves to a summary. */
export const changeSubscription = async (
  repository: SubscriptionRepository,
  commandArguments: string[],
  nowMs: number,
): Promise<string> => {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) throw new Error(USAGE);
  const [action, email, endDate] = data;
  const grantEndMs = endDate ? Date.parse(endDate) : null;
  if (grantEndMs !== null && grantEndMs <= nowMs)
    throw new Error(`The date ${endDate} is not in the future.`);

  const expiresAtMs = action === 'end' ? nowMs : grantEndMs;
  if (!(await repository.saveSubscription(email, { productId: FORECAST_PRODUCT_ID, expiresAtMs }))) {
    throw new Error(`No account has the address ${email}. An account is created at its first sign-in.`);
  }
  return action === 'end'
    ? `Ended the subscription of ${email}.`
    : `Granted ${email} a subscription until ${endDate ?? 'it is ended'}.`;
};
