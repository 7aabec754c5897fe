import type { ReactElement } from 'react';

import { ValueRow } from '@/components/controls/ValueRow';
import { computeObscurationFraction, type EclipseView } from '@/domain/eclipse/besselian';
import { computeVisibleDurationMs, type LocalCircumstances } from '@/domain/eclipse/circumstances';
import { formatCentralDuration, formatObscuration } from '@/helpers/describe-eclipse';
import { formatAngle } from '@/helpers/format-angle';
import { formatDuration } from '@/helpers/format-time';
import { t } from '@/i18n';

import { useSunAltitudeDeg } from './use-sun-altitude';

interface EclipseStatsProps {
  circumstances: LocalCircumstances;
  /** The instant of the obscuration and the altitude. */
  view: EclipseView;
}

export const EclipseStats = ({ circumstances, view }: EclipseStatsProps): ReactElement => {
  const { c1, c4, visibleType } = circumstances;
  const values = [
    {
      label: t(`eclipse.stats.${visibleType}`),
      value:
        formatCentralDuration(circumstances) ??
        formatDuration(computeVisibleDurationMs(circumstances, c1, c4)),
    },
    { label: t('eclipse.stats.covered'), value: formatObscuration(computeObscurationFraction(view)) },
    { label: t('eclipse.stats.altitude'), value: formatAngle(useSunAltitudeDeg(view)) },
  ];
  return <ValueRow values={values} />;
};
