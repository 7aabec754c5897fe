import type { FastifyRequest } from 'fastify';

import type { Subscription } from '@/domain/forecast/protocol';

import type { Geocoder } from './geocoder/geocoder';
import type { LogOptions } from './http/logging';
import type { Mailer } from './mail/mailer';
import type { Repositories } from './repositories/repositories';

/** Decides who may read the forecast. Nothing that a client sends about its own status is read. */
export type FindSubscription = (request: FastifyRequest) => Promise<Subscription>;

/** Every boundary of the server. An entry point supplies real adapters or stand-ins. */
export interface ServerDependencies {
  repositories: Repositories;
  mailer: Mailer;
  geocoder: Geocoder;
  findSubscription: FindSubscription;
  getNowMs: () => number;
}

/** Requests per IP address, counted by each instance. */
export interface RateLimits {
  signInsPerHour: number;
  searchesPerMinute: number;
}

export interface ServerOptions {
  authSecret: string;
  rateLimits: RateLimits;
  log: LogOptions;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is accepted. */
  trustedProxies?: string[];
  /** Origins, other than the server's own, whose pages may call the API. */
  corsOrigins?: (string | RegExp)[];
  /** Tile servers that the web companion may reach, in addition to Mapbox and OpenStreetMap. */
  mapTileOrigins?: string[];
  /** The absolute path of the web export. Without it only the API is served. */
  webDirectory?: string;
  /** Renders forecast layers in the background. Otherwise the first request for a layer renders it. */
  shouldPrerenderLayers?: boolean;
}

export type ServerContext = ServerDependencies & ServerOptions;
