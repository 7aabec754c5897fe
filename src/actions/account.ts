import { t } from '@/i18n';
import { deleteRemoteAccount, postCode, postCodeRequest, postSignOut } from '@/services/server-api';
import { isUnauthorizedError, type ServerClient, ServerError } from '@/services/server-client';
import type { Services } from '@/services/services';
import { useAccountStore } from '@/stores/account.store';

import { callWithSession, getTokenKey, loadSession } from './session';
import { showToast } from './toast';

type AccountServices = Pick<
  Services,
  'server' | 'secretStorage' | 'accountRepository' | 'locationRepository'
>;

const SERVER_FAILURES = [
  'invalidCode',
  'tooManyCodes',
  'signInLocked',
  'rateLimited',
  'mailUnavailable',
] as const;

export type AccountFailure = (typeof SERVER_FAILURES)[number] | 'unreachable' | 'unexpected';

const classifyFailure = (error: unknown): AccountFailure => {
  if (!(error instanceof ServerError)) return 'unexpected';
  return SERVER_FAILURES.find((code) => code === error.code) ?? 'unreachable';
};

/** Resolves to null on success. */
export const requestSignInCode = (server: ServerClient, email: string): Promise<AccountFailure | null> =>
  postCodeRequest(server, email).then(() => null, classifyFailure);

/** Resolves to null on success. */
export const signIn = async (
  services: AccountServices & { server: ServerClient },
  email: string,
  code: string,
): Promise<AccountFailure | null> => {
  try {
    const { token, accountId } = await postCode(services.server, email, code);
    await services.secretStorage.writeSecret(getTokenKey(accountId), token);
    await services.accountRepository.activateAccount(accountId, email);
    await loadSession(services);
    return null;
  } catch (error) {
    return classifyFailure(error);
  }
};

/** Works offline. The token is then only forgotten, and expires on the server. */
export const signOut = async (services: AccountServices): Promise<void> => {
  const { server, secretStorage, accountRepository } = services;
  const { account, token } = useAccountStore.getState();
  if (!account) return;
  try {
    await secretStorage.deleteSecret(getTokenKey(account.id));
    await accountRepository.deactivateAccount();
    await loadSession(services);
  } catch {
    showToast({
      kind: 'error',
      title: t('account.signOut.failed'),
      message: t('account.failure.unexpected'),
    });
    return;
  }
  showToast({ kind: 'success', title: t('account.signOut.done') });
  if (server && token) await Promise.allSettled([postSignOut({ server, token })]);
};

/** Deletes the account on the server. Its locations stay on this device, without an owner. */
export const deleteAccount = async (services: AccountServices): Promise<void> => {
  const { account } = useAccountStore.getState();
  if (!account) return;
  try {
    await callWithSession(services, deleteRemoteAccount);
    // Stops sync, so that no response is stored for the deleted account.
    useAccountStore.setState({ token: null });
    await services.accountRepository.releaseAccount(account.id);
    await loadSession(services);
    showToast({ kind: 'success', title: t('account.delete.done') });
    // The token is already revoked, so a failure to delete it is harmless.
    await Promise.allSettled([services.secretStorage.deleteSecret(getTokenKey(account.id))]);
  } catch (error) {
    // A refused token has its own message.
    if (isUnauthorizedError(error)) return;
    showToast({
      kind: 'error',
      title: t('account.delete.failed'),
      message: t(`account.failure.${classifyFailure(error)}`),
    });
  }
};
