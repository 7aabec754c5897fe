import { screen } from '@testing-library/react-native';

import { ServerError } from '@/services/server-client';

import { FAKE_CODE } from '../fakes/fake-server';
import { EMAIL, pressInSheet, requestCode, signIn } from '../support/account';
import { getListedNames, seedLocations } from '../support/locations';
import { advanceTime, navigate, press, renderApp, typeText } from '../support/render-app';

const renderSignedIn = async () => {
  const app = await renderApp({ path: '/locations' });
  await seedLocations(app.services, { name: 'Ridge' });
  await signIn();
  return app;
};

const signOut = async () => {
  await navigate('/account');
  await press('Sign out');
  await pressInSheet('Sign out');
  await press('Back');
};

describe('signing in', () => {
  it('opens from Settings and refuses an invalid address without a request', async () => {
    const { services } = await renderApp({ path: '/settings' });
    await press(/^Sign in/);
    await requestCode('ansel');
    expect(screen.getByText(/Enter one email address/)).toBeOnTheScreen();
    expect(services.server.send).not.toHaveBeenCalled();
  });

  it.each([
    [new ServerError(null), /did not answer/],
    [new ServerError(429, 'tooManyCodes'), /five codes within an hour/],
  ])('explains a failed code request and keeps the address (%#)', async (failure, message) => {
    const { services } = await renderApp({ path: '/account' });
    services.server.failure = failure;
    await requestCode();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('accepts a code that is pasted with other text', async () => {
    await renderApp({ path: '/account' });
    await requestCode();
    await typeText('Six-digit code', `Within 10 minutes: ${FAKE_CODE}\n`);
    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  it('explains a wrong code and clears it', async () => {
    await renderApp({ path: '/account' });
    await requestCode();
    await typeText('Six-digit code', '111111');
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('allows a new code after a countdown', async () => {
    await renderApp({ path: '/account' });
    await requestCode();
    await advanceTime(10_000);
    expect(screen.getByText('Send a new code in 20 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
    await advanceTime(20_000);
    await press('Send a new code');
    expect(screen.getByText('A new code is on its way')).toBeOnTheScreen();
  });

  it('restores the session from secure storage after a restart', async () => {
    const { services, restart } = await renderSignedIn();
    await restart();
    await navigate('/account');
    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
    expect(services.secretStorage.secrets.size).toBe(1);
  });

  it('explains that a build without a server cannot sync', async () => {
    await renderApp({ path: '/account', services: { server: null } });
    expect(screen.getByText('Sync is not available')).toBeOnTheScreen();
  });
});

describe('ending a session', () => {
  it("hides the account's locations and forgets the token at sign-out", async () => {
    const { services } = await renderSignedIn();
    await signOut();
    expect([getListedNames(), services.secretStorage.secrets.size]).toEqual([[], 0]);
  });

  it('uploads changes from before an offline sign-out at the next sign-in', async () => {
    const { services } = await renderSignedIn();
    services.server.failure = new ServerError(null);
    await seedLocations(services, { name: 'Unsent' });
    await signOut();
    services.server.failure = null;
    await signIn();
    expect(await services.server.listRemotely(EMAIL)).toHaveLength(2);
  });

  it('keeps the locations and offers sign-in when the token is refused', async () => {
    const { services } = await renderSignedIn();
    await services.server.revokeTokens();
    await seedLocations(services, { name: 'Unsent' });
    expect(getListedNames().sort()).toEqual(['Ridge', 'Unsent']);
    await press('Sync: Sign in to sync');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('opens the sign-in form without a toast when a manual sync finds the token refused', async () => {
    const { services } = await renderSignedIn();
    await navigate('/account');
    await services.server.revokeTokens();
    await press('Sync now');
    expect(screen.getAllByText('Sign in again to sync')).toHaveLength(1);
  });

  it('erases the account on the server and keeps its locations on the device', async () => {
    const { services } = await renderSignedIn();
    await navigate('/account');
    await press('Delete account');
    await press('Delete for good');
    await press('Back');
    expect([getListedNames(), await services.server.listRemotely(EMAIL)]).toEqual([['Ridge'], []]);
    expect(screen.getByText('Local')).toBeOnTheScreen();
  });

  it('stays signed in when deleting the account fails', async () => {
    const { services } = await renderSignedIn();
    await navigate('/account');
    services.server.failure = new ServerError(503);
    await press('Delete account');
    await press('Delete for good');
    expect(screen.getByText('Could not delete your account')).toBeOnTheScreen();
    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });
});
