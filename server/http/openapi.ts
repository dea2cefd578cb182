import { routeOf, type CallName } from '@core/api/call';
import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '@core/limits';
import { User } from '@core/schemas/account';
import { EnvelopeDocument } from '@core/schemas/document';
import { Envelope } from '@core/schemas/envelope';
import { ErrorReply } from '@core/schemas/error';
import { Participant } from '@core/schemas/participant';
import { Signature } from '@core/schemas/signature';
import {
  toJsonSchema,
  toJsonSchemaDefs,
  type ConversionConfig,
  type JsonSchema,
} from '@valibot/to-json-schema';
import { is, type GenericSchema } from 'valibot';

const NAMED = { User, Envelope, Document: EnvelopeDocument, Participant, Signature, ErrorReply };

const CONVERSION = {
  target: 'draft-2020-12',
  typeMode: 'input',
  errorMode: 'ignore',
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
} satisfies ConversionConfig;

function convert(schema: GenericSchema): JsonSchema {
  const { $schema, $defs, ...converted } = toJsonSchema(schema, {
    ...CONVERSION,
    definitions: NAMED,
  });
  return converted;
}

const json = (schema: GenericSchema): object => ({
  'application/json': { schema: convert(schema) },
});

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'For a day, a repeat with this key gets the first reply and does nothing more.',
  schema: { type: 'string', maxLength: MAX_IDEMPOTENCY_KEY_LENGTH },
};

function parametersOf({ route, query, access }: Call): object[] {
  const inPath = [...route.matchAll(/:(\w+)/g)];
  const inQuery = Object.entries((query && convert(query).properties) ?? {});
  return [
    ...inPath.map(([, name]) => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
    ...inQuery.map(([name, schema]) => ({ name, in: 'query', schema })),
    ...(access === 'open' || route.startsWith('GET') ? [] : [IDEMPOTENCY_KEY]),
  ];
}

function partOf(name: string, kind: NonNullable<Call['multipart']>[string]): object {
  if (typeof kind !== 'string') return convert(kind);
  const part = { type: 'string', format: name === 'file' ? 'binary' : undefined };
  return kind === 'repeated' ? { type: 'array', items: part } : part;
}

function requestBodyOf({ body, multipart }: Call): object | undefined {
  if (!multipart) return body && { required: !is(body, {}), content: json(body) };
  const parts = Object.entries(multipart).map(([name, kind]) => [name, partOf(name, kind)]);
  const required = Object.keys(multipart).filter(name => multipart[name] !== 'optional');
  const schema = { type: 'object', required, properties: Object.fromEntries(parts) };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function operationOf(name: CallName): object {
  const call: Call = CALLS[name];
  const content = call.file ? { [call.file]: {} } : call.reply && json(call.reply);
  const tokens =
    call.access === 'session' ? [{ session: [] }] : [{ session: [] }, { apiToken: [] }];
  return {
    operationId: name,
    security: call.access === 'open' ? [] : tokens,
    parameters: parametersOf(call),
    requestBody: requestBodyOf(call),
    responses: {
      [content ? 200 : 204]: { description: 'Done', content },
      default: { description: 'Refused or failed', content: json(ErrorReply) },
    },
  };
}

export function buildOpenApi(): object {
  const paths: Record<string, object> = {};
  for (const name of Object.keys(CALLS) as CallName[]) {
    const { method, path } = routeOf(name);
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = { ...paths[template], [method.toLowerCase()]: operationOf(name) };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Lacre', version: '1' },
    paths,
    components: {
      schemas: toJsonSchemaDefs(NAMED, CONVERSION),
      securitySchemes: {
        session: { ...bearer, description: 'From POST /auth/verify.' },
        apiToken: { ...bearer, description: 'From POST /api-tokens.' },
      },
    },
  };
}
