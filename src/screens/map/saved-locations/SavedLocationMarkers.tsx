import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { movePinToLocation } from '@/actions/location-navigation';
import { useCameraStore } from '@/components/map/camera-context';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { computeFittingCamera } from '@/domain/geodesy/map-camera';
import { MAX_CLUSTER_ZOOM } from '@/domain/locations/cluster-locations';
import { usePalette } from '@/hooks/use-palette';
import { usePinLocation } from '@/hooks/use-pin-location';
import { useServices } from '@/hooks/use-services';
import { useMapViewStore } from '@/stores/map-view.store';

import { ClusterCount } from './ClusterCount';
import { LocationNames } from './LocationNames';
import {
  createMarkerFeatures,
  createMarkerLayers,
  MARKERS_OVERLAY_ID,
  selectNearestClusters,
} from './marker-shapes';
import { useLocationClusters } from './use-location-clusters';

const MIN_ZOOM_STEP = 1;

/** Pressing a marker moves the pin to it. Pressing a cluster zooms in until it comes apart. */
export const SavedLocationMarkers = (): ReactElement => {
  const { device } = useServices();
  const palette = usePalette();
  const cameraStore = useCameraStore();
  const pinLocation = usePinLocation();
  const clusters = useLocationClusters();
  const features = useMemo(() => createMarkerFeatures(clusters), [clusters]);
  const layers = useMemo(() => createMarkerLayers(palette), [palette]);
  const nearestClusters = useMemo(() => selectNearestClusters(clusters), [clusters]);
  // The observer track's own labels take the place of the names.
  const showsTrack = useMapViewStore((state) => state.panelId === 'whereToStand');
  const hasNames = !showsTrack && nearestClusters.some(({ members }) => members.length === 1);

  const handlePress = ({ properties }: Feature): void => {
    const members = clusters.find((cluster) => cluster.members[0].id === properties?.locationId)?.members;
    if (!members) return;
    device.playSelectionHaptic();
    const { camera, viewport, requestCamera } = cameraStore.getState();
    if (members.length > 1 && camera.zoom < MAX_CLUSTER_ZOOM) {
      const { center, zoom } = computeFittingCamera(members, viewport);
      requestCamera({ center, zoom: Math.max(zoom, camera.zoom + MIN_ZOOM_STEP) });
    } else {
      // Repeated presses step through locations that share one spot.
      const currentIndex = members.findIndex((member) => member === pinLocation);
      movePinToLocation(members[currentIndex + 1] ?? members[0]);
    }
  };

  return (
    <>
      <VectorOverlay id={MARKERS_OVERLAY_ID} data={features} layers={layers} onPressFeature={handlePress} />
      {nearestClusters
        .filter(({ members }) => members.length > 1)
        .map(({ members }) => (
          <ClusterCount key={members[0].id} coordinates={members[0]} count={members.length} />
        ))}
      {hasNames && <LocationNames clusters={nearestClusters} />}
    </>
  );
};
