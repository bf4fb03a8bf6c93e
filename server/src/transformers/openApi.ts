import type { Endpoint } from '@buriti/contracts/endpoint';
import { ERRORS } from '@buriti/contracts/errors';
import { FIELD_ERRORS } from '@buriti/contracts/fieldErrors';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import * as z from 'zod';
import packageJson from '../../package.json' with { type: 'json' };
import { STAFF_COOKIE_NAME } from '../middleware/staffCookie';
import type { Access } from '../routes/access';
import type { Route } from '../routes/route';

const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERRORS)),
    message: z.string(),
    fields: z.record(z.string(), z.enum(Object.keys(FIELD_ERRORS))).optional(),
  }),
});

// `io: 'input'` leaves objects open to additional properties, since later releases may add fields.
function convertSchema(schema: z.ZodType) {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return jsonSchema;
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query' | 'header') {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestContent({ body, bodyFormat }: Endpoint) {
  if (body) return { 'application/json': { schema: convertSchema(body) } };
  if (bodyFormat === 'multipart')
    return { 'multipart/form-data': { schema: convertSchema(z.object({ file: z.file() })) } };
  return bodyFormat === 'raw' ? { '*/*': {} } : undefined;
}

function describeResponseContent({ response }: Endpoint) {
  if (response === 'file') return { '*/*': {} };
  if (response === 'eventStream') return { 'text/event-stream': {} };
  return { 'application/json': { schema: convertSchema(response) } };
}

function describeAccess(access: Access) {
  switch (access.caller) {
    case 'anyone':
      return { security: [] };
    case 'member':
      return { security: [{ memberToken: access.requires }] };
    case 'staff':
      return { security: access.roles.map((role) => ({ staffCookie: [role] })) };
  }
}

function describeOperation({ endpoint, access }: Route) {
  const requestContent = describeRequestContent(endpoint);
  const headers = endpoint.creates && z.object({ [IDEMPOTENCY_KEY_HEADER]: z.string().optional() });
  return {
    summary: endpoint.summary,
    tags: [access.caller],
    ...describeAccess(access),
    parameters: [
      ...describeParameters(endpoint.params, 'path'),
      ...describeParameters(endpoint.query, 'query'),
      ...describeParameters(headers, 'header'),
    ],
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [endpoint.creates ? 201 : 200]: { description: 'Success', content: describeResponseContent(endpoint) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(routes: Route[], publicUrl: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    const path = route.endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.endpoint.method]: describeOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Buriti', version: packageJson.version },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      responses: {
        Error: {
          description: 'Failure',
          content: { 'application/json': { schema: convertSchema(errorResponseSchema) } },
        },
      },
      securitySchemes: {
        memberToken: { type: 'http', scheme: 'bearer' },
        staffCookie: { type: 'apiKey', in: 'cookie', name: STAFF_COOKIE_NAME },
      },
    },
  };
}
