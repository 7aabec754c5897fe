import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { RedFilter } from '@/components/drawings/RedFilter';
import { RedScreenButton } from '@/components/sky/RedScreenButton';
import { DateTimeRow } from '@/components/timeline/DateTimeRow';
import { SourceTimeline } from '@/components/timeline/Timeline';
import { useTimelineSource } from '@/components/timeline/timeline-source';
import type { Body, Coordinates } from '@/domain/types';
import { useElementSize } from '@/hooks/use-element-size';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';
import type { ArService } from '@/services/ar.service';
import { useSettingsStore } from '@/stores/settings.store';

import { AlignmentPanel } from './AlignmentPanel';
import { AlignmentSurface } from './AlignmentSurface';
import { ArHeader } from './ArHeader';
import { ArOverlay } from './ArOverlay';
import { ArStatus } from './ArStatus';
import { useArActivity } from './use-ar-activity';
import { useArCamera } from './use-ar-camera';

const SUN_AND_MOON: Body[] = ['sun', 'moon'];
const ALL_BODIES: Body[] = [...SUN_AND_MOON, 'galacticCenter'];
const MARGIN = 12;
const HEADER_HEIGHT = 52;

interface ArViewProps {
  ar: ArService;
  position: Coordinates;
  /** False when `position` is the pin's. */
  hasFix: boolean;
  onCameraError: () => void;
}

export const ArView = ({ ar, position, hasFix, onCameraError }: ArViewProps): ReactElement => {
  const safeArea = useSafeAreaInsets();
  // Tablets can ignore the portrait lock. There the buttons stand beside the panel instead of above it.
  const isWide = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const [size, handleLayout] = useElementSize({ width, height });
  const [{ height: panelHeight }, handlePanelLayout] = useElementSize({ width, height: 190 });
  const top = safeArea.top + HEADER_HEIGHT;
  const panelMargin = Math.max(MARGIN, safeArea.bottom);
  const viewport = useMemo(
    () => ({ ...size, insets: { top, right: 0, bottom: panelHeight + panelMargin, left: 0 } }),
    [size, top, panelHeight, panelMargin],
  );

  const pinObserver = useObserver();
  const source = useTimelineSource(useMemo(() => ({ ...pinObserver, ...position }), [pinObserver, position]));
  const arCamera = useArCamera(position, size);
  const { isActive, isSensorSilent } = useArActivity(ar, arCamera.attitude);

  const isNightMode = useSettingsStore((state) => state.isNightMode);
  const [showsMilkyWay, setShowsMilkyWay] = useState(isNightMode);
  const [chosenTarget, setChosenTarget] = useState<Body>(isNightMode ? 'galacticCenter' : 'sun');
  const bodies = showsMilkyWay ? ALL_BODIES : SUN_AND_MOON;
  const target = bodies.includes(chosenTarget) ? chosenTarget : 'sun';
  const [isAligning, setIsAligning] = useState(false);
  useHardwareBack(isAligning ? () => setIsAligning(false) : null);

  const panel = (
    <View
      className="w-full max-w-xl self-center rounded-2xl border border-raised bg-surface/90 px-3"
      onLayout={handlePanelLayout}
    >
      {isAligning ? (
        <AlignmentPanel
          calibration={arCamera.calibration}
          onChange={arCamera.applyCalibration}
          onDone={() => setIsAligning(false)}
        />
      ) : (
        <>
          <View className="-mx-3 border-b border-raised">
            <DateTimeRow />
          </View>
          <SourceTimeline source={source} />
        </>
      )}
    </View>
  );

  return (
    <View className="flex-1 overflow-hidden bg-input" onLayout={handleLayout}>
      {isActive && <ar.CameraPreview onError={onCameraError} />}
      {isActive && <ar.AttitudeSensor attitude={arCamera.attitude} />}
      <RedFilter brightness="dim" />
      <ArOverlay
        {...arCamera}
        source={source}
        bodies={bodies}
        target={target}
        viewport={viewport}
        hasButtonsAbovePanel={!isWide}
      />
      {isAligning && <AlignmentSurface {...arCamera} />}
      <View
        pointerEvents="box-none"
        className="absolute gap-2"
        style={{
          top: safeArea.top + 8,
          right: safeArea.right + MARGIN,
          bottom: panelMargin,
          left: safeArea.left + MARGIN,
        }}
      >
        <ArHeader bodies={bodies} target={target} onTargetChange={setChosenTarget} />
        <View pointerEvents="box-none" className="flex-1 flex-row gap-2">
          <View pointerEvents="box-none" className="flex-1 justify-between gap-2">
            <ArStatus
              position={position}
              hasFix={hasFix}
              isSensorSilent={isSensorSilent}
              isAligning={isAligning}
            />
            {isWide && panel}
          </View>
          <View pointerEvents="box-none" className="justify-end gap-2">
            <RedScreenButton />
            <IconButton
              variant="floating"
              icon="creation"
              label={t('ar.milkyWay')}
              isActive={showsMilkyWay}
              onPress={() => setShowsMilkyWay(!showsMilkyWay)}
            />
            <IconButton
              variant="floating"
              icon="arrow-all"
              label={t('ar.align.title')}
              isActive={isAligning}
              onPress={() => setIsAligning(!isAligning)}
            />
          </View>
        </View>
        {!isWide && panel}
      </View>
    </View>
  );
};
