import {
  createdParkingInfoSchema,
  createParkingInfoSchema,
  parkingInfoSchema,
  updateParkingInfoSchema,
} from '@curbloop/domain/community/parkingInfo.js';
import { createListSchema, idParamsSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeParkingInfo } from '../../serializers/community/parkingInfo.js';
import { serializeList } from '../../serializers/lists.js';
import {
  createParkingInfo,
  deleteOwnParkingInfo,
  editParkingInfo,
  getVisibleParkingInfo,
  listOwnParkingInfo,
} from '../../services/community/parkingInfo.js';

export const parkingInfoRoutes = [
  {
    method: 'post',
    path: '/parking-info',
    summary: 'Add a Parking Info item',
    access: 'user',
    body: createParkingInfoSchema,
    status: 201,
    response: createdParkingInfoSchema,
    async handle(context, { user, body }) {
      const { item, pointsEarned } = await createParkingInfo(context, user, body);
      return { ...serializeParkingInfo(item, user), pointsEarned };
    },
  },
  {
    method: 'get',
    path: '/me/parking-info',
    summary: "List the user's Parking Info items, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createListSchema(parkingInfoSchema),
    async handle(context, { user, query }) {
      const page = await listOwnParkingInfo(context, user, query);
      return serializeList(page, (item) => serializeParkingInfo(item, user));
    },
  },
  {
    method: 'get',
    path: '/parking-info/:id',
    summary: 'Get a Parking Info item',
    access: 'user',
    params: idParamsSchema,
    response: parkingInfoSchema,
    async handle(context, { user, params }) {
      return serializeParkingInfo(await getVisibleParkingInfo(context, user, params.id), user);
    },
  },
  {
    method: 'patch',
    path: '/parking-info/:id',
    summary: "Edit one of the user's Parking Info items",
    access: 'user',
    params: idParamsSchema,
    body: updateParkingInfoSchema,
    response: parkingInfoSchema,
    async handle(context, { user, params, body }) {
      return serializeParkingInfo(await editParkingInfo(context, user, params.id, body), user);
    },
  },
  {
    method: 'delete',
    path: '/parking-info/:id',
    summary: "Delete one of the user's Parking Info items, and reverse its award",
    access: 'user',
    allowsSuspended: true,
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => deleteOwnParkingInfo(context, user, params.id),
  },
];
