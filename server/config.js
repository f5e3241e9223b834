import { createSecretKey } from 'node:crypto';
import path from 'node:path';
import { coordinatesQuerySchema } from '@curbloop/domain/schemas.js';
import { HOUR_MS, SECOND_MS } from '@curbloop/domain/time.js';
import currencyCodes from 'currency-codes';
import { IANAZone } from 'luxon';
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

export class ConfigError extends Error {}

const secretSchema = z
  .string()
  .min(MIN_SECRET_LENGTH)
  .refine(
    (secret) => new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
    'must be random; generate it with `openssl rand -hex 32`',
  );
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const portSchema = z.coerce.number().int().min(0).max(65535);
const countSchema = z.coerce.number().int().positive();
const timeoutSchema = countSchema.max(HOUR_MS);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  DATABASE_TIMEOUT_MS: timeoutSchema.default(5 * SECOND_MS),
  DATA_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  SHUTDOWN_TIMEOUT_MS: timeoutSchema.default(30 * SECOND_MS),
  PUBLIC_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  JWT_SECRET: secretSchema,
  OIDC_ISSUER: httpUrlSchema,
  OIDC_ADMIN_URL: httpUrlSchema.optional(),
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: secretSchema,
  CURRENCY: z.string().toUpperCase().refine(currencyCodes.code, 'must be an ISO 4217 code'),
  SERVICE_TIME_ZONE: z.string().refine(IANAZone.isValidZone, 'must be an IANA time zone'),
  MAP_CENTER: coordinatesQuerySchema,
  SWITCH_OFFERS_ENABLED: z.stringbool().default(true),
  HOST_COMMISSION_PERCENT: z.coerce.number().min(0).max(100).default(0),
  READS_PER_MINUTE: countSchema.default(1200),
  WRITES_PER_MINUTE: countSchema.default(240),
});

function parseEnvironment(schema, environment) {
  // An environment file leaves an unused variable empty rather than unset.
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
  throw new ConfigError(lines.join('\n'));
}

/**
 * Reads only the named variables, for a command that does not start the server.
 *
 * @throws {ConfigError} Names each missing or invalid variable, and never its value.
 */
export function loadSettings(environment, names) {
  const mask = Object.fromEntries(names.map((name) => [name, true]));
  return parseEnvironment(settingsSchema.pick(mask), environment);
}

/** @throws {ConfigError} Names each missing or invalid variable, and never its value. */
export function loadConfig(environment) {
  const settings = parseEnvironment(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    dataDirectory: settings.DATA_DIRECTORY,
    port: settings.PORT,
    metricsPort: settings.METRICS_PORT,
    shutdownTimeoutMs: settings.SHUTDOWN_TIMEOUT_MS,
    publicUrl: settings.PUBLIC_URL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    // jsonwebtoken parses a string secret on every call; a KeyObject is parsed once.
    signingKey: createSecretKey(settings.JWT_SECRET, 'utf8'),
    oidc: {
      issuer: settings.OIDC_ISSUER,
      adminUrl:
        settings.OIDC_ADMIN_URL ?? settings.OIDC_ISSUER.replace('/realms/', '/admin/realms/'),
      clientId: settings.OIDC_CLIENT_ID,
      clientSecret: settings.OIDC_CLIENT_SECRET,
    },
    currency: settings.CURRENCY,
    serviceTimeZone: settings.SERVICE_TIME_ZONE,
    mapCenter: settings.MAP_CENTER,
    switchOffersEnabled: settings.SWITCH_OFFERS_ENABLED,
    hostCommissionPercent: settings.HOST_COMMISSION_PERCENT,
    readsPerMinute: settings.READS_PER_MINUTE,
    writesPerMinute: settings.WRITES_PER_MINUTE,
  };
}
