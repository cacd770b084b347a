import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

const OPENAPI_DIRECTORY = join(__dirname, '../server/openapi');

/** Returns every named schema of the API contract, with its `$ref`s unresolved. */
export function readApiSchemas() {
  const documents = readdirSync(OPENAPI_DIRECTORY).map((name) =>
    parse(readFileSync(join(OPENAPI_DIRECTORY, name), 'utf8')),
  );
  return Object.assign({}, ...documents.map(({ schemas }) => schemas));
}
