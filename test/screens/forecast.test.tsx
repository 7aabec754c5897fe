import { act, screen } from '@testing-library/react-native';

import { movePin } from '@/actions/pin';
import { NO_SUBSCRIPTION } from '@/domain/forecast/protocol';
import { createServerBillingService } from '@/services/billing.service';
import { ServerError } from '@/services/server-client';

import { createFakeConnectivity } from '../fakes/fake-connectivity';
import { buySubscription, openForecast, waitForForecast } from '../support/forecast-screen';
import { longPressMap } from '../support/map-screen';
import { advanceTime, navigate, press } from '../support/render-app';

describe('the paywall', () => {
  it('says before any payment that the pin is not covered', async () => {
    await openForecast({ path: '/plan?lat=21.3&lon=-157.9' });

    expect(screen.getByText('Not covered here')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /purchase was cancelled/],
    ['error', /did not go through/],
  ])('explains the outcome %s', async (outcome, expectedMessage) => {
    await buySubscription({ outcome });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openForecast();

    await press('Restore subscription');

    expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
  });

  it('returns with the date when the subscription expires', async () => {
    await buySubscription({ outcome: 'expireSoon' });

    await advanceTime(11_000);
    await advanceTime();

    expect(screen.getByText('Your subscription ended on Mon 21 Jun 2027.')).toBeOnTheScreen();
  });

  it('offers no purchase with the production billing service', async () => {
    await openForecast({ services: { billing: createServerBillingService(null, () => null) } });

    expect(screen.getByText('Purchasing is not available in this build.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('is not shown when the status cannot be read offline', async () => {
    const billing = createServerBillingService(
      { send: () => Promise.reject(new ServerError(null)) },
      () => 'token',
    );

    await openForecast({ services: { billing, connectivity: createFakeConnectivity(false) } });

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('the forecast', () => {
  it("gives the next event's reasons and the forecast's age", async () => {
    await buySubscription();

    expect(screen.getByText('Middle and high cloud to catch the light')).toBeOnTheScreen();
    expect(screen.getByText(/made 3 h ago/)).toBeOnTheScreen();
  });

  it('opens the map at the picked sunrise', async () => {
    await buySubscription();

    await press(/^Sunrise, Tue 22 Jun/, 'radio');
    await press(/Vivid colour/);

    expect(screen.getByRole('button', { name: 'Time, 04:43' })).toBeOnTheScreen();
  });

  it('says when the pin moves out of the coverage', async () => {
    await buySubscription();

    await longPressMap(31.6, -8);

    expect(screen.getByText('Not covered here')).toBeOnTheScreen();
  });

  it('says when there is no current run', async () => {
    await buySubscription({ run: null });

    expect(screen.getByText('No current forecast')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const { services } = await buySubscription({ services: { connectivity: createFakeConnectivity(false) } });
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

    act(() => services.connectivity.setOnline(true));
    await waitForForecast();

    expect(screen.getByText('Vivid colour')).toBeOnTheScreen();
  });

  it('does not send the pin while another screen is shown', async () => {
    const { services } = await buySubscription();
    await navigate('/settings');
    services.server.send.mockClear();

    act(() => movePin({ lat: 46.02, lon: 7.75 }));
    await waitForForecast();

    expect(services.server.send).not.toHaveBeenCalled();
  });

  it('stays unlocked when a status from before the purchase arrives after it', async () => {
    const { services } = await openForecast();
    jest
      .spyOn(services.billing, 'getStatus')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, NO_SUBSCRIPTION)));
    act(() => services.device.setForeground(true));

    await press(/^Subscribe/);
    await waitForForecast();

    expect(screen.getByText('Vivid colour')).toBeOnTheScreen();
  });

  it('loads on retry after a server failure', async () => {
    const { services } = await openForecast();
    services.server.failure = new ServerError(500);
    await press(/^Subscribe/);
    await waitForForecast();
    services.server.failure = null;

    await press('Try again');
    await waitForForecast();

    expect(screen.getByText('Vivid colour')).toBeOnTheScreen();
  });
});
