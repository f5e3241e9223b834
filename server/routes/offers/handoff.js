import {
  createMessageSchema,
  messageSchema,
  offerSchema,
  positionResultSchema,
  reportSpotGoneSchema,
} from '@curbloop/domain/offers/schemas.js';
import { idParamsSchema, positionSchema } from '@curbloop/domain/schemas.js';
import {
  serializeMessage,
  serializeOffer,
  serializePositionResult,
} from '../../serializers/offers.js';
import { reportSpotGone, sendMessage } from '../../services/offers/messages.js';
import { updateSeekerPosition } from '../../services/offers/progress.js';

export const handoffRoutes = [
  {
    method: 'put',
    path: '/offers/:id/position',
    summary: "Update the seeker's position and get the remaining distance and ETA",
    access: 'user',
    isLongRunning: true,
    params: idParamsSchema,
    body: positionSchema,
    response: positionResultSchema,
    async handle(context, { user, params, body }) {
      return serializePositionResult(await updateSeekerPosition(context, user, params.id, body));
    },
  },
  {
    method: 'post',
    path: '/offers/:id/messages',
    summary: 'Send a quick message to the other party',
    access: 'user',
    params: idParamsSchema,
    body: createMessageSchema,
    status: 201,
    response: messageSchema,
    async handle(context, { user, params, body }) {
      return serializeMessage(await sendMessage(context, user, params.id, body));
    },
  },
  {
    method: 'post',
    path: '/offers/:id/spot-gone',
    summary: 'Report, as the seeker, that the spot is gone, and ask the leaver to cancel',
    access: 'user',
    params: idParamsSchema,
    body: reportSpotGoneSchema,
    response: offerSchema,
    async handle(context, { user, params, body }) {
      return serializeOffer(await reportSpotGone(context, user, params.id, body));
    },
  },
];
