import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapStatus } from '@/components/map/MapStatus';
import type { Insets } from '@/domain/geodesy/map-camera';
import { useSettingsStore } from '@/stores/settings.store';

import { useShowsPlanOverlays } from '../layout/use-panel-state';
import { LineOfSightButton } from '../line-of-sight/LineOfSightButton';
import { LightPollutionLegend } from '../night/LightPollutionLegend';
import { NightModeButton } from '../night/NightModeButton';
import { NightToggles } from '../night/NightToggles';
import { useShowsLightPollution } from '../night/use-shows-light-pollution';
import { PinSunlightChip, SunlightLegend } from '../sunlight/SunlightLegend';
import { useIsMapCompact } from '../use-is-map-compact';
import { ArButton } from './ArButton';
import { CompassButton } from './CompassButton';
import { ControlGroup } from './ControlGroup';
import { MapHints } from './MapHints';
import { MapTypeButton } from './MapTypeButton';
import { MapTypeNotice } from './MapTypeNotice';
import { MyPositionButton } from './MyPositionButton';
import { PinButtons } from './PinButtons';
import { ShadowChip } from './ShadowChip';

const PILL_CLASSES = 'rounded-full border border-raised bg-surface/95';

interface MapControlsProps {
  insets: Insets;
}

/** The controls that float over the map's clear area. On a low map the round buttons join the side columns. */
export const MapControls = ({ insets }: MapControlsProps): ReactElement => {
  const isCompact = useIsMapCompact();
  const isNightMode = useSettingsStore((state) => state.isNightMode);
  const showsLightPollution = useShowsLightPollution();
  const showsPlanOverlays = useShowsPlanOverlays();
  const columnClasses = isCompact ? 'top-1 items-center gap-0.5' : 'top-2';
  const positionButtons = (
    <>
      <CompassButton />
      <MyPositionButton />
    </>
  );

  return (
    <View pointerEvents="box-none" className="absolute" style={insets}>
      <ControlGroup
        id="chips"
        className={isCompact ? 'bottom-0 right-3 items-end' : 'bottom-14 left-3 items-start'}
      >
        <SunlightLegend />
        {isNightMode && <NightToggles />}
        {!isNightMode && showsPlanOverlays && <ShadowChip />}
      </ControlGroup>
      <ControlGroup id="pin" className={`left-3 ${columnClasses}`}>
        <View className={PILL_CLASSES}>
          <PinButtons />
        </View>
        {isCompact && positionButtons}
      </ControlGroup>
      <ControlGroup id="tools" className={`right-3 ${columnClasses}`}>
        <View className={PILL_CLASSES}>
          <MapTypeButton />
          <NightModeButton />
          <LineOfSightButton />
        </View>
        {isCompact && <ArButton variant="accent" />}
      </ControlGroup>
      <ControlGroup id="status" className={`inset-x-16 items-center ${isCompact ? 'top-1' : 'top-2'}`}>
        <View pointerEvents="box-none" className="w-full max-w-md gap-1">
          {showsLightPollution ? <LightPollutionLegend /> : <MapHints />}
          <MapTypeNotice />
          <MapStatus />
          <PinSunlightChip />
        </View>
      </ControlGroup>
      {!isCompact && (
        <ControlGroup id="actions" className="bottom-4 right-3 flex-row items-center gap-2">
          {positionButtons}
          <ArButton variant="primary" />
        </ControlGroup>
      )}
    </View>
  );
};
