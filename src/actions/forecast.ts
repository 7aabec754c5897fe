import {
  type ForecastLayer,
  forecastLayerSchema,
  type PinForecast,
  pinForecastSchema,
} from '@/domain/forecast/protocol';
import type { ForecastRegionId } from '@/domain/forecast/regions';
import type { SunEventKey } from '@/domain/forecast/sun-events';
import type { Coordinates } from '@/domain/types';
import { ServerError, type ServerRequest } from '@/services/server-client';
import type { Services } from '@/services/services';
import { useAccountStore } from '@/stores/account.store';

import { refreshSubscription } from './subscription';

type ForecastServices = Pick<Services, 'server' | 'billing'>;

const sendForecastRequest = async (
  services: ForecastServices,
  request: Pick<ServerRequest, 'path' | 'query' | 'signal'>,
): Promise<unknown> => {
  if (!services.server) throw new ServerError(null);
  try {
    return await services.server.send({
      ...request,
      method: 'GET',
      token: useAccountStore.getState().token ?? undefined,
    });
  } catch (error) {
    // The server decides. After a refusal the stored status is out of date.
    if (error instanceof ServerError && (error.status === 401 || error.status === 403))
      await refreshSubscription(services);
    throw error;
  }
};

/** Sends the pin rounded to about 100 m, which is far finer than the cloud grid. */
export const fetchPinForecast = async (
  services: ForecastServices,
  { lat, lon }: Coordinates,
  signal: AbortSignal,
): Promise<PinForecast> =>
  pinForecastSchema.parse(
    await sendForecastRequest(services, {
      path: '/forecast/scores',
      query: { lat: lat.toFixed(3), lon: lon.toFixed(3) },
      signal,
    }),
  );

export const fetchForecastLayer = async (
  services: ForecastServices,
  region: ForecastRegionId,
  { kind, date }: SunEventKey,
  signal: AbortSignal,
): Promise<ForecastLayer> =>
  forecastLayerSchema.parse(
    await sendForecastRequest(services, { path: '/forecast/layer', query: { region, kind, date }, signal }),
  );
