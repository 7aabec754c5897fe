import type { ReactElement } from 'react';

import { Hint } from '@/components/controls/Hint';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

/** Shows one hint at a time. */
export const MapHints = (): ReactElement => {
  const hintId = useSettingsStore((state) =>
    state.dismissedHintIds.includes('longPress') ? 'fineScrub' : 'longPress',
  );
  return <Hint hintId={hintId} text={t(`map.hints.${hintId}`)} />;
};
