import { z } from 'zod';

import { SORT_ORDERS } from './locations/query-locations';
import { DEFAULT_CALIBRATION, FIELD_OF_VIEW_LIMITS_DEG } from './sky/ar-camera';

/** A camera at ground level would have a horizon at 0 m, and misplace a near subject's top. */
const EYE_HEIGHT_M = 1.7;

export const OBSERVER_HEIGHT_LIMITS_M = { min: 0, max: 1000 };
export const SUBJECT_HEIGHT_LIMITS_M = { min: 0, max: 9000 };
export const OBJECT_HEIGHT_LIMITS_M = { min: 0.1, max: 9000 };

export const TIMELINE_BANDS = ['golden', 'civil', 'nautical', 'astronomical'] as const;
export type TimelineBand = (typeof TIMELINE_BANDS)[number];

export const MAP_TYPES = [
  'standard',
  'satellite',
  'hybrid',
  'terrain',
  'cycleTopo',
  'osm',
  'offline',
] as const;
export type MapType = (typeof MAP_TYPES)[number];

/** A missing or invalid stored field takes its default, and the other fields are kept. */
export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']).catch('metric'),
  northRef: z.enum(['true', 'magnetic']).catch('true'),
  observerHeightM: z
    .number()
    .min(OBSERVER_HEIGHT_LIMITS_M.min)
    .max(OBSERVER_HEIGHT_LIMITS_M.max)
    .catch(EYE_HEIGHT_M),
  refraction: z.boolean().catch(true),
  timelineBands: z.array(z.enum(TIMELINE_BANDS)).catch([...TIMELINE_BANDS]),
  mapType: z.enum(MAP_TYPES).catch('standard'),
  autoRotate: z.boolean().catch(false),
  shadowObjectHeightM: z.number().min(OBJECT_HEIGHT_LIMITS_M.min).max(OBJECT_HEIGHT_LIMITS_M.max).catch(100),
  isPinLocked: z.boolean().catch(false),
  isNightMode: z.boolean().catch(false),
  showsLightPollution: z.boolean().catch(false),
  arFieldOfViewDeg: z
    .number()
    .min(FIELD_OF_VIEW_LIMITS_DEG.min)
    .max(FIELD_OF_VIEW_LIMITS_DEG.max)
    .catch(DEFAULT_CALIBRATION.fieldOfViewDeg),
  isRedScreen: z.boolean().catch(false),
  locationSortOrder: z.enum(SORT_ORDERS).catch('name'),
  dismissedHintIds: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
