import type { ReactElement } from 'react';

import { goToPlace } from '@/actions/pin';
import { ActionButton } from '@/components/controls/ActionButton';
import type { Eclipse } from '@/domain/eclipse/catalog';
import { t } from '@/i18n';

interface GreatestEclipseButtonProps {
  eclipse: Eclipse;
}

export const GreatestEclipseButton = ({ eclipse }: GreatestEclipseButtonProps): ReactElement => (
  <ActionButton
    icon="map-marker-outline"
    label={t('eclipse.notVisible.action')}
    onPress={() => goToPlace(eclipse.greatestPoint)}
  />
);
