import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { getStandInPort } from '../../dev/ports';
import { pressButton } from './scene';

export const getStandInUrl = (page: Page): string =>
  `http://localhost:${getStandInPort(Number(new URL(page.url()).port))}`;

/** Resolves to the code. Each call uses a new address, so that it starts with an empty account and no used-up limit. */
export const requestSignInCode = async (page: Page): Promise<string> => {
  const email = `photographer.${randomUUID().slice(0, 4)}@example.com`;
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').waitFor();
  return (await (await page.request.get(`${getStandInUrl(page)}/dev/codes/${email}`)).json()).code;
};
