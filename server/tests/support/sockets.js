import { openSocket } from '@curbloop/dev/socketClient.js';
import { onTestFinished } from 'vitest';
import { getTestServer } from './testServer.js';

/** Connects as `user` until the test ends. Rejects if the server refuses the connection. */
export async function connectSocket(user, url = getTestServer().url) {
  const socket = await openSocket(url, user.getSession().accessToken);
  onTestFinished(() => socket.close());
  return socket;
}

export function waitForChange(socket, topic) {
  return new Promise((resolve) => {
    socket.on('changed', (event) => event.topic === topic && resolve(event));
  });
}
