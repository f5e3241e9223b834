import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/tests/**/*.test.js'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/tests/**/*.test.js'],
          globalSetup: 'server/tests/support/globalSetup.js',
        },
      },
    ],
    // Each worker's servers can open about 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // A worker loads the server's modules once for all of its files, so each test undoes its stubs.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // Node loads everything outside tests/ untransformed, as it does in production.
    server: { deps: { external: [/^(?!.*\/(domain|server)\/tests\/)/] } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
