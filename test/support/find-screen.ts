import { act, fireEvent, screen } from '@testing-library/react-native';

import { computeDestination } from '@/domain/geodesy/geodesic';

import { getMapView } from './map-screen';
import { advanceTime, press, typeText } from './render-app';

/** 3 km east of the place where tests first launch. */
export const TOWER = computeDestination({ lat: 51.5, lon: -0.13 }, 90, 3000);

/** Lets searches and up to two terrain queries in a row finish. */
export const waitForResults = async () => {
  for (let step = 0; step < 3; step++) await advanceTime(300);
};

export const tapMap = async ({ lat, lon }) => {
  act(() => getMapView().props.onPress({ geometry: { type: 'Point', coordinates: [lon, lat] } }));
  await waitForResults();
};

/** Marks TOWER as a subject 150 m high, in four taps. */
export const placeTower = async () => {
  await press('Line of sight', 'switch');
  await tapMap(TOWER);
  await press(/^Subject height/);
  await typeText('Subject height', '150');
  await press('Done');
  await waitForResults();
};

export const openFind = async () => {
  await press('Find', 'tab');
  await waitForResults();
};

export const runSearch = async (textsByLabel = {}) => {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
  await press('Search');
  await waitForResults();
};

export const getMatchRows = () => screen.getAllByRole('button', { name: /^\w{3} \d+ \w{3} \d{4}/ });

export const pressRow = async (row) => {
  fireEvent.press(row);
  await waitForResults();
};
