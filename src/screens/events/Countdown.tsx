import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { formatCountdown } from '@/helpers/format-countdown';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useServices } from '@/hooks/use-services';

interface CountdownProps {
  timeMs: number;
}

/** The value of a row. It moves into the row's padding when a bell follows. */
export const Countdown = ({ timeMs }: CountdownProps): ReactElement => (
  <AppText
    variant="caption"
    color="secondary"
    className={useServices().notifications ? '-ml-1 -mr-3.5' : 'mr-0'}
  >
    {formatCountdown(timeMs, useCurrentMinuteMs())}
  </AppText>
);
