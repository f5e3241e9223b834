import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTestUser, startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function runGrantAdmin(authSubject) {
  const scriptPath = fileURLToPath(new URL('../../commands/grantAdmin.js', import.meta.url));
  const env = { ...process.env, DATABASE_URL: server.context.config.databaseUrl };
  return promisify(execFile)(process.execPath, [scriptPath, authSubject], { env });
}

describe('PATCH /me', () => {
  it('saves a trimmed display name', async () => {
    const user = await createTestUser();

    await user.patch('/me', { displayName: '  Night Owl ' });

    assert.equal((await user.get('/me')).body.displayName, 'Night Owl');
  });

  it('ignores role', async () => {
    const user = await createTestUser();

    const { body } = await user.patch('/me', { role: 'admin' });

    assert.equal(body.role, 'user');
  });
});

describe('grant-admin', () => {
  it('makes the user an admin', async () => {
    const user = await createTestUser();

    await runGrantAdmin(user.getSession().user.authSubject);

    assert.equal((await user.get('/me')).body.role, 'admin');
  });

  it('fails for an unknown subject', async () => {
    await assert.rejects(runGrantAdmin('unknown'), /no user has authSubject unknown/);
  });
});
