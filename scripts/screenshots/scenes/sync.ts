import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import type { RemoteLocation } from '@/domain/sync/protocol';

import { LONG_NAME, pressButton, type Scene } from '../scene';
import { getStandInUrl, requestSignInCode } from '../sign-in';

const REFUSED_REQUEST = /Failed to load resource/;

const SECOND_EDIT = { notes: 'The east path is icy until May.' };

/** Signs in to an account in which two other devices have changed one location. Resolves to the token. */
const signInWithConflict = async (
  page: Page,
  secondChange: Partial<RemoteLocation> = SECOND_EDIT,
): Promise<string> => {
  const code = await requestSignInCode(page);
  const verification = page.waitForResponse(
    (response) => response.url().endsWith('/auth/verify') && response.status() === 200,
  );
  await page.getByLabel('Six-digit code').fill(code);
  const { token } = await (await verification).json();

  const uploadLocation = (id: string, fields: Partial<RemoteLocation>): Promise<unknown> => {
    const time = new Date().toISOString();
    const content = {
      notes: '',
      isHome: false,
      elevationM: null,
      timeZoneId: 'Asia/Kathmandu',
      deletedAt: null,
    };
    return page.request.put(`${getStandInUrl(page)}/locations/${id}`, {
      headers: { Authorization: `Bearer ${token}` },
      data: {
        ...content,
        createdAt: time,
        updatedAt: time,
        baseRevision: 0,
        mutationId: randomUUID(),
        ...fields,
      },
    });
  };
  const [lakeId, lake] = [randomUUID(), { name: LONG_NAME, lat: 28.0833, lon: 85.4144 }];
  await uploadLocation(lakeId, { ...lake, notes: 'Calm water before 6:00. Bring the 14 mm.' });
  await uploadLocation(lakeId, { ...lake, ...secondChange });
  await uploadLocation(randomUUID(), { name: 'Laurebina pass', lat: 28.0748, lon: 85.4297, isHome: true });
  await uploadLocation(randomUUID(), { name: 'Kyanjin Ri', lat: 28.2226, lon: 85.5737 });
  await pressButton(page, 'Sync now');
  await page.getByText('Conflicts to settle').waitFor();
  await page.getByRole('button', { name: 'Sync now', disabled: false }).waitFor();
  return token;
};

const showSyncedList = async (page: Page, secondChange?: Partial<RemoteLocation>): Promise<void> => {
  await pressButton(page, /^Sync: /);
  await signInWithConflict(page, secondChange);
  await pressButton(page, 'Back');
};

export const scenes: Scene[] = [
  { name: 'account-email', path: '/account' },
  {
    name: 'account-code',
    path: '/account',
    prepare: async (page) =>
      page.getByLabel('Six-digit code').fill((await requestSignInCode(page)).slice(0, 4)),
  },
  {
    name: 'account-wrong-code',
    path: '/account',
    expectedErrors: REFUSED_REQUEST,
    prepare: async (page) => {
      await page
        .getByLabel('Six-digit code')
        .fill((await requestSignInCode(page)) === '000000' ? '111111' : '000000');
      await page.getByText(/wrong or has expired/).waitFor();
    },
  },
  { name: 'account-signed-in', path: '/account', prepare: signInWithConflict },
  {
    name: 'account-expired',
    path: '/account',
    expectedErrors: REFUSED_REQUEST,
    prepare: async (page) => {
      const headers = { Authorization: `Bearer ${await signInWithConflict(page)}` };
      await page.request.post(`${getStandInUrl(page)}/auth/sign-out`, { headers });
      await pressButton(page, 'Sync now');
    },
  },
  { name: 'sync-locations', path: '/locations', prepare: showSyncedList },
  {
    name: 'sync-conflict',
    path: '/locations',
    now: new Date().toISOString(),
    prepare: async (page) => {
      await showSyncedList(page);
      await pressButton(page, /^Settle the conflict/);
    },
  },
  {
    name: 'sync-conflict-deleted',
    path: '/locations',
    now: new Date().toISOString(),
    prepare: async (page) => {
      await showSyncedList(page, { deletedAt: new Date().toISOString() });
      await pressButton(page, /^Settle the conflict/);
    },
  },
  { name: 'sync-conflict-gone', path: '/conflict/unknown' },
  {
    name: 'account-delete',
    path: '/account',
    prepare: async (page) => {
      await signInWithConflict(page);
      await pressButton(page, 'Delete account');
    },
  },
  { name: 'places-results', path: '/search', prepare: (page) => page.getByRole('searchbox').fill('Kath') },
  {
    name: 'places-unavailable',
    path: '/search',
    expectedErrors: REFUSED_REQUEST,
    prepare: async (page) => {
      await page.route('**/geocode?*', (route) => route.abort());
      await page.getByRole('searchbox').fill('Kath');
    },
  },
  {
    name: 'share-plan',
    prepare: async (page) => {
      await pressButton(page, /^Map type/);
      await pressButton(page, 'Share this plan');
    },
  },
];
