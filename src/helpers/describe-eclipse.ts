import type { Eclipse } from '@/domain/eclipse/catalog';
import { computeVisibleDurationMs, type LocalCircumstances } from '@/domain/eclipse/circumstances';
import type { LocalEclipse } from '@/domain/eclipse/local-circumstances';
import { SECOND_MS } from '@/domain/time/durations';
import { t } from '@/i18n';

import { formatNumber } from './format-number';

/** Only totality reads 100%, and only an uncovered sun reads 0%. */
export const formatObscuration = (fraction: number): string => {
  if (fraction === 0 || fraction === 1) return `${fraction * 100}%`;
  return fraction < 0.001 ? '<0.1%' : `${formatNumber(Math.min(99.9, fraction * 100), 1)}%`;
};

/** Formats the visible part of the total or annular phase as "6 min 21 s". Returns null when there is none. */
export const formatCentralDuration = (circumstances: LocalCircumstances): string | null => {
  const { c2, c3, visibleType } = circumstances;
  if (!c2 || !c3 || visibleType === 'partial') return null;
  const secondCount = Math.round(computeVisibleDurationMs(circumstances, c2, c3) / SECOND_MS);
  const values = { minutes: Math.floor(secondCount / 60), seconds: secondCount % 60 };
  return t(values.minutes === 0 ? 'eclipse.seconds' : 'eclipse.minutesAndSeconds', values);
};

/** Says what the pin will see: "Total for 6 min 21 s" or "98.3% covered, not total". */
export const describeLocalEclipse = ({ eclipse, circumstances }: LocalEclipse): string => {
  if (!circumstances) return t('eclipse.local.notVisible');
  const { visibleType, visibleObscurationFraction } = circumstances;
  const duration = formatCentralDuration(circumstances);
  if (duration && visibleType !== 'partial') return t(`eclipse.local.${visibleType}`, { duration });
  const hasTotality = eclipse.type === 'total' || eclipse.type === 'hybrid';
  return t(hasTotality ? 'eclipse.local.notTotal' : 'eclipse.local.partial', {
    percent: formatObscuration(visibleObscurationFraction),
  });
};

export const describeEclipseRegion = ({ type, countryNames, greatestPoint }: Eclipse): string => {
  if (countryNames.length > 0) return countryNames.join(', ');
  if (type !== 'partial') return t('eclipse.region.ocean');
  return t(greatestPoint.lat > 0 ? 'eclipse.region.north' : 'eclipse.region.south');
};
