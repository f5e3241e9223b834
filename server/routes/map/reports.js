import {
  createdReportSchema,
  createReportSchema,
  reportSchema,
} from '@curbloop/domain/map/reports.js';
import { idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeReport } from '../../serializers/reports.js';
import { createReport, getLiveReport } from '../../services/map/reports.js';

export const reportRoutes = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Post a parking report',
    access: 'user',
    body: createReportSchema,
    status: 201,
    response: createdReportSchema,
    async handle(context, { user, body }) {
      const { report, reward } = await createReport(context, user, body);
      return { ...serializeReport(report), ...reward };
    },
  },
  {
    method: 'get',
    path: '/reports/:id',
    summary: 'Get a live report',
    access: 'token',
    params: idParamsSchema,
    response: reportSchema,
    async handle(context, { params }) {
      return serializeReport(await getLiveReport(context, params.id));
    },
  },
];
