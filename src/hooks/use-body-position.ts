import { isBodyUp } from '@/domain/astronomy/body-events';
import { computePosition } from '@/domain/astronomy/position';
import type { Body, Observer, TimedPosition } from '@/domain/types';
import { useTimeStore } from '@/stores/time.store';

import { useObserver } from './use-observer';

export interface BodyPosition extends TimedPosition {
  isUp: boolean;
}

export const computeBodyPosition = (body: Body, observer: Observer, timeMs: number): BodyPosition => ({
  ...computePosition(body, observer, timeMs),
  isUp: isBodyUp(body, observer, timeMs),
});

/** Returns the position at the selected time. The caller re-renders on every frame of a scrub: keep it small. */
export const useObservedPosition = (body: Body, observer: Observer): BodyPosition =>
  computeBodyPosition(
    body,
    observer,
    useTimeStore((state) => state.selectedTimeMs),
  );

/** Returns useObservedPosition for the observer at the pin. */
export const useBodyPosition = (body: Body): BodyPosition => useObservedPosition(body, useObserver());
