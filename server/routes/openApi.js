import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import * as z from 'zod';

const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.looseObject({}).optional(),
    }),
  })
  .meta({ id: 'Error' });

const idempotencyHeaderSchema = z.object({ 'Idempotency-Key': z.string().optional() });

function describeJson(schema) {
  return schema && { content: { 'application/json': { schema } } };
}

function describeRoute({
  method,
  path,
  summary,
  access,
  params,
  query,
  body,
  response,
  status = 200,
}) {
  const isPublic = access === 'public';
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    tags: [path.split('/')[1]],
    security: isPublic ? [] : [{ accessToken: access === 'admin' ? ['admin'] : [] }],
    request: {
      params,
      query,
      headers: isPublic || method === 'get' ? undefined : idempotencyHeaderSchema,
      body: describeJson(body),
    },
    responses: {
      [status]: { description: 'Success', ...describeJson(response) },
      default: { description: 'Failure', ...describeJson(errorSchema) },
    },
  };
}

function generateDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  routes.forEach((route) => registry.registerPath(describeRoute(route)));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Curbloop API', version: '1' },
  });
}

export function createOpenApiRoute(routes) {
  let openApiDocument;
  return {
    method: 'get',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    access: 'public',
    handle: () => (openApiDocument ??= generateDocument(routes)),
  };
}
