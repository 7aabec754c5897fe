import { router } from 'expo-router';

import { t } from '@/i18n';
import type { ServerSession } from '@/services/server-api';
import { isUnauthorizedError, ServerError } from '@/services/server-client';
import type { Services } from '@/services/services';
import { useAccountStore } from '@/stores/account.store';
import { useLocationsStore } from '@/stores/locations.store';

import { loadLocations } from './locations';
import { showToast } from './toast';

export type SessionServices = Pick<Services, 'server' | 'secretStorage'>;

/** The key names the account, so a token is never paired with another account's rows. */
export const getTokenKey = (accountId: string): string => `token.${accountId}`;

export const openAccount = (): void => router.navigate('/account');

/** Loads the current account, its token and its locations from storage. */
export const loadSession = async (
  services: Pick<Services, 'accountRepository' | 'locationRepository' | 'secretStorage'>,
): Promise<void> => {
  const account = await services.accountRepository.readCurrentAccount();
  // An unreadable keychain, as after a restore to a new phone, leads to sign-in like a refused token.
  const token =
    account && (await services.secretStorage.readSecret(getTokenKey(account.id)).catch(() => null));
  useLocationsStore.setState({ ownerAccountId: account?.id ?? null });
  await loadLocations(services);
  useAccountStore.setState({ account, token });
};

const expireToken = async ({ secretStorage }: SessionServices, refusedToken: string): Promise<void> => {
  const { account, token } = useAccountStore.getState();
  if (!account || token !== refusedToken) return;
  useAccountStore.setState({ token: null });
  showToast({
    kind: 'info',
    title: t('account.expired.title'),
    message: t('account.expired.message'),
    action: { label: t('account.signIn'), onPress: openAccount },
  });
  await secretStorage.deleteSecret(getTokenKey(account.id));
};

/**
 * Runs authenticated requests. A refused token ends the session and keeps all local data.
 * Rejects with a 401 ServerError when there is no session.
 */
export const callWithSession = async <Result>(
  services: SessionServices,
  call: (session: ServerSession) => Promise<Result>,
): Promise<Result> => {
  const { token } = useAccountStore.getState();
  if (!services.server || !token) throw new ServerError(401);
  try {
    return await call({ server: services.server, token });
  } catch (error) {
    if (isUnauthorizedError(error)) await expireToken(services, token);
    throw error;
  }
};
