import {
  createListingSchema,
  hostListingSchema,
  hostTermsSchema,
  listingSchema,
  updateBlockedDatesSchema,
  updateListingSchema,
} from '@curbloop/domain/rentals/listings.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeHostListing, serializeListing } from '../../serializers/listings.js';
import { serializeList } from '../../serializers/lists.js';
import { getListingForViewer } from '../../services/listings/access.js';
import {
  createListing,
  deleteListing,
  editListing,
  getHostTerms,
  listHostListings,
  setBlockedDates,
  setListingPaused,
} from '../../services/listings/listings.js';

export const hostListingRoutes = [
  {
    method: 'post',
    path: '/listings',
    summary: 'Submit a listing for verification',
    access: 'user',
    body: createListingSchema,
    status: 201,
    response: hostListingSchema,
    async handle(context, { user, body }) {
      return serializeHostListing(await createListing(context, user, body));
    },
  },
  {
    method: 'get',
    path: '/listings/:id',
    summary: 'Get a listing as this viewer may see it',
    access: 'user',
    params: idParamsSchema,
    response: listingSchema,
    async handle(context, { user, params }) {
      const { listing, access } = await getListingForViewer(context, user, params.id);
      return serializeListing(listing, access);
    },
  },
  {
    method: 'patch',
    path: '/listings/:id',
    summary: 'Edit or resubmit a listing',
    access: 'user',
    params: idParamsSchema,
    body: updateListingSchema,
    response: hostListingSchema,
    async handle(context, { user, params, body }) {
      return serializeHostListing(await editListing(context, user, params.id, body));
    },
  },
  {
    method: 'delete',
    path: '/listings/:id',
    summary: 'Erase a listing that has no unfinished bookings',
    access: 'user',
    allowsSuspended: true,
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => deleteListing(context, user, params.id),
  },
  {
    method: 'post',
    path: '/listings/:id/pause',
    summary: 'Stop new bookings of a listing',
    access: 'user',
    allowsSuspended: true,
    params: idParamsSchema,
    response: hostListingSchema,
    async handle(context, { user, params }) {
      return serializeHostListing(await setListingPaused(context, user, params.id, true));
    },
  },
  {
    method: 'post',
    path: '/listings/:id/resume',
    summary: 'Publish a paused listing again',
    access: 'user',
    params: idParamsSchema,
    response: hostListingSchema,
    async handle(context, { user, params }) {
      return serializeHostListing(await setListingPaused(context, user, params.id, false));
    },
  },
  {
    method: 'put',
    path: '/listings/:id/blocked-dates',
    summary: 'Replace the dates on which a listing takes no new bookings',
    access: 'user',
    params: idParamsSchema,
    body: updateBlockedDatesSchema,
    response: hostListingSchema,
    async handle(context, { user, params, body }) {
      return serializeHostListing(
        await setBlockedDates(context, user, params.id, body.blockedDates),
      );
    },
  },
  {
    method: 'get',
    path: '/me/listings',
    summary: "List the user's own listings, newest first",
    access: 'user',
    response: createListSchema(hostListingSchema),
    async handle(context, { user }) {
      return serializeList(await listHostListings(context, user), serializeHostListing);
    },
  },
  {
    method: 'get',
    path: '/host/terms',
    summary: 'Get the lowest hourly price and the commission on earnings',
    access: 'token',
    response: hostTermsSchema,
    handle: (context) => getHostTerms(context),
  },
];
