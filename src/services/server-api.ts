import { type PlaceResult, placeResultsSchema } from '@/domain/places/place-search';
import {
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  type PushResponse,
  pushResponseSchema,
} from '@/domain/sync/protocol';
import { type VerifyResponse, verifyResponseSchema } from '@/domain/sync/sign-in';

import type { ServerClient } from './server-client';

/** What an authenticated call needs. Aborting `signal` cancels the request. */
export interface ServerSession {
  server: ServerClient;
  token: string;
  signal?: AbortSignal;
}

export const postCodeRequest = async (server: ServerClient, email: string): Promise<void> => {
  await server.send({ method: 'POST', path: '/auth/code', body: { email } });
};

export const postCode = async (server: ServerClient, email: string, code: string): Promise<VerifyResponse> =>
  verifyResponseSchema.parse(
    await server.send({ method: 'POST', path: '/auth/verify', body: { email, code } }),
  );

export const postSignOut = async ({ server, ...options }: ServerSession): Promise<void> => {
  await server.send({ method: 'POST', path: '/auth/sign-out', ...options });
};

export const deleteRemoteAccount = async ({ server, ...options }: ServerSession): Promise<void> => {
  await server.send({ method: 'DELETE', path: '/account', ...options });
};

export const getLocationChanges = async (
  { server, ...options }: ServerSession,
  since: number,
): Promise<PullResponse> =>
  pullResponseSchema.parse(
    await server.send({ method: 'GET', path: '/locations', query: { since }, ...options }),
  );

export const putLocation = async (
  { server, ...options }: ServerSession,
  id: string,
  body: PushRequest,
): Promise<PushResponse> =>
  pushResponseSchema.parse(await server.send({ method: 'PUT', path: `/locations/${id}`, body, ...options }));

export const getPlaces = async (
  server: ServerClient,
  query: string,
  signal: AbortSignal,
): Promise<PlaceResult[]> =>
  placeResultsSchema.parse(
    await server.send({ method: 'GET', path: '/geocode', query: { q: query }, signal }),
  ).results;
