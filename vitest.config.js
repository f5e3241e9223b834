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
          setupFiles: 'server/tests/support/setup.js',
        },
      },
    ],
    // These workers' servers share PostgreSQL's default 100 connections with the phone tests'.
    maxWorkers: 2,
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
