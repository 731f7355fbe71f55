import { z } from 'zod';
import { hasBody, HEADERS, isWrite, type Endpoint } from './endpoint';
import { contract, refusals } from './index';

const schemaOf = (shape: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(shape, { io, unrepresentable: 'any' });

const asJson = (schema: object) => ({ 'application/json': { schema } });
const FILE = { type: 'string', format: 'binary' };

function describeRequest(endpoint: Endpoint) {
  const { properties = {}, required = [] } = schemaOf(endpoint.input, 'input');
  const isInPath = (name: string) => endpoint.path.split('/').includes(`:${name}`);
  const isInBody = (name: string) => hasBody(endpoint) && !isInPath(name);
  const fields = Object.entries(properties);

  const headers = [
    ...(Array.isArray(endpoint.access) ? [HEADERS.membership] : []),
    ...(isWrite(endpoint) && endpoint.access !== 'public' ? [HEADERS.idempotencyKey] : []),
  ];
  const parameters = [
    ...fields
      .filter(([name]) => !isInBody(name))
      .map(([name, schema]) => ({
        name,
        in: isInPath(name) ? 'path' : 'query',
        required: required.includes(name),
        schema,
      })),
    ...headers.map((name) => ({ name, in: 'header', schema: { type: 'string' } })),
  ];
  if (!hasBody(endpoint)) return { parameters };

  const schema = {
    type: 'object',
    properties: {
      ...Object.fromEntries(fields.filter(([name]) => isInBody(name))),
      ...(endpoint.upload && { file: FILE }),
    },
    required: [...required.filter(isInBody), ...(endpoint.upload ? ['file'] : [])],
  };
  return {
    parameters,
    requestBody: {
      content: endpoint.upload ? { 'multipart/form-data': { schema } } : asJson(schema),
    },
  };
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  const { summary, access, answer, creates } = endpoint;
  return {
    operationId,
    summary,
    ...(typeof access !== 'string' && { description: `Roles: ${access.join(', ')}.` }),
    security: access === 'public' ? [] : [{ token: [] }],
    ...describeRequest(endpoint),
    responses: {
      [creates ? 201 : 200]: {
        description: 'The answer',
        content:
          answer === 'file' ? { '*/*': { schema: FILE } } : asJson(schemaOf(answer, 'output')),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function openApiDocument(version: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = describeOperation(name, endpoint);
  }
  const refusal = z.looseObject({ code: z.enum(Object.keys(refusals)), message: z.string() });
  return {
    openapi: '3.1.0',
    info: { title: 'Kursiva', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'A refusal', content: asJson(schemaOf(refusal, 'output')) },
      },
    },
  };
}
