import { act, screen, within } from '@testing-library/react-native';

import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { getOverlayFeatures } from '../support/map-screen';
import { setReminder } from '../support/reminders';
import { advanceTime, layOutMaps, navigate, press, renderApp } from '../support/render-app';

const LUXOR = { name: 'Luxor', lat: 25.69, lon: 32.64 };

it('plans the 2027 eclipse from Luxor', async () => {
  const { services } = await renderApp({ services: { getInitialPlace: () => LUXOR }, path: '/events' });
  await press('Eclipses', 'tab');
  await press(/^Mon 2 Aug 2027/);
  await layOutMaps();

  // The reference has first contact at 08:40:18, and totality from 10:02:07.8 to 10:08:28.3 UTC.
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
  expect(notification).toMatchObject({
    title: 'Total solar eclipse starts in 2 h',
    triggerTimeMs: Date.parse('2027-08-02T06:40:00Z'),
  });

  await navigate('/plan?lat=51.5&lon=-0.13');
  act(() => services.notifications.tap(notification));
  await advanceTime();
  expect(usePinStore.getState()).toMatchObject({
    primary: { lat: LUXOR.lat, lon: LUXOR.lon },
    placeName: 'Luxor',
  });
  expect(Math.abs(useTimeStore.getState().selectedTimeMs - Date.parse('2027-08-02T08:40:18Z'))).toBeLessThan(
    20_000,
  );
});
