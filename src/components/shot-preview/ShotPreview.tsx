import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { computeHorizonDipDeg } from '@/domain/astronomy/horizon';
import { computePosition } from '@/domain/astronomy/position';
import { computeAim, computeVisibleAzimuths, createShotCamera, isBehindSkyline } from '@/domain/shot/framing';
import { createHorizonProfileQuery, listAzimuthsDeg } from '@/domain/terrain/horizon-profile';
import { computeDiscRadiusDeg, type DiscBody } from '@/domain/terrain/upper-limb';
import { describeTerrainStatus } from '@/helpers/describe-terrain-status';
import { formatAltitude } from '@/helpers/format-angle';
import { useElementSize } from '@/hooks/use-element-size';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import type { SubjectView } from '@/hooks/use-subject-view';
import { useTerrainQuery } from '@/hooks/use-terrain-query';
import { t } from '@/i18n';
import { useFindStore } from '@/stores/find.store';

import { Chip } from '../controls/Chip';
import { FrameMask } from './FrameMask';
import { formatFocalLength, LensSheet } from './LensSheet';
import { ShotDisc } from './ShotDisc';
import { ShotGround } from './ShotGround';
import { ShotSky } from './ShotSky';

const HORIZON_STEP_COUNT = 100;
/** The default of `maxHeight`, as a fraction of the window's height. */
const DEFAULT_HEIGHT_FRACTION = 0.62;

interface ShotPreviewProps {
  body: DiscBody;
  timeMs: number;
  subjectView: SubjectView | null;
  maxHeight?: number;
}

/** What the chosen lens sees from the pin: the sky, the disc, the skyline and the subject, all to scale. */
export const ShotPreview = ({ body, timeMs, subjectView, maxHeight }: ShotPreviewProps): ReactElement => {
  const { formatAzimuth, formatDate, formatTime } = useFormatter();
  const observer = useObserver();
  const lens = useFindStore((state) => state.lens);
  const [{ width }, handleLayout] = useElementSize({ width: 358, height: 0 });
  const windowHeight = useWindowDimensions().height;
  const [isEditingLens, setIsEditingLens] = useState(false);

  const disc = computePosition(body, observer, timeMs);
  const aim = computeAim(lens, disc, subjectView?.top ?? null);
  const camera = createShotCamera(lens, aim, width, maxHeight ?? DEFAULT_HEIGHT_FRACTION * windowHeight);
  const { startDeg, endDeg } = computeVisibleAzimuths(camera, aim);
  const stepDeg = (endDeg - startDeg) / HORIZON_STEP_COUNT;
  const horizon = useTerrainQuery(
    useCallback(
      () => createHorizonProfileQuery(observer, { startDeg, endDeg }, stepDeg),
      [observer, startDeg, endDeg, stepDeg],
    ),
  );
  const horizonProfile =
    horizon.value ??
    listAzimuthsDeg({ startDeg, endDeg }, stepDeg).map((azimuthDeg) => ({
      azimuthDeg,
      altitudeDeg: -computeHorizonDipDeg(observer.heightAboveGroundM),
    }));

  const isDiscHidden =
    horizon.value !== null &&
    isBehindSkyline(disc, computeDiscRadiusDeg(body, observer, timeMs), horizon.value);
  const skyProps = { camera, body, observer, timeMs };
  const focalLength = formatFocalLength(lens.focalLengthMm);
  const description = t('shot.picture', {
    body: t(`astronomy.body.${body}`),
    azimuth: formatAzimuth(disc.azimuthDeg),
    altitude: formatAltitude(disc.altitudeDeg),
    focalLength,
  });

  return (
    <View testID="shot-preview" className="overflow-hidden rounded-card bg-surface" onLayout={handleLayout}>
      <View accessible role="img" aria-label={description} style={{ height: camera.height }}>
        <ShotSky {...skyProps} />
        {!isDiscHidden && <ShotDisc {...skyProps} />}
        <ShotGround camera={camera} horizonProfile={horizonProfile} subjectView={subjectView} />
        {isDiscHidden && <ShotDisc {...skyProps} isHidden />}
        <FrameMask camera={camera} />
      </View>
      <View className="absolute inset-x-2 top-2 items-start gap-1">
        {horizon.status !== 'ready' && (
          <Chip
            variant="floating"
            dotColor={horizon.status === 'loading' ? 'secondary' : 'warning'}
            label={t('shot.levelHorizon', { reason: describeTerrainStatus(horizon.status) })}
          />
        )}
        {isDiscHidden && <Chip variant="floating" dotColor="danger" label={t(`shot.discHidden.${body}`)} />}
        {subjectView?.isHidden && <Chip variant="floating" dotColor="danger" label={t('shot.hidden')} />}
      </View>
      <View className="absolute inset-x-2 bottom-0 flex-row items-center justify-between gap-1">
        <Chip variant="floating" label={`${formatDate(timeMs)} · ${formatTime(timeMs)}`} />
        <View className="shrink-0">
          <Chip
            variant="floating"
            icon={`crop-${lens.orientation}`}
            label={focalLength}
            accessibilityLabel={t('shot.lens.change', { focalLength })}
            onPress={() => setIsEditingLens(true)}
          />
        </View>
      </View>
      {isEditingLens && <LensSheet onClose={() => setIsEditingLens(false)} />}
    </View>
  );
};
