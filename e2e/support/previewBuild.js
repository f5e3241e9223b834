import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';

const previewDirectory = path.join(import.meta.dirname, '../../dev/preview');

/** Bundles the browser preview and serves it on a free port. */
export async function servePreviewBuild() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: previewDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const root = path.join(previewDirectory, 'dist');
  const httpServer = express()
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return { url: `http://127.0.0.1:${httpServer.address().port}`, close: () => httpServer.close() };
}
