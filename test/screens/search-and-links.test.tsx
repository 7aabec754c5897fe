import { act, fireEvent, screen } from '@testing-library/react-native';

import { ServerError } from '@/services/server-client';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { createEmitter } from '../fakes/emitter';
import { seedLocations } from '../support/locations';
import { advanceTime, navigate, press, renderApp, typeText } from '../support/render-app';

const PARIS = { name: 'Paris', region: 'Texas', country: 'United States', lat: 33.661, lon: -95.556 };
const PARMA = { name: 'Parma', region: 'Emilia-Romagna', country: 'Italy', lat: 44.799, lon: 10.326 };
const PLAN_PATH = '/plan?lat=46.601200&lon=7.903400&time=2027-08-02T18:30:00.000Z&name=Ridge%20%26%20hut';

const getSelectedTime = () => new Date(useTimeStore.getState().selectedTimeMs).toISOString();

describe('place search', () => {
  let services, server;

  const typeQuery = async (text) => {
    await typeText('Place, coordinates or map link', text);
    await advanceTime(300);
  };

  beforeEach(async () => {
    ({ services } = await renderApp({ path: '/search' }));
    ({ server } = services);
    server.routes['GET /geocode'] = async () => ({ results: [PARIS] });
  });

  it('moves the pin to a tapped result', async () => {
    await typeQuery('Paris');
    await press(/Texas, United States/);
    expect(usePinStore.getState()).toMatchObject({
      primary: { lat: 33.661, lon: -95.556 },
      placeName: 'Paris',
    });
  });

  it('drops a response that arrives after a later one', async () => {
    server.send.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1000, { results: [PARMA] })),
    );
    await typeQuery('Par');
    await typeQuery('Paris');
    await advanceTime(1000);
    expect(screen.getByText('Paris')).toBeOnTheScreen();
    expect(screen.queryByText('Parma')).toBeNull();
  });

  it('shows "Search unavailable" after a failure, until a retry succeeds', async () => {
    server.send.mockRejectedValueOnce(new ServerError(null));
    await typeQuery('Paris');
    expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
    await press('Try again');
    await advanceTime(300);
    expect(screen.getByText('Paris')).toBeOnTheScreen();
  });

  it('offers no retry without a connection', async () => {
    act(() => services.connectivity.setOnline(false));
    await typeQuery('Paris');
    expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it.each([
    ['Paris', { lat: PARIS.lat, lon: PARIS.lon }],
    ['tarn', { lat: 54.45, lon: -3.2 }],
    ['46.6, 7.9', { lat: 46.6, lon: 7.9 }],
  ])('opens the top result for "%s" with the search key', async (query, expectedPin) => {
    await seedLocations(services, { name: 'Tarn', lat: 54.45, lon: -3.2 });
    await typeQuery(query);
    fireEvent(screen.getByLabelText('Place, coordinates or map link'), 'submitEditing');
    await advanceTime();
    expect(usePinStore.getState().primary).toEqual(expectedPin);
  });

  it('sends no coordinates to the server', async () => {
    await typeQuery('46.6012, 7.9034');
    expect(server.send).not.toHaveBeenCalled();
  });
});

describe('plan links', () => {
  it.each([
    ['Copy link', 'copyText', `https://ridgelight.test${PLAN_PATH}`],
    ['Copy link for the phone app', 'copyText', `ridgelight:/${PLAN_PATH}`],
    ['Send to…', 'shareText', `https://ridgelight.test${PLAN_PATH}`],
  ])('"%s" gives the link that opened the plan', async (label, method, expectedLink) => {
    const { services } = await renderApp({ path: PLAN_PATH });
    await press(/^Map type/);
    await press('Share this plan');
    await press(label);
    expect(services.handoff[method]).toHaveBeenCalledWith(expectedLink);
  });
});

describe('keyboard', () => {
  it.each([
    ['ArrowRight', false, '2027-06-21T09:01:00.000Z'],
    ['ArrowLeft', true, '2027-06-21T08:00:00.000Z'],
    ['ArrowDown', false, '2027-06-22T09:00:00.000Z'],
    ['ArrowUp', true, '2027-06-14T09:00:00.000Z'],
  ])('%s with Shift %s selects %s', async (key, isShiftDown, expectedTime) => {
    const keyboard = createEmitter();
    await renderApp({ services: { keyboard } });
    act(() => keyboard.emit({ key, isShiftDown }));
    expect(getSelectedTime()).toBe(expectedTime);
  });

  it('leaves the keys to other screens', async () => {
    const keyboard = createEmitter();
    await renderApp({ services: { keyboard } });
    await navigate('/settings');
    expect(keyboard.getListenerCount()).toBe(0);
  });
});
