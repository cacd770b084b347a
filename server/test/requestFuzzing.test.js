import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFakeLanguageModel } from '../dev/createFakeLanguageModel.js';
import { anyInvalidValue, createSchemaArbitrary } from './support/createSchemaArbitrary.js';
import { createTestServer } from './support/createTestServer.js';
import { listOperations } from './support/listOperations.js';

const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 20);

const server = await createTestServer({ languageModel: createFakeLanguageModel() });
const operations = await listOperations();

const getBodySchema = ({ requestBody }) =>
  requestBody && Object.values(requestBody.content)[0].schema;

/** Returns values for `schema` in which, half of the time, one property is invalid. */
function createFuzzedObjectArbitrary(schema) {
  const anyValidObject = createSchemaArbitrary(schema);
  const names = Object.keys(schema.properties ?? {});
  if (names.length === 0) return anyValidObject;
  const anyInvalidObject = fc
    .tuple(anyValidObject, fc.constantFrom(...names), anyInvalidValue)
    .map(([object, name, value]) => ({ ...object, [name]: value }));
  return fc.oneof(anyValidObject, anyInvalidObject);
}

function createParameterArbitrary({ parameters }, location) {
  const properties = Object.fromEntries(
    parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name, schema }) => [name, schema]),
  );
  return createFuzzedObjectArbitrary({ properties, required: Object.keys(properties) });
}

function sendRequest(api, { method, path, requestBody }, { pathValues, query, body }) {
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(pathValues[name]));
  const request = api[method](url).query(query);
  if (!requestBody) return request;
  if (requestBody.content['application/json']) return request.send(body);

  const { file, ...fields } = body;
  for (const [name, value] of Object.entries(fields)) request.field(name, String(value));
  return request.attach('file', Buffer.from(`${file}\n`), 'upload');
}

function listUnboundedPaths(schema, path) {
  if (schema.enum || schema.format === 'binary') return [];
  if (schema.type === 'string') return schema.maxLength ? [] : [path];
  if (schema.type === 'array')
    return schema.maxItems ? listUnboundedPaths(schema.items, `${path}[]`) : [path];
  if (schema.type !== 'object') return [];
  if (schema.additionalProperties === undefined || schema.additionalProperties === true)
    return [path];

  const children = {
    ...schema.properties,
    ...(schema.additionalProperties && { '*': schema.additionalProperties }),
  };
  return Object.entries(children).flatMap(([name, child]) =>
    listUnboundedPaths(child, `${path}.${name}`),
  );
}

test.each(operations)('$method $path never answers 500', async (operation) => {
  const { api } = await server.createUser({ tier: 'pro', role: 'coach', isEmailVerified: true });
  const anyRequest = fc.record({
    pathValues: createParameterArbitrary(operation, 'path'),
    query: createParameterArbitrary(operation, 'query'),
    body: createFuzzedObjectArbitrary(getBodySchema(operation) ?? {}),
  });

  await fc.assert(
    fc.asyncProperty(anyRequest, async (values) => {
      const response = await sendRequest(api, operation, values);

      expect(
        response.status,
        server.logLines.findLast((line) => line.includes('request failed')),
      ).not.toBe(500);
    }),
    { seed: 1, numRuns: REQUEST_COUNT, endOnFailure: true },
  );
});

test('every string, list and object in a request has a stated limit', () => {
  const unboundedPaths = operations.flatMap((operation) => [
    ...listUnboundedPaths(getBodySchema(operation) ?? {}, operation.operationId),
    ...operation.parameters.flatMap(({ name, schema }) =>
      listUnboundedPaths(schema, `${operation.operationId}.${name}`),
    ),
  ]);

  expect(unboundedPaths).toEqual([]);
});
