import {
  createVehicleSchema,
  updateVehicleSchema,
  vehicleSchema,
} from '@curbloop/domain/offers/vehicles.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../../serializers/lists.js';
import { serializeVehicle } from '../../serializers/vehicles.js';
import {
  addVehicle,
  editVehicle,
  listVehicles,
  removeVehicle,
} from '../../services/offers/vehicles.js';

export const vehicleRoutes = [
  {
    method: 'get',
    path: '/vehicles',
    summary: "List the user's vehicles, the default first",
    access: 'user',
    response: createListSchema(vehicleSchema),
    async handle(context, { user }) {
      return serializeList(await listVehicles(context, user), serializeVehicle);
    },
  },
  {
    method: 'post',
    path: '/vehicles',
    summary: 'Add a vehicle',
    access: 'user',
    body: createVehicleSchema,
    status: 201,
    response: vehicleSchema,
    async handle(context, { user, body }) {
      return serializeVehicle(await addVehicle(context, user, body));
    },
  },
  {
    method: 'patch',
    path: '/vehicles/:id',
    summary: 'Edit a vehicle or make it the default',
    access: 'user',
    params: idParamsSchema,
    body: updateVehicleSchema,
    response: vehicleSchema,
    async handle(context, { user, params, body }) {
      return serializeVehicle(await editVehicle(context, user, params.id, body));
    },
  },
  {
    method: 'delete',
    path: '/vehicles/:id',
    summary: 'Delete a vehicle',
    access: 'user',
    allowsSuspended: true,
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => removeVehicle(context, user, params.id),
  },
];
