import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, it } from 'node:test';
import getPort from 'get-port';
import { findFreeDevPorts } from './support/devCommand.js';
import { runCommand } from './support/processes.js';

async function runDevCommand(settings) {
  return runCommand('node', ['dev/start.js'], {
    env: { ...(await findFreeDevPorts()), ...settings },
  });
}

describe('npm run dev stops with one line that', () => {
  it('names the variable of a port that is in use', async (testContext) => {
    const otherServer = createServer().listen(0);
    await once(otherServer, 'listening');
    testContext.after(() => otherServer.close());

    await assert.rejects(runDevCommand({ METRO_PORT: otherServer.address().port }), {
      code: 1,
      stderr: /^Cannot listen on port \d+ .* METRO_PORT\n$/,
    });
  });

  it('names the host of an unreachable database', async () => {
    const databaseUrl = `postgres://127.0.0.1:${await getPort()}/curbloop_dev`;

    await assert.rejects(runDevCommand({ DATABASE_URL: databaseUrl }), {
      code: 1,
      stderr: /^Cannot use PostgreSQL at 127\.0\.0\.1:\d+ .* DATABASE_URL\n$/,
    });
  });
});
