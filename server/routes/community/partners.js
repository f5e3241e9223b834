import {
  addCodesSchema,
  addedCodesSchema,
  createPartnerSchema,
  removedCodesSchema,
  staffPartnerSchema,
  updatePartnerSchema,
} from '@curbloop/domain/community/vouchers.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeStaffPartner } from '../../serializers/community/vouchers.js';
import { serializeList } from '../../serializers/lists.js';
import {
  addCodes,
  createPartner,
  editPartner,
  listAllPartners,
  removeUnissuedCodes,
} from '../../services/community/partners.js';

export const partnerRoutes = [
  {
    method: 'get',
    path: '/moderation/partners',
    summary: 'List every partner with its code counts',
    access: 'admin',
    response: createListSchema(staffPartnerSchema),
    async handle(context) {
      return serializeList(await listAllPartners(context), serializeStaffPartner);
    },
  },
  {
    method: 'post',
    path: '/moderation/partners',
    summary: 'Add a partner',
    access: 'admin',
    body: createPartnerSchema,
    status: 201,
    response: staffPartnerSchema,
    async handle(context, { user, body }) {
      return serializeStaffPartner(await createPartner(context, user, body));
    },
  },
  {
    method: 'patch',
    path: '/moderation/partners/:id',
    summary: "Change a partner's terms, or deactivate it",
    access: 'admin',
    params: idParamsSchema,
    body: updatePartnerSchema,
    response: staffPartnerSchema,
    async handle(context, { user, params, body }) {
      return serializeStaffPartner(await editPartner(context, user, params.id, body));
    },
  },
  {
    method: 'post',
    path: '/moderation/partners/:id/codes',
    summary: 'Add pasted voucher codes, skipping duplicates',
    access: 'admin',
    params: idParamsSchema,
    body: addCodesSchema,
    status: 201,
    response: addedCodesSchema,
    handle: (context, { user, params, body }) => addCodes(context, user, params.id, body.codes),
  },
  {
    method: 'delete',
    path: '/moderation/partners/:id/codes',
    summary: "Remove the partner's codes that nobody has redeemed",
    access: 'admin',
    params: idParamsSchema,
    response: removedCodesSchema,
    handle: (context, { user, params }) => removeUnissuedCodes(context, user, params.id),
  },
];
