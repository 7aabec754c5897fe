import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

export const DEFAULT_RATE_LIMITS = { signInsPerHour: 300, searchesPerMinute: 1200 };

const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const countSchema = z.coerce.number().int().positive();
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP or CIDR');

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('Required').includes('@', 'Expected an email address'),
  AUTH_SECRET: z.string('Required').min(MIN_AUTH_SECRET_LENGTH),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxyAddressSchema)).default([]),
  CORS_ORIGINS: listSchema.pipe(z.array(z.url())).default([]),
  MAP_TILE_ORIGINS: listSchema.pipe(z.array(z.url())).default([]),
  WEB_DIRECTORY: z.string().default(path.resolve(__dirname, '../dist')),
  GEONAMES_FILE: z.string().refine(existsSync, 'Expected the path of an existing file').optional(),
  DATABASE_POOL_SIZE: countSchema.default(10),
  SIGN_INS_PER_HOUR: countSchema.default(DEFAULT_RATE_LIMITS.signInsPerHour),
  SEARCHES_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMITS.searchesPerMinute),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

/** Throws an error that names every invalid variable, without its value. An empty variable counts as unset. */
export const readServerConfig = (environment: Record<string, string | undefined>): ServerConfig => {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid server settings (see docs/server.md):\n${problems.join('\n')}`);
};
