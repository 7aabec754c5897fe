import { router } from 'expo-router';

import { aimCriteria, DEFAULT_ALIGNMENT_CRITERIA } from '@/domain/search/alignment-criteria';
import { MAX_SEARCH_YEAR_COUNT } from '@/domain/search/search-period';
import { findNearestTrackPoint, type TrackPoint } from '@/domain/shot/observer-track';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import type { Body, Coordinates, HorizontalPosition } from '@/domain/types';
import { t } from '@/i18n';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { findStateSchema, updateFindState, useFindStore } from '@/stores/find.store';
import { showMapPanel, useMapViewStore } from '@/stores/map-view.store';
import { setTrackBody, useObserverTrackStore } from '@/stores/observer-track.store';
import { usePinStore } from '@/stores/pin.store';

import { openMap } from './navigation';
import { setNightMode } from './night-mode';
import { persistPreference } from './persist-preference';
import { movePin } from './pin';
import { openLineOfSight, revealBothPins } from './secondary-pin';
import { selectTime } from './time';
import { showToast } from './toast';

const FIND_KEY = 'find';

export const startFind = async (
  services: Pick<Services, 'preferenceRepository' | 'device'>,
): Promise<Unsubscribe> => {
  const stored = findStateSchema.safeParse(await services.preferenceRepository.readPreference(FIND_KEY)).data;
  if (stored) updateFindState(stored);
  return persistPreference(services, FIND_KEY, useFindStore);
};

export const addSubjectOnMap = (): void => {
  openLineOfSight();
  openMap();
};

/** Points the search at the subject's top. `assumesLevelGround` tells the user that terrain was missing. */
export const aimSearch = (top: HorizontalPosition, assumesLevelGround: boolean): void => {
  updateFindState({
    criteria: aimCriteria(useFindStore.getState().criteria ?? DEFAULT_ALIGNMENT_CRITERIA, top),
  });
  if (assumesLevelGround)
    showToast({ kind: 'info', title: t('find.assumedLevel.title'), message: t('find.assumedLevel.message') });
};

/** A subject is a small target, so its search covers the longest period. */
export const findAlignmentsAt = (top: HorizontalPosition, assumesLevelGround: boolean): void => {
  aimSearch(top, assumesLevelGround);
  updateFindState({ mode: 'alignments', period: { yearCount: MAX_SEARCH_YEAR_COUNT } });
  router.navigate('/find');
};

/** Opens the map with its timeline at `timeMs`, and Details on `body`. The galactic center needs night mode. */
export const showResultOnMap = (body: Body, timeMs: number): void => {
  selectTime(timeMs);
  if (body === 'galacticCenter') setNightMode(true);
  useMapViewStore.setState({ panelId: null, detailsBody: body });
  openMap();
};

export const openWhereToStand = (body: DiscBody): void => {
  setTrackBody(body);
  showMapPanel('whereToStand');
};

export const showWhereToStandAt = (body: DiscBody, timeMs: number): void => {
  selectTime(timeMs);
  openWhereToStand(body);
  openMap();
};

/** Moves the pin and the time together. A locked pin refuses both. */
export const selectTrackPoint = (point: TrackPoint): void => {
  const { primary } = usePinStore.getState();
  movePin(point);
  if (usePinStore.getState().primary === primary) return;
  selectTime(point.timeMs);
  revealBothPins();
};

export const selectNearestTrackPoint = (position: Coordinates): void => {
  const point = findNearestTrackPoint(useObserverTrackStore.getState().observerTrack?.flat() ?? [], position);
  if (point) selectTrackPoint(point);
};
