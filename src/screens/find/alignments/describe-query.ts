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

export const describeTarget = (criteria: AlignmentCriteria, isAimedAtSubject: boolean): string => {
  const isFullMoon = criteria.target === 'moon' && criteria.phaseMin >= PHASE_PRESETS.full.phaseMin;
  const body = t(isFullMoon ? 'find.query.fullMoon' : `astronomy.body.${criteria.target}`);
  if (criteria.azTol === TOLERANCE_LIMITS_DEG.max) return t('find.query.anywhere', { body });
  if (isAimedAtSubject) return t('find.query.behindSubject', { body });
  return t('find.query.toward', {
    body,
    direction: DIRECTIONS[Math.round(criteria.azimuth / 45) % DIRECTIONS.length]!,
  });
};

/** Returns two lines: the part of the sky, then the phase and the dates. */
export const describeLimits = (
  criteria: AlignmentCriteria,
  period: SearchPeriod,
  { formatAzimuth }: Formatter,
): string => {
  const { phaseMin, phaseMax } = toPhaseDraft(criteria);
  const region = [
    `${formatAzimuth(criteria.azimuth)} ± ${formatTolerance(criteria.azTol)}`,
    t('find.query.altitude', { min: formatAngle(criteria.altMin), max: formatAngle(criteria.altMax) }),
  ];
  const timing = [
    ...(isPhaseLimited(criteria) ? [t('find.query.phase', { min: phaseMin, max: phaseMax })] : []),
    'yearCount' in period
      ? t('find.query.years', { count: period.yearCount })
      : `${formatIsoDate(period.startDate)} – ${formatIsoDate(period.endDate)}`,
  ];
  return `${region.join(' · ')}\n${timing.join(' · ')}`;
};
