import { z } from 'zod';

import { FORECAST_REGION_IDS } from './regions';
import { SUN_EVENT_KINDS } from './sun-events';

export const FORECAST_PRODUCT_ID = 'forecast';

/** Marks a cell of a layer that has no score. */
export const NO_SCORE = 255;

export const subscriptionSchema = z.object({
  active: z.boolean(),
  productId: z.string(),
  /** Null when there has never been a subscription, or when an active one has no end. */
  expiresAt: z.iso.datetime().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = {
  active: false,
  productId: FORECAST_PRODUCT_ID,
  expiresAt: null,
};

const sunEventKeySchema = z.object({ kind: z.enum(SUN_EVENT_KINDS), date: z.iso.date() });
const percentSchema = z.number().int().min(0).max(100);

export const layerQuerySchema = sunEventKeySchema.extend({ region: z.enum(FORECAST_REGION_IDS) });

const runSchema = z.object({ issuedAt: z.iso.datetime(), isSample: z.boolean() });

const scoredEventSchema = sunEventKeySchema.extend({
  time: z.iso.datetime(),
  /** Null when the run does not cover this event. */
  color: z
    .object({
      score: percentSchema,
      upperCloudPercent: percentSchema,
      lowCloudPercent: percentSchema,
      blockedLightPercent: percentSchema,
    })
    .nullable(),
});
export type ScoredEvent = z.infer<typeof scoredEventSchema>;

export const pinForecastSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['notCovered', 'noForecast', 'noEvents']) }),
  z.object({ status: z.literal('ready'), run: runSchema, events: z.array(scoredEventSchema) }),
]);
export type PinForecast = z.infer<typeof pinForecastSchema>;

export const forecastLayerSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('noForecast') }),
  z.object({
    status: z.literal('ready'),
    run: runSchema,
    bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    width: z.number().int(),
    height: z.number().int(),
    /** One byte for each cell, in Web Mercator rows from the north. */
    scoresBase64: z.string(),
  }),
]);
export type ForecastLayer = z.infer<typeof forecastLayerSchema>;
