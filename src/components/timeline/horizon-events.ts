import type { DayPlan } from '@/domain/astronomy/day-plan';
import type { Body, TimedPosition } from '@/domain/types';
import { t } from '@/i18n';
import { EVENT_COLORS } from '@/theme/astronomy-colors';
import type { ColorToken } from '@/theme/palette';

/** A rise or a set of the day. `position` is null when the day has none. */
export interface HorizonEvent {
  key: string;
  label: string;
  color: ColorToken;
  position: TimedPosition | null;
  /** Shown in place of the time when `position` is null. */
  absenceText: string;
}

export const listHorizonEvents = (plan: DayPlan, bodies: Body[]): HorizonEvent[] =>
  bodies.flatMap((body) =>
    (['rise', 'set'] as const).flatMap((kind) => {
      const { horizonState, [`${kind}s` as const]: positions } = plan[body];
      return (positions.length > 0 ? positions : [null]).map((position, index) => ({
        key: `${body}-${kind}-${index}`,
        label: t(`astronomy.${kind}.${body}`),
        color: EVENT_COLORS[body][kind],
        position,
        absenceText: t(
          horizonState === 'risesOrSets' ? 'map.noEvent' : `astronomy.horizonState.${horizonState}`,
        ),
      }));
    }),
  );
