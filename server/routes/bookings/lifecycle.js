import {
  bookingListQuerySchema,
  bookingSchema,
  cancelBookingSchema,
  createBookingSchema,
  quoteRequestSchema,
  quoteSchema,
} from '@curbloop/domain/rentals/bookings.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeBooking, serializeQuote } from '../../serializers/bookings/bookings.js';
import { serializeList } from '../../serializers/lists.js';
import { cancelBooking } from '../../services/bookings/cancellation.js';
import { createBooking, quoteBooking } from '../../services/bookings/creation.js';
import { getBooking, listBookings } from '../../services/bookings/reads.js';

function createListRoute({ path, role, summary }) {
  return {
    method: 'get',
    path,
    summary,
    access: 'user',
    query: bookingListQuerySchema,
    response: createListSchema(bookingSchema),
    async handle(context, { user, query }) {
      const page = await listBookings(context, user, role, query);
      return serializeList(page, (booking) => serializeBooking(booking, user, context.clock.now()));
    },
  };
}

export const lifecycleRoutes = [
  {
    method: 'post',
    path: '/bookings/quote',
    summary: 'Check and price a booking without holding it',
    access: 'user',
    body: quoteRequestSchema,
    response: quoteSchema,
    async handle(context, { user, body }) {
      return serializeQuote(await quoteBooking(context, user, body));
    },
  },
  {
    method: 'post',
    path: '/bookings',
    summary: 'Hold a slot until it is paid for',
    access: 'user',
    body: createBookingSchema,
    status: 201,
    response: bookingSchema,
    async handle(context, { user, body }) {
      return serializeBooking(await createBooking(context, user, body), user, context.clock.now());
    },
  },
  createListRoute({ path: '/bookings', role: 'driver', summary: "List the driver's bookings" }),
  createListRoute({
    path: '/host/bookings',
    role: 'host',
    summary: "List the paid bookings at the host's listings",
  }),
  {
    method: 'get',
    path: '/bookings/:id',
    summary: 'Get a booking, after asking the processor about a pending charge',
    access: 'user',
    params: idParamsSchema,
    response: bookingSchema,
    async handle(context, { user, params }) {
      const booking = await getBooking(context, user, params.id);
      return serializeBooking(booking, user, context.clock.now());
    },
  },
  {
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking as its driver or its host',
    access: 'user',
    allowsSuspended: true,
    params: idParamsSchema,
    body: cancelBookingSchema,
    response: bookingSchema,
    async handle(context, { user, params, body }) {
      const booking = await cancelBooking(context, user, params.id, body);
      return serializeBooking(booking, user, context.clock.now());
    },
  },
];
