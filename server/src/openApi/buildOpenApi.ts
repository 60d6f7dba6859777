import {
  endpoints,
  errorBodySchema,
  experienceSchema,
  experienceSummarySchema,
  progressSchema,
  STATUS_BY_ERROR_CODE,
  stopSchema,
  UPLOAD_FIELD_NAME,
  userSchema,
  type Access,
  type Endpoint,
} from '@cobbletale/domain';
import { z } from 'zod';

import manifest from '../../package.json' with { type: 'json' };

type JsonSchema = z.core.JSONSchema.BaseSchema;

export const OPEN_API_URL = new URL('../../../docs/openapi.json', import.meta.url);

/** Replies refer to these by name. */
const COMPONENTS = new Map<z.core.$ZodType, string>([
  [errorBodySchema, 'Refusal'],
  [userSchema, 'User'],
  [stopSchema, 'Stop'],
  [experienceSummarySchema, 'ExperienceSummary'],
  [experienceSchema, 'Experience'],
  [progressSchema, 'Progress'],
]);

const SECURITY_BY_ACCESS: Record<Access, object[]> = {
  anonymous: [],
  optional: [{}, { session: [] }],
  user: [{ session: [] }],
  moderator: [{ session: ['moderator'] }],
};

const UPLOAD_CONTENT = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      properties: { [UPLOAD_FIELD_NAME]: { type: 'string', format: 'binary' } },
      required: [UPLOAD_FIELD_NAME],
    },
  },
};

function toJsonSchema(root: z.core.$ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _dialect, ...schema } = z.toJSONSchema(root, {
    io,
    override({ zodSchema, jsonSchema }) {
      // The format says the same as zod's long pattern.
      if (jsonSchema.format !== undefined) delete jsonSchema.pattern;
      // A later version may add fields to a reply.
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      const componentName = COMPONENTS.get(zodSchema);
      if (componentName === undefined || zodSchema === root) return;
      for (const keyword of Object.keys(jsonSchema)) delete jsonSchema[keyword];
      Object.assign(jsonSchema, toReference(componentName));
    },
  });
  return schema;
}

function toReference(componentName: string): JsonSchema {
  return { $ref: `#/components/schemas/${componentName}` };
}

function describeReply(description: string, schema: z.ZodType | undefined): object {
  if (!schema) return { description };
  const componentName = COMPONENTS.get(schema);
  const jsonSchema = componentName ? toReference(componentName) : toJsonSchema(schema, 'output');
  return { description, content: { 'application/json': { schema: jsonSchema } } };
}

function describeParameters(location: 'path' | 'query', fields: z.ZodObject | undefined): object[] {
  if (!fields) return [];
  const { properties = {}, required = [] } = toJsonSchema(fields, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeRequestBody(endpoint: Endpoint): object | undefined {
  if (endpoint === endpoints.uploadMedia) return { required: true, content: UPLOAD_CONTENT };
  if (!endpoint.body) return undefined;
  return {
    required: !endpoint.body.safeParse(undefined).success,
    content: { 'application/json': { schema: toJsonSchema(endpoint.body, 'input') } },
  };
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  return {
    operationId,
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1]],
    security: SECURITY_BY_ACCESS[endpoint.access],
    parameters: [
      ...describeParameters('path', endpoint.params),
      ...describeParameters('query', endpoint.query),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: {
      [endpoint.status]: describeReply('Success', endpoint.response),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** The text of the OpenAPI 3.1 document for the `endpoints` table. */
export function buildOpenApi(): string {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(name, endpoint),
    };
  }
  const codes = Object.entries(STATUS_BY_ERROR_CODE).map(
    ([code, status]) => `\`${code}\` (${status})`,
  );
  const document = {
    openapi: '3.1.0',
    info: { title: 'Cobbletale API', version: manifest.version },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: describeReply(
          `A refusal. Its code is one of ${codes.join(', ')}.`,
          errorBodySchema,
        ),
      },
      schemas: Object.fromEntries(
        [...COMPONENTS].map(([schema, name]) => [name, toJsonSchema(schema, 'output')]),
      ),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
