import { dailyQuotasSchema } from '@curbloop/domain/community/quotas.js';
import {
  partnerSchema,
  redeemVoucherSchema,
  voucherSchema,
} from '@curbloop/domain/community/vouchers.js';
import { createListSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializePartner, serializeVoucher } from '../../serializers/community/vouchers.js';
import { serializeList } from '../../serializers/lists.js';
import { listActivePartners } from '../../services/community/partners.js';
import { getDailyQuotas } from '../../services/community/quotas.js';
import { listVouchers, redeemVoucher } from '../../services/community/vouchers.js';

export const walletRoutes = [
  {
    method: 'get',
    path: '/me/daily-quotas',
    summary: 'Get the number of awards that the user can still earn today',
    access: 'user',
    response: dailyQuotasSchema,
    handle: (context, { user }) => getDailyQuotas(context, user.id),
  },
  {
    method: 'get',
    path: '/partners',
    summary: 'List the partner lots that offer vouchers, cheapest first',
    access: 'token',
    response: createListSchema(partnerSchema),
    async handle(context) {
      return serializeList(await listActivePartners(context), serializePartner);
    },
  },
  {
    method: 'post',
    path: '/vouchers',
    summary: "Spend points on one of a partner's codes",
    access: 'user',
    body: redeemVoucherSchema,
    status: 201,
    response: voucherSchema,
    async handle(context, { user, body }) {
      return serializeVoucher(await redeemVoucher(context, user, body));
    },
  },
  {
    method: 'get',
    path: '/vouchers',
    summary: "List the user's vouchers, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createListSchema(voucherSchema),
    async handle(context, { user, query }) {
      return serializeList(await listVouchers(context, user, query), serializeVoucher);
    },
  },
];
