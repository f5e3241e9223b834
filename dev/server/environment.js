import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { ConfigError } from '@curbloop/server/config.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/curbloop_dev';

export const DEFAULT_ENVIRONMENT = {
  PORT: '3000',
  DATA_DIRECTORY: fileURLToPath(new URL('../../.data', import.meta.url)),
  LOG_LEVEL: 'warn',
  JWT_SECRET: 'development-only-jwt-secret-0123456789',
  OIDC_CLIENT_ID: 'curbloop',
  OIDC_CLIENT_SECRET: 'development-only-client-secret-0123456789',
  CURRENCY: 'USD',
  SERVICE_TIME_ZONE: 'America/New_York',
  MAP_CENTER: '39.9612,-82.9988',
  // Load tools read the map with a few logins.
  READS_PER_MINUTE: '1000000',
};

/** `DATABASE_URL` or its default. As in psql, the role defaults to the operating system user. */
export function getDatabaseUrl() {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url?.protocol.startsWith('postgres')) {
    throw new ConfigError(
      'DATABASE_URL must have the form postgres://user:password@host:port/name',
    );
  }
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}
