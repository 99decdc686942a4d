import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ACCESS } from './access.js';

const REFUSAL = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string', description: 'A sentence for the user' },
    fields: {
      type: 'object',
      additionalProperties: { type: 'string' },
      description: 'A sentence for each field at fault',
    },
  },
};

const BEARER = { bearer: [] };
const SECURITY = { open: [], optional: [{}, BEARER] };

const describeRoute = (input) => {
  const { url, schema } = jsonSchemaTransform(input);
  const { access = 'member' } = input.route.config ?? {};
  const response = {
    ...(schema?.response ?? { '2xx': { type: 'null', description: 'Done' } }),
    default: { $ref: '#/components/schemas/Refusal', description: 'A refusal' },
  };
  const description = `For ${ACCESS[access].who}.`;
  return { url, schema: { description, ...schema, security: SECURITY[access], response } };
};

/** Options for @fastify/swagger. */
export const DOCUMENT = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Pakka', version: '1' },
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Refusal: REFUSAL },
    },
    security: [BEARER],
  },
  transform: describeRoute,
};
