import { io } from 'socket.io-client';

/** Connects with an access token, and never reconnects. Rejects if the server refuses. */
export function openSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}
