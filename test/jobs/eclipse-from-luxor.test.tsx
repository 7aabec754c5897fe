import { act, screen, within } from '@testing-library/react-native';

import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { drag, getOverlayFeatures, longPressMap } from '../support/map-screen';
import { setReminder } from '../support/reminders';
import { advanceTime, layOutMaps, navigate, press, renderApp } from '../support/render-app';

const LUXOR = { name: 'Luxor', lat: 25.69, lon: 32.64 };
const SEVILLE = { name: 'Seville', lat: 37.39, lon: -5.98 };
const SYDNEY = { name: 'Sydney', lat: -33.87, lon: 151.21 };

const renderAt = (place, path) => renderApp({ services: { getInitialPlace: () => place }, path });

const openSimulator = async (place, eclipseId = '2027-08-02') => {
  await renderAt(place, `/eclipse/${eclipseId}`);
  await press('Simulator', 'tab');
};

const getSliderText = () => screen.getByRole('slider', { name: 'Eclipse time' }).props['aria-valuetext'];

it('job: the 2027 eclipse from Luxor', async () => {
  const { services } = await renderAt(LUXOR, '/events');
  await press('Eclipses', 'tab');
  await press(/^Mon 2 Aug 2027/);
  await layOutMaps();

  // The reference has totality from 10:02:07.8 to 10:08:28.3 UTC.
  expect(screen.getByText(/^Total for 6 min (19|2[0-2]) s$/)).toBeOnTheScreen();
  expect(
    within(screen.getByRole('button', { name: 'Totality begins' })).getByText(/^13:02:(0[4-9]|1[01])$/),
  ).toBeOnTheScreen();
  expect(getOverlayFeatures('eclipse-path').map(({ properties }) => properties.part)).toEqual(
    expect.arrayContaining(['partialZone', 'band', 'centralLine']),
  );

  await press('Simulator', 'tab');
  expect(screen.getByLabelText('The sun, 100% covered')).toBeOnTheScreen();
  expect(screen.getByText('Protect your eyes and your camera')).toBeOnTheScreen();

  await setReminder('Total solar eclipse', '2 h before');
  const [notification] = services.notifications.getPending();
  expect(notification.triggerTimeMs).toBe(Date.parse('2027-08-02T08:05:00Z'));

  await navigate('/plan?lat=51.5&lon=-0.13');
  act(() => services.notifications.tap(notification));
  await advanceTime();
  expect(usePinStore.getState()).toMatchObject({
    primary: { lat: LUXOR.lat, lon: LUXOR.lon },
    placeName: 'Luxor',
  });
  expect(Math.abs(useTimeStore.getState().selectedTimeMs - Date.parse('2027-08-02T10:05:18Z'))).toBeLessThan(
    20_000,
  );
});

it('reads "not total" at Seville', async () => {
  await renderAt(SEVILLE, '/eclipse/2027-08-02');

  expect(screen.getByText(/^9\d\.\d% covered, not total$/)).toBeOnTheScreen();
});

it('updates the circumstances when the pin moves', async () => {
  await renderAt(SYDNEY, '/eclipse/2027-08-02');
  expect(screen.getByText('Not visible from the pin')).toBeOnTheScreen();

  await longPressMap(LUXOR.lat, LUXOR.lon);

  expect(screen.getByText('Totality begins')).toBeOnTheScreen();
});

it('moves the pin to the central line', async () => {
  await renderAt(SEVILLE, '/eclipse/2027-08-02');

  await press(/^\d+ km S$/);

  expect(screen.getByText('The pin is on it')).toBeOnTheScreen();
  expect(screen.getByText(/^Total for 4 min/)).toBeOnTheScreen();
});

it('filters the list to the eclipses visible from the pin', async () => {
  await renderAt(SYDNEY, '/events');
  await press('Eclipses', 'tab');

  await press('Visible from the pin', 'checkbox');

  expect(screen.queryByText(/^Mon 2 Aug 2027/)).toBeNull();
  expect(screen.getByText(/^Sat 22 Jul 2028/)).toBeOnTheScreen();
});

it('explains a link to a date without an eclipse', async () => {
  await renderAt(LUXOR, '/eclipse/2027-01-01');

  expect(screen.getByText('No eclipse on this date')).toBeOnTheScreen();
});

describe('simulator', () => {
  it('draws the corona only in totality', async () => {
    await openSimulator(LUXOR);
    const queryCorona = () => screen.queryByTestId('corona', { includeHiddenElements: true });
    await press('Previous contact');

    await press('One second later');
    expect(queryCorona()).not.toBeNull();

    await press('One second earlier');
    await press('One second earlier');
    expect(queryCorona()).toBeNull();
  });

  it('scrubs to first contact', async () => {
    await openSimulator(LUXOR);

    await drag('eclipse-slider', { x: 100 }, { x: 0 });

    expect(getSliderText()).toMatch(/^11:40:/);
  });

  it('narrows the slider to a minute around totality', async () => {
    await openSimulator(LUXOR);
    await press('Fine control around maximum', 'switch');

    await drag('eclipse-slider', { x: 100 }, { x: 0 });

    expect(getSliderText()).toMatch(/^13:01:/);
  });

  it('draws the horizon when the sun is low', async () => {
    await openSimulator({ name: 'Burgos', lat: 42.34, lon: -3.7 }, '2026-08-12');

    expect(screen.getByText(/^Horizon, 8\.3° below/)).toBeOnTheScreen();
  });
});
