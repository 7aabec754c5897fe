import { type ReactElement, useMemo } from 'react';

import { openMapAtTime } from '@/actions/event-navigation';
import { goToPlace } from '@/actions/pin';
import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { EclipseIcon } from '@/components/drawings/EclipseIcon';
import { createNearestPointFinder, readEclipsePath } from '@/domain/eclipse/eclipse-path';
import type { LocalEclipse } from '@/domain/eclipse/local-circumstances';
import { measureGeodesic } from '@/domain/geodesy/geodesic';
import type { Coordinates } from '@/domain/types';
import { describeLocalEclipse } from '@/helpers/describe-eclipse';
import { describeOffset } from '@/helpers/describe-offset';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

import { ContactList } from './ContactList';
import { EclipseStats } from './EclipseStats';
import { GreatestEclipseButton } from './GreatestEclipseButton';
import { PathMap } from './PathMap';
import { SafetyNotice } from './SafetyNotice';
import { SplitLayout } from './SplitLayout';

/** The resolution of the bundled central line. */
const ON_LINE_DISTANCE_M = 200;

interface CentralLineRowProps {
  pin: Coordinates;
  nearestPoint: Coordinates;
}

const CentralLineRow = ({ pin, nearestPoint }: CentralLineRowProps): ReactElement => {
  const units = useSettingsStore((state) => state.units);
  const row = { leading: <Icon name="map-marker-distance" size={26} />, title: t('eclipse.centralLine') };
  if (measureGeodesic(pin, nearestPoint).distanceM < ON_LINE_DISTANCE_M)
    return <ListRow {...row} detail={t('eclipse.onCentralLine')} />;
  return (
    <ListRow
      {...row}
      detail={t('eclipse.centralLineDetail')}
      value={describeOffset(pin, nearestPoint, units)}
      onPress={() => goToPlace(nearestPoint)}
    />
  );
};

const describeHorizon = ({ circumstances }: LocalEclipse): string | undefined => {
  if (!circumstances) return t('eclipse.notVisible.hint');
  if (circumstances.sunset) return t('eclipse.atHorizon.sunset');
  return circumstances.sunrise ? t('eclipse.atHorizon.sunrise') : undefined;
};

interface PathViewProps {
  localEclipse: LocalEclipse;
}

export const PathView = ({ localEclipse }: PathViewProps): ReactElement => {
  const { eclipse, circumstances } = localEclipse;
  const pin = usePinStore((state) => state.primary);
  const path = useMemo(() => readEclipsePath(eclipse.id), [eclipse]);
  const findNearestPoint = useMemo(() => createNearestPointFinder(path.centralLine), [path]);
  const nearestPoint = findNearestPoint(pin);

  return (
    <SplitLayout visual={<PathMap eclipse={eclipse} path={path} />}>
      <ListCard>
        <ListRow
          leading={
            circumstances ? (
              <EclipseIcon type={circumstances.visibleType} size={26} />
            ) : (
              <Icon name="eye-off-outline" size={26} />
            )
          }
          title={describeLocalEclipse(localEclipse)}
          detail={describeHorizon(localEclipse)}
        />
        {nearestPoint && <CentralLineRow pin={pin} nearestPoint={nearestPoint} />}
      </ListCard>
      {circumstances ? (
        <>
          <EclipseStats circumstances={circumstances} view={circumstances.visibleMaximum} />
          <ContactList circumstances={circumstances} onSelect={openMapAtTime} />
          <SafetyNotice circumstances={circumstances} />
        </>
      ) : (
        <GreatestEclipseButton eclipse={eclipse} />
      )}
    </SplitLayout>
  );
};
