import { existsSync } from 'node:fs';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { createServer } from './create-server';
import { createAccountEntitlement } from './forecast/entitlement';
import { loadGeocoder } from './geocoder/load-geocoder';
import { createSmtpMailer } from './mail/smtp-mailer';
import { connectDatabase } from './postgres/database';
import { migrateDatabase } from './postgres/migrate';
import { createPostgresRepositories } from './postgres/postgres-repositories';

/** Applies migrations and listens. Closing the result also closes its database connections. */
export const startServer = async (config: ServerConfig): Promise<FastifyInstance> => {
  const hasWebExport = existsSync(path.join(config.WEB_DIRECTORY, 'index.html'));
  const database = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, (error) =>
    server.log.warn({ err: error }, 'Database connection lost'),
  );
  const repositories = createPostgresRepositories(database);
  const server = await createServer(
    {
      repositories,
      findSubscription: createAccountEntitlement(repositories, Date.now),
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      geocoder: await loadGeocoder(config.GEONAMES_FILE),
      getNowMs: Date.now,
    },
    {
      authSecret: config.AUTH_SECRET,
      trustedProxies: config.TRUSTED_PROXIES,
      corsOrigins: config.CORS_ORIGINS,
      mapTileOrigins: config.MAP_TILE_ORIGINS,
      webDirectory: hasWebExport ? path.resolve(config.WEB_DIRECTORY) : undefined,
      rateLimits: { signInsPerHour: config.SIGN_INS_PER_HOUR, searchesPerMinute: config.SEARCHES_PER_MINUTE },
      shouldPrerenderLayers: true,
      log: { level: config.LOG_LEVEL },
    },
  );
  server.addHook('onClose', () => database.destroy());
  if (!hasWebExport) server.log.warn('WEB_DIRECTORY has no index.html, so only the API is served');

  try {
    await migrateDatabase(database);
    await server.listen({ port: config.PORT, host: config.HOST });
    return server;
  } catch (error) {
    await server.close();
    throw error;
  }
};
