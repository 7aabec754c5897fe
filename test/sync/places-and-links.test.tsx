import { act, screen } from '@testing-library/react-native';

import { ServerError } from '@/services/server-client';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { createEmitter } from '../fakes/emitter';
import { advanceTime, navigate, press, renderApp, typeText } from '../support/render-app';

const PARIS = { name: 'Paris', region: 'Texas', country: 'United States', lat: 33.661, lon: -95.556 };
const PARMA = { name: 'Parma', region: 'Emilia-Romagna', country: 'Italy', lat: 44.799, lon: 10.326 };
const PLAN_PATH = '/plan?lat=46.601200&lon=7.903400&time=2027-08-02T18:30:00.000Z&name=Ridge%20%26%20hut';

const getSelectedTime = () => new Date(useTimeStore.getState().selectedTimeMs).toISOString();

describe('place search', () => {
  let server;

  const search = async (text) => {
    await typeText('Place, coordinates or map link', text);
    await advanceTime(300);
  };

  beforeEach(async () => {
    ({ server } = (await renderApp({ path: '/search' })).services);
    server.routes['GET /geocode'] = async () => ({ results: [PARIS] });
  });

  it('moves the pin to a tapped result', async () => {
    await search('Paris');
    await press(/Texas, United States/);
    expect(usePinStore.getState()).toMatchObject({
      primary: { lat: 33.661, lon: -95.556 },
      placeName: 'Paris',
    });
  });

  it('drops a reply that arrives after a later one', async () => {
    server.send.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1000, { results: [PARMA] })),
    );
    await search('Par');
    await search('Paris');
    await advanceTime(1000);
    expect(screen.getByText('Paris')).toBeOnTheScreen();
    expect(screen.queryByText('Parma')).toBeNull();
  });

  it('shows "Search unavailable" after a failure, until a retry succeeds', async () => {
    server.send.mockRejectedValueOnce(new ServerError(null));
    await search('Paris');
    expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
    await press('Try again');
    await advanceTime(300);
    expect(screen.getByText('Paris')).toBeOnTheScreen();
  });

  it('sends no coordinates to the server', async () => {
    await search('46.6012, 7.9034');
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
