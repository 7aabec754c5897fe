import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const MAP_ORIGINS = [
  'https://api.mapbox.com',
  'https://*.tiles.mapbox.com',
  'https://events.mapbox.com',
  'https://tile.openstreetmap.org',
];

export const registerSecurityHeaders = async (
  server: FastifyInstance,
  mapTileOrigins: string[],
): Promise<void> => {
  const resourceSources = ["'self'", 'blob:', 'data:', ...MAP_ORIGINS, ...mapTileOrigins];
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite and CanvasKit are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // mapbox-gl starts its workers from a blob.
        workerSrc: ["'self'", 'blob:'],
        // react-native-web and expo-font insert style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: resourceSources,
        connectSrc: resourceSources,
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // OpenStreetMap and URL-restricted Mapbox tokens need the origin. The path would reveal a plan link.
    referrerPolicy: { policy: 'strict-origin' },
  });
};
