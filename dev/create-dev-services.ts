import { readAppConfig } from '@/services/app-config';
import { createServices } from '@/services/create-services';
import { createElevationService } from '@/services/elevation.service';
import { decodePng } from '@/services/png-codec';
import { createServerClient } from '@/services/server-client';
import type { Services } from '@/services/services';
import { createTerrainTileLoader } from '@/services/terrain-tile-loader';

import { createSimulatedAr } from './ar/simulated-ar';
import { createFakeBillingService } from './forecast/fake-billing.service';
import { chooseSandboxOutcome } from './forecast/SandboxPaymentSheet';
import { getSampleStyleUrls } from './sample-map/sample-style-urls';
import { createSimulatedCompass } from './simulated-compass';
import { createSimulatedNotifications } from './simulated-notifications';
import { createSimulatedOfflinePacks } from './simulated-offline-packs';
import { getStandInUrl } from './stand-in-url';

const LAUREBINA = { name: 'Laurebina', lat: 28.0925, lon: 85.3799 };

/** The real services, with stand-ins for those that need an account or a network. */
export const createDevServices = (): Services => {
  const standInUrl = getStandInUrl();
  const config = { ...readAppConfig(), serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || standInUrl };
  const services = createServices(config);
  return {
    ...services,
    ar: services.ar ?? createSimulatedAr(),
    billing: createFakeBillingService({
      chooseOutcome: chooseSandboxOutcome,
      notifyServer: (body) =>
        createServerClient(standInUrl).send({ method: 'PUT', path: '/sandbox/subscription', body }),
    }),
    compass: services.compass ?? createSimulatedCompass(),
    notifications: services.notifications ?? createSimulatedNotifications(),
    offlinePacks: services.offlinePacks ?? createSimulatedOfflinePacks(),
    elevation: config.mapboxToken
      ? services.elevation
      : createElevationService(
          createTerrainTileLoader({ apiUrl: standInUrl, accessToken: 'sample', decodePng }),
        ),
    getInitialPlace: () => LAUREBINA,
    map: config.mapboxToken ? services.map : { ...services.map, styleUrls: getSampleStyleUrls(standInUrl) },
  };
};
