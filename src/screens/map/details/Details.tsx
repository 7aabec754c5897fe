import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { Body } from '@/domain/types';
import { t } from '@/i18n';
import { useMapViewStore } from '@/stores/map-view.store';

import { GalacticCenterDetails } from './GalacticCenterDetails';
import { MoonDetails } from './MoonDetails';
import { SunDetails } from './SunDetails';

const BODIES: Body[] = ['sun', 'moon', 'galacticCenter'];
const BODY_DETAILS = { sun: SunDetails, moon: MoonDetails, galacticCenter: GalacticCenterDetails };

export const Details = (): ReactElement => {
  const selectedBody = useMapViewStore((state) => state.detailsBody);
  const BodyDetails = BODY_DETAILS[selectedBody];
  return (
    <View testID="details" className="gap-2.5">
      <SegmentedControl
        options={BODIES.map((body) => ({ value: body, label: t(`astronomy.body.${body}`) }))}
        value={selectedBody}
        onChange={(detailsBody) => useMapViewStore.setState({ detailsBody })}
      />
      <BodyDetails />
    </View>
  );
};
