import { parsePlanParameters } from '@/domain/plan-link';
import { t } from '@/i18n';

import { goToPlace } from './pin';
import { selectTime } from './time';
import { showToast } from './toast';

/** Sets the link's pin and time. An invalid link changes nothing. */
export const applyPlanLink = (parameters: unknown): void => {
  const plan = parsePlanParameters(parameters);
  if (plan) {
    goToPlace(plan, plan.name);
    if (plan.timeMs !== undefined) selectTime(plan.timeMs);
  } else {
    showToast({ kind: 'error', title: t('map.invalidLink.title'), message: t('map.invalidLink.message') });
  }
};
