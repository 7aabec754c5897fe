import { useMemo } from 'react';

import { computeLevelTrack, type ObserverTrack } from '@/domain/shot/observer-track';
import { createTerrainTrackQuery, createTrackEstimateQuery } from '@/domain/shot/terrain-track';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { getLocalDayRange } from '@/domain/time/local-day';
import { useJob } from '@/hooks/use-job';
import { useSubject } from '@/hooks/use-line-of-sight';
import { useObserver } from '@/hooks/use-observer';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { useTerrainQuery } from '@/hooks/use-terrain-query';
import { usePinStore } from '@/stores/pin.store';

interface ObserverTrackResult {
  /** Null while it is being computed. */
  observerTrack: ObserverTrack | null;
  assumesLevelGround: boolean;
}

/** Computes the track of the subject on the selected day. Moving the pin along it does not recompute it. */
export const useObserverTrack = (body: DiscBody): ObserverTrackResult => {
  const subject = useSubject();
  const { heightAboveGroundM, refraction } = useObserver();
  const isoDate = useSelectedDate();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const request = useMemo(
    () =>
      subject && {
        body,
        subject,
        camera: { heightAboveGroundM, refraction },
        range: getLocalDayRange(isoDate, timeZoneId),
      },
    [body, subject, heightAboveGroundM, refraction, isoDate, timeZoneId],
  );

  const firstPass = useTerrainQuery(
    useMemo(() => request && (() => createTrackEstimateQuery(request)), [request]),
  );
  const estimates = firstPass.value;
  const secondPass = useTerrainQuery(
    useMemo(
      () => request && estimates && (() => createTerrainTrackQuery(request, estimates)),
      [request, estimates],
    ),
  );

  const { status } = estimates ? secondPass : firstPass;
  const assumesLevelGround = status === 'needsConnection' || status === 'noCoverage';
  const levelPass = useJob(
    useMemo(
      () => (request && assumesLevelGround ? () => computeLevelTrack(request) : null),
      [request, assumesLevelGround],
    ),
  );
  return { observerTrack: assumesLevelGround ? levelPass.result : secondPass.value, assumesLevelGround };
};
