import { mutationSchema } from '@site-inspection/domain/api/sync';
import { errorResponseSchema } from '@site-inspection/domain/errors';
import { RECORD_SCHEMAS } from '@site-inspection/domain/tables';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { Route } from './route';

const BODY_CONTENT_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  multipart: 'multipart/form-data',
};

export function createOpenApiDocument(routes: readonly Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Site Inspection Photo', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: errorResponseSchema, Mutation: mutationSchema.meta({ unusedIO: 'input' }), ...RECORD_SCHEMAS },
    },
  });
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    requestParams: {
      ...(route.params instanceof z.ZodObject && { path: route.params }),
      ...(route.query instanceof z.ZodObject && { query: route.query }),
    },
    requestBody: describeBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

function describeBody({ body, bodyType = 'json' }: Route): ZodOpenApiRequestBodyObject | undefined {
  const schema = bodyType === 'multipart' ? z.object({ file: z.file() }) : body;
  return schema && { required: true, content: { [BODY_CONTENT_TYPES[bodyType]]: { schema } } };
}

function describeSuccess({ response }: Route): ZodOpenApiResponsesObject {
  if (!response) return { 204: { description: 'Success' } };
  const content = typeof response === 'string' ? { [response]: {} } : { 'application/json': { schema: response } };
  return { 200: { description: 'Success', content } };
}
