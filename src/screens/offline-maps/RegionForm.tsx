import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { goBack } from '@/actions/navigation';
import { addOfflineRegion } from '@/actions/offline-regions';
import { toLocationName } from '@/actions/save-pin';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/forms/TextField';
import { isMapTypeAvailable } from '@/domain/map-types';
import {
  DETAIL_MAX_ZOOMS,
  type DetailLevel,
  estimateRegionBytes,
  findRegionRefusal,
  MAX_REGION_NAME_LENGTH,
  type OfflineStyleType,
  type RegionExtent,
} from '@/domain/offline/offline-region';
import { computeViewportBounds } from '@/domain/offline/viewport-bounds';
import { countCodePoints } from '@/domain/text/code-points';
import { formatBytes } from '@/helpers/format-number';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { type MessageKey, t } from '@/i18n';
import type { CameraStore } from '@/stores/camera.store';
import { useOfflineRegionsStore } from '@/stores/offline-regions.store';

const STYLE_TYPES: OfflineStyleType[] = ['street', 'cycleTopo'];
const DETAIL_LEVELS: DetailLevel[] = ['overview', 'standard', 'detailed'];

const findProblemKey = (extent: RegionExtent, regions: RegionExtent[]): MessageKey | null => {
  const [, south, , north] = extent.bbox;
  if (extent.styleType === 'cycleTopo' && !isMapTypeAvailable('cycleTopo', (south + north) / 2))
    return 'mapTypes.latitudeNote';
  const refusal = findRegionRefusal(extent, regions);
  return refusal && `offline.editor.refusal.${refusal}`;
};

interface RegionFormProps {
  cameraStore: CameraStore;
  styleType: OfflineStyleType;
  onStyleTypeChange: (styleType: OfflineStyleType) => void;
}

export const RegionForm = ({ cameraStore, styleType, onStyleTypeChange }: RegionFormProps): ReactElement => {
  const services = useServices();
  const regions = useOfflineRegionsStore((state) => state.regions);
  const [name, setName] = useState(toLocationName(usePinName()));
  const [detailLevel, setDetailLevel] = useState<DetailLevel>('standard');
  const [heightBeforeTyping, setHeightBeforeTyping] = useState<number | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // The keyboard shrinks the map, and must not shrink the region.
  const bbox = useStore(
    cameraStore,
    useShallow(({ camera, viewport }) =>
      computeViewportBounds(camera, { ...viewport, height: heightBeforeTyping ?? viewport.height }),
    ),
  );

  const extent: RegionExtent = { bbox, minZoom: 0, maxZoom: DETAIL_MAX_ZOOMS[detailLevel], styleType };
  const problemKey =
    services.map.styleUrls && services.offlinePacks
      ? findProblemKey(extent, regions)
      : 'offline.editor.noToken';
  const isNameValid = name.trim().length > 0 && countCodePoints(name.trim()) <= MAX_REGION_NAME_LENGTH;

  const startDownload = async (): Promise<void> => {
    setIsSaving(true);
    if (await addOfflineRegion(services, name.trim(), extent)) goBack();
    else setIsSaving(false);
  };

  return (
    <View className="gap-2.5">
      <TextField
        label={t('offline.editor.name')}
        value={name}
        onChangeText={setName}
        onFocus={() => setHeightBeforeTyping(cameraStore.getState().viewport.height)}
        onBlur={() => setHeightBeforeTyping(null)}
        error={isNameValid ? null : t('offline.editor.nameError', { max: MAX_REGION_NAME_LENGTH })}
        enterKeyHint="done"
      />
      <SegmentedControl
        options={STYLE_TYPES.map((value) => ({ value, label: t(`offline.style.${value}`) }))}
        value={styleType}
        onChange={onStyleTypeChange}
      />
      <SegmentedControl
        options={DETAIL_LEVELS.map((value) => ({ value, label: t(`offline.detail.${value}`) }))}
        value={detailLevel}
        onChange={setDetailLevel}
      />
      <AppText
        variant="caption"
        color={problemKey ? 'danger' : 'secondary'}
        role={problemKey ? 'alert' : undefined}
        className="min-h-8"
      >
        {t(problemKey ?? `offline.detailHelp.${detailLevel}`)}
      </AppText>
      <ActionButton
        icon="download"
        label={t('offline.editor.download', { size: formatBytes(estimateRegionBytes(extent)) })}
        isDisabled={problemKey !== null || !isNameValid}
        isBusy={isSaving}
        onPress={() => void startDownload()}
      />
    </View>
  );
};
