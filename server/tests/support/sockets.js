import { io } from 'socket.io-client';
import { getTestServer } from './testServer.js';

/** Connects as `user` until the test ends. Rejects if the server refuses the connection. */
export function connectSocket(testContext, user, url = getTestServer().url) {
  const socket = io(url, {
    auth: { token: user.getSession().accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  testContext.after(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForChange(socket, topic) {
  return new Promise((resolve) => {
    socket.on('changed', (event) => event.topic === topic && resolve(event));
  });
}
