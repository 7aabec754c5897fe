import type { Coordinates } from '@/domain/types';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { t } from '@/i18n';
import type { Services } from '@/services/services';

import { showToast } from './toast';

export const copyCoordinates = async (
  { handoff }: Pick<Services, 'handoff'>,
  coordinates: Coordinates,
): Promise<void> => {
  const text = formatCoordinates(coordinates, PRECISE_COORDINATE_DIGIT_COUNT);
  try {
    await handoff.copyText(text);
    showToast({ kind: 'success', title: t('locations.handoff.copied', { text }) });
  } catch {
    showToast({ kind: 'error', title: t('locations.handoff.copyFailed'), message: text });
  }
};

export const openInMaps = async (
  { handoff }: Pick<Services, 'handoff'>,
  coordinates: Coordinates,
  name: string,
): Promise<void> => {
  try {
    await handoff.openInMaps(coordinates, name);
  } catch {
    showToast({
      kind: 'error',
      title: t('locations.handoff.noMapsAppTitle'),
      message: t('locations.handoff.noMapsAppMessage'),
    });
  }
};
