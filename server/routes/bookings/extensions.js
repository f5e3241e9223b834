import {
  bookingSchema,
  createExtensionSchema,
  extensionOptionSchema,
} from '@curbloop/domain/rentals/bookings.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeBooking, serializeExtensionOption } from '../../serializers/bookings/bookings.js';
import { serializeList } from '../../serializers/lists.js';
import {
  cancelExtension,
  createExtension,
  listExtensionOptions,
} from '../../services/bookings/extensions.js';

export const extensionRoutes = [
  {
    method: 'get',
    path: '/bookings/:id/extension-options',
    summary: 'List the extensions that are free, with their prices',
    access: 'user',
    params: idParamsSchema,
    response: createListSchema(extensionOptionSchema),
    async handle(context, { user, params }) {
      const items = await listExtensionOptions(context, user, params.id);
      return serializeList({ items }, serializeExtensionOption);
    },
  },
  {
    method: 'post',
    path: '/bookings/:id/extension',
    summary: 'Hold extra time after a booking until it is paid for',
    access: 'user',
    params: idParamsSchema,
    body: createExtensionSchema,
    status: 201,
    response: bookingSchema,
    async handle(context, { user, params, body }) {
      const booking = await createExtension(context, user, params.id, body);
      return serializeBooking(booking, user, context.clock.now());
    },
  },
  {
    method: 'delete',
    path: '/bookings/:id/extension',
    summary: 'Give up an unpaid extension',
    access: 'user',
    allowsSuspended: true,
    params: idParamsSchema,
    response: bookingSchema,
    async handle(context, { user, params }) {
      const booking = await cancelExtension(context, user, params.id);
      return serializeBooking(booking, user, context.clock.now());
    },
  },
];
