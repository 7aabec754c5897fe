import {
  type AlignmentCriteria,
  isPhaseLimited,
  PHASE_PRESETS,
  TOLERANCE_LIMITS_DEG,
} from '@/domain/search/alignment-criteria';
import type { SearchPeriod } from '@/domain/search/search-period';
import { formatAngle } from '@/helpers/format-angle';
import type { Formatter } from '@/helpers/formatter';
import { t } from '@/i18n';

import { formatIsoDate } from '../format-iso-date';
import { toNumberText } from '../number-text';
import { toPhaseDraft } from './criteria-draft';

const DIRECTIONS = t('find.query.directions').split(' ');

export const formatTolerance = (toleranceDeg: number): string => `${toNumberText(toleranceDeg)}°`;

/** "5°" or "12.4°". */
const formatAltitudeLimit = (altitudeDeg: number): string =>
  formatAngle(altitudeDeg, Number.isInteger(altitudeDeg) ? 0 : 1);

interface TargetContext {
  isAimedAtSubject: boolean;
  followsSkyline: boolean;
}

const describeRegion = (
  body: string,
  { azimuth, azTol }: AlignmentCriteria,
  context: TargetContext,
): string => {
  const direction = DIRECTIONS[Math.round(azimuth / 45) % DIRECTIONS.length]!;
  if (azTol === TOLERANCE_LIMITS_DEG.max) return t('find.query.anywhere', { body });
  if (context.followsSkyline) return t('find.query.aboveSkyline', { body, direction });
  if (context.isAimedAtSubject) return t('find.query.behindSubject', { body });
  return t('find.query.toward', { body, direction });
};

/** "Full moon in the east" or "Moon in the east, 40–60% lit". */
export const describeTarget = (criteria: AlignmentCriteria, context: TargetContext): string => {
  const { target, phaseMin, phaseMax } = criteria;
  if (target === 'moon' && phaseMin === PHASE_PRESETS.full.phaseMin && phaseMax === 1)
    return describeRegion(t('find.query.fullMoon'), criteria, context);
  const region = describeRegion(t(`astronomy.body.${target}`), criteria, context);
  return isPhaseLimited(criteria) ? t('find.query.withPhase', { region, ...toPhaseDraft(criteria) }) : region;
};

/** Returns the direction, the altitudes and the dates. */
export const describeLimits = (
  { azimuth, azTol, altMin, altMax }: AlignmentCriteria,
  period: SearchPeriod,
  { formatAzimuth }: Formatter,
): string[] => [
  `${formatAzimuth(azimuth)} ± ${formatTolerance(azTol)}`,
  t('find.query.altitude', { min: formatAltitudeLimit(altMin), max: formatAltitudeLimit(altMax) }),
  'yearCount' in period
    ? t('find.query.years', { count: period.yearCount })
    : `${formatIsoDate(period.startDate)} – ${formatIsoDate(period.endDate)}`,
];
