import type { LightCondition, LightPeriodKind } from '@/domain/astronomy/light';
import type { TimelineBand } from '@/domain/settings';
import type { Body } from '@/domain/types';

import type { ColorToken } from './palette';

export const EVENT_COLORS: Record<Body, Record<'rise' | 'set', ColorToken>> = {
  sun: { rise: 'sunrise', set: 'sunset' },
  moon: { rise: 'moonrise', set: 'moonset' },
  galacticCenter: { rise: 'galacticCenter', set: 'galacticCenter' },
};

export const BAND_COLORS: Record<LightPeriodKind, ColorToken> = {
  night: 'bandNight',
  astronomical: 'bandAstronomical',
  nautical: 'bandNautical',
  civil: 'bandCivil',
  day: 'bandDay',
  golden: 'bandGolden',
};

/** Brighter than the bands, which are too dark for a small dot. */
export const BAND_DOT_COLORS: Record<TimelineBand, ColorToken> = {
  astronomical: 'dotAstronomical',
  nautical: 'dotNautical',
  civil: 'dotCivil',
  golden: 'dotGolden',
};

export const LIGHT_COLORS: Record<LightCondition, ColorToken> = {
  day: 'moonrise',
  goldenHour: 'dotGolden',
  twilight: 'dotNautical',
  night: 'secondary',
};
