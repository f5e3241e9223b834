import {
  accuratePositionSchema,
  createdReportSchema,
  createReportSchema,
  reportDetailsSchema,
} from '@curbloop/domain/map/reports.js';
import { idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeOwnReport, serializeReport } from '../../serializers/reports.js';
import { createReport, getLiveReport } from '../../services/map/reports.js';
import { recordReportOutcome } from '../../services/parking/outcomes.js';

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
      return { ...serializeOwnReport(report), ...reward };
    },
  },
  {
    method: 'get',
    path: '/reports/:id',
    summary: 'Get a live report. Only its author gets userId, flags and hidden',
    access: 'user',
    params: idParamsSchema,
    response: reportDetailsSchema,
    async handle(context, { user, params }) {
      const report = await getLiveReport(context, params.id);
      return report.userId === user.id ? serializeOwnReport(report) : serializeReport(report);
    },
  },
  {
    method: 'post',
    path: '/reports/:id/outcomes',
    summary: 'Use up one space of an empty-spot report, after parking there or finding it taken',
    access: 'user',
    params: idParamsSchema,
    body: accuratePositionSchema,
    status: 204,
    handle: (context, { user, params, body }) =>
      recordReportOutcome(context, user, params.id, body),
  },
];
