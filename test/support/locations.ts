import { act, screen } from '@testing-library/react-native';

import { saveLocation } from '@/actions/locations';

import { buildDraft } from '../builders/location';
import { getOverlayFeatures } from './map-screen';
import { advanceTime, press } from './render-app';

/** Saves through the real action. Each draft overrides fields of buildDraft. */
export const seedLocations = async (services, ...drafts) => {
  for (const draft of drafts) {
    await act(() => saveLocation(services, buildDraft(draft)));
    await advanceTime(1000);
  }
};

/** Returns the names in the Locations list, from top to bottom. */
export const getListedNames = () => {
  const getTop = (element) =>
    element.props.index === undefined ? getTop(element.parent) : element.props.index;
  return screen
    .queryAllByRole('button', { name: /^More for / })
    .sort((first, second) => getTop(first) - getTop(second))
    .map(({ props }) => props.accessibilityLabel.replace('More for ', ''));
};

export const getMarkerPositions = () =>
  getOverlayFeatures('saved-locations').map(({ geometry }) => geometry.coordinates);

export const importFile = async (services, content) => {
  services.documents.setPickedContent(content);
  await press('Import a KML file');
  await advanceTime(100);
};
