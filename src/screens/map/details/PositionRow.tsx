import type { ReactElement } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import type { Body } from '@/domain/types';
import { formatAltitude } from '@/helpers/format-angle';
import { useBodyPosition } from '@/hooks/use-body-position';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

interface PositionRowProps {
  body: Body;
}

export const PositionRow = ({ body }: PositionRowProps): ReactElement => {
  const { azimuthDeg, altitudeDeg } = useBodyPosition(body);
  return (
    <ListRow
      title={t('details.position')}
      value={`${useFormatter().formatAzimuth(azimuthDeg, 2)} · ${formatAltitude(altitudeDeg, 2)}`}
    />
  );
};
