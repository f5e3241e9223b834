import {
  caseDetailsSchema,
  caseSchema,
  createFlagSchema,
  flagSchema,
  staffNoteSchema,
} from '@curbloop/domain/moderation/flags.js';
import { createListSchema, idParamsSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../../serializers/lists.js';
import {
  serializeCase,
  serializeCaseDetails,
  serializeFlag,
} from '../../serializers/moderation.js';
import { decideCase, getCaseDetails, listOpenCases } from '../../services/moderation/cases.js';
import { createFlag } from '../../services/moderation/flags.js';

function createCaseDecisionRoute(action, summary) {
  return {
    method: 'post',
    path: `/moderation/cases/:id/${action}`,
    summary,
    access: 'admin',
    params: idParamsSchema,
    body: staffNoteSchema,
    response: caseSchema,
    async handle(context, { user, params, body }) {
      return serializeCase(await decideCase(context, user, params.id, { ...body, action }));
    },
  };
}

export const flagRoutes = [
  {
    method: 'post',
    path: '/flags',
    summary: 'Flag a report, Parking Info item, listing or offer',
    access: 'user',
    body: createFlagSchema,
    status: 201,
    response: flagSchema,
    async handle(context, { user, body }) {
      return serializeFlag(await createFlag(context, user, body), body.targetType);
    },
  },
  {
    method: 'get',
    path: '/moderation/cases',
    summary: 'List the flagged items that await a decision, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createListSchema(caseSchema),
    async handle(context, { query }) {
      return serializeList(await listOpenCases(context, query), serializeCase);
    },
  },
  {
    method: 'get',
    path: '/moderation/cases/:id',
    summary: 'Get a flagged item and its flags',
    access: 'admin',
    params: idParamsSchema,
    response: caseDetailsSchema,
    async handle(context, { params }) {
      return serializeCaseDetails(await getCaseDetails(context, params.id));
    },
  },
  createCaseDecisionRoute('restore', 'Keep a flagged item, and stop counting its flags'),
  createCaseDecisionRoute('remove', 'Remove a flagged item, and reverse its award'),
];
