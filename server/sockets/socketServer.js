import { countCells, listCells, ZONE_PRECISION } from '@curbloop/domain/map/cells.js';
import { bboxQuerySchema } from '@curbloop/domain/schemas.js';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { verifyAccessToken } from '../services/accounts/accessTokens.js';
import { getSessionUser } from '../services/accounts/sessions.js';
import { getCellRoom, getSessionRoom, getUserRoom } from '../services/events.js';
import { pushToLocalRecipients } from '../services/notifications/push.js';

const MAX_WATCHED_CELLS = 64;
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export function createSocketServer(pool, logger) {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
    }),
  });
}

/** The rooms of the smallest cells that cover `bbox` within `MAX_WATCHED_CELLS`. */
function listViewportRooms(bbox) {
  let precision = ZONE_PRECISION;
  while (countCells(bbox, precision) > MAX_WATCHED_CELLS) precision -= 1;
  return listCells(bbox, precision).map(getCellRoom);
}

function handleConnection(socket) {
  let viewportRooms = [];
  socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);

  socket.on('watchViewport', (bboxText, acknowledge) => {
    const { success: isWatching, data: bbox } = bboxQuerySchema.safeParse(bboxText);
    viewportRooms.forEach((room) => socket.leave(room));
    viewportRooms = isWatching ? listViewportRooms(bbox) : [];
    socket.join(viewportRooms);
    if (typeof acknowledge === 'function') acknowledge({ isWatching });
  });
}

export function registerSocketHandlers(context) {
  context.io.use(async function authenticateSocket(socket, next) {
    try {
      const claims = verifyAccessToken(context, socket.handshake.auth.token);
      const { recipientNumber } = await getSessionUser(context, claims.sessionId);
      socket.data = { ...claims, recipientNumber };
      next();
    } catch (error) {
      next(new Error(error.status === 401 ? error.code : 'service_unavailable'));
    }
  });
  context.io.on('connection', handleConnection);
  context.io.on('pushToLocalRecipients', (notificationId) =>
    pushToLocalRecipients(context, notificationId).catch((error) =>
      context.logger.warn({ err: error, notificationId }, 'push failed'),
    ),
  );
}
